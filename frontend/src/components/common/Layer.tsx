import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { openLayer, type LayerRank } from '@/services/device/layers';

interface Props {
  label: string;
  rank?: LayerRank;
  transparent?: boolean;
  /** For Android's Back and a browser's Escape. */
  onClose?: () => void;
  children: ReactNode;
}

/** Covers the screens, and lets the app know that they cannot be seen. */
export function Layer({ label, rank = 'task', transparent, onClose = () => undefined, children }: Props): ReactElement {
  useEffect(() => openLayer(rank), [rank]);
  // iOS will not present one Modal beside another, so what must come over a sheet gets a window overlay.
  if (rank !== 'task' && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
