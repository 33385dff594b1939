import type * as Native from './haptics';

// A browser has only the full buzz, which someone in hiding could be heard by.
export const feel: typeof Native.feel = () => undefined;
