import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [];
