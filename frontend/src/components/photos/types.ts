import type { Ref } from 'react';

export interface Shutter {
  /** Gives the picture's URI, and rejects if the camera is not ready. */
  shoot: () => Promise<string | undefined>;
}

export interface LensProps {
  ref: Ref<Shutter>;
  onReady: () => void;
  onFailed: () => void;
}
