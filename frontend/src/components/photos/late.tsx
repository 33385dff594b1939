import type { ComponentProps, ReactElement } from 'react';
import { onDemand, waitingSheet } from '../common/onDemand';
import type * as viewer from './PhotoViewer';

const OpenCamera = onDemand(async () => (await import('./CameraModal')).CameraModal, waitingSheet('Camera'));

export function CameraModal(props: ComponentProps<typeof OpenCamera>): ReactElement | null {
  return props.visible ? <OpenCamera {...props} /> : null;
}

export const PhotoViewer = onDemand(
  async () => (await import('./PhotoViewer')).PhotoViewer,
  waitingSheet('Photos'),
) as typeof viewer.PhotoViewer;
