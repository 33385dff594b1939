import type { Exclusive } from './types';

/** Makes work of one name take turns within this JavaScript runtime. */
export function createTurns(): Exclusive {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (lastInLine.get(name) ?? Promise.resolve()).then(work);
    const settled: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => lastInLine.get(name) === settled && lastInLine.delete(name));
    lastInLine.set(name, settled);
    return result;
  };
}
