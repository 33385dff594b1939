import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createStore } from 'zustand/vanilla';

/** How many top layers are up that nothing else may cover. */
export const urgentLayers = createStore(() => 0);

interface Props {
  label: string;
  /** It is not counted in `urgentLayers`. */
  yields?: boolean;
  onRequestClose?: () => void;
  children: ReactNode;
}

/** Covers everything, open sheets included. iOS will not present one Modal beside another, so it gets a window overlay. */
export function TopLayer({ label, yields, onRequestClose = () => undefined, children }: Props): ReactElement {
  useEffect(() => {
    if (yields) return;
    urgentLayers.setState((count) => count + 1);
    return () => urgentLayers.setState((count) => count - 1);
  }, [yields]);

  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
