import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { mayClick } from '@/services/media/shutterSound';
import type { LensProps } from './types';

/** The back camera's live picture. */
export function Lens({ ref, onReady, onFailed }: LensProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    shoot: async () =>
      (await camera.current?.takePictureAsync({ shutterSound: await mayClick(), exif: false, imageType: 'jpg' }))?.uri,
  }));
  return (
    <CameraView
      ref={camera}
      style={{ flex: 1 }}
      facing="back"
      mode="picture"
      flash="off"
      enableTorch={false}
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onFailed}
    />
  );
}
