import { createTurns } from './turns';
import type { Exclusive } from './types';

const withinThisTab = createTurns();

/** Tabs share storage, so they take turns too. Browsers offer no locks over plain HTTP, or with storage forbidden. */
export const exclusive: Exclusive = async (name, work) => {
  const lock = { granted: false };
  try {
    return await navigator.locks.request(name, () => {
      lock.granted = true;
      return withinThisTab(name, work);
    });
  } catch (error) {
    if (lock.granted) throw error;
    return withinThisTab(name, work);
  }
};
