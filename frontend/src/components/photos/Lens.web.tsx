import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { inBackground } from '@/utils/inBackground';
import type { LensProps } from './types';

// expo-camera asks for no size, and gets 640×480. This is the nearest usual size above that of an upload.
const WANTED: MediaTrackConstraints = { facingMode: 'environment', width: 1920, height: 1440 };
const TORCH_OFF = { torch: false } as MediaTrackConstraintSet;

async function openCamera(): Promise<MediaStream> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: WANTED });
  for (const track of stream.getVideoTracks()) {
    if ('torch' in (track.getCapabilities?.() ?? {})) inBackground(track.applyConstraints({ advanced: [TORCH_OFF] }));
  }
  return stream;
}

function grab(video: HTMLVideoElement | null): string {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (!video?.videoWidth || !context) throw new Error('The camera has no picture yet.');
  Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
  context.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

export function Lens({ ref, onReady, onFailed }: LensProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailed);
  useImperativeHandle(ref, () => ({ shoot: () => new Promise((resolve) => resolve(grab(video.current))) }));

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => video.current && (video.current.srcObject = stream),
      () => fail(),
    );
    return () => inBackground(opening.then((stream) => stream.getTracks().forEach((track) => track.stop())));
  }, []);

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted
      onLoadedData={onReady}
      style={{ flex: 1, minHeight: 0, width: '100%', objectFit: 'cover' }}
    />
  );
}
