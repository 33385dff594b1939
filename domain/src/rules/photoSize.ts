import { LIMITS } from './limits';

export interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is sent: within the long-edge limit, and never enlarged. */
export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongEdgePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
