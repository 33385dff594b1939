import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers everything, open sheets included. iOS will not present one Modal beside another, so it gets a window overlay. */
export function TopLayer({ label, children }: { label: string; children: ReactNode }): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} statusBarTranslucent navigationBarTranslucent onRequestClose={() => undefined}>
      {children}
    </Modal>
  );
}
