import { SECOND } from '@campus/domain/rules/time';
import { createStore } from 'zustand/vanilla';
import { deskSound } from './deskSound';

const TEST_MS = 3 * SECOND;

/** Lasts as long as the page, as a browser's leave to play sound does. */
export const shift = createStore<'notStarted' | 'testing' | 'started'>(() => 'notStarted');

/** Plays the siren for a moment, so that staff hear what an alarm will sound like here. */
export function startShift(): void {
  shift.setState('testing');
  const stop = deskSound.siren();
  setTimeout(() => {
    stop();
    shift.setState('started');
  }, TEST_MS);
}
