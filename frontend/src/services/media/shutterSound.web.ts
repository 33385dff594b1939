import type * as Native from './shutterSound';

export const mayClick: typeof Native.mayClick = () => Promise.resolve(false);
