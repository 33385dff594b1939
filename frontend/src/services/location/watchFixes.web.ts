import { noteAnswer, noteRequest } from './browserAnswer';
import type { WatchFixes } from './types';

// expo-location's browser watcher asks for neither high accuracy nor a fresh position.
export const watchFixes: WatchFixes = (onPosition, onLost) => {
  noteRequest();
  const id = navigator.geolocation.watchPosition(
    (position) => {
      noteAnswer();
      onPosition(position);
    },
    (error) => {
      noteAnswer(error);
      onLost?.();
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
};
