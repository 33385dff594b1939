import { SECOND } from '@campus/domain/rules/time';
import { latestAnswer, noteAnswer, noteRequest, rememberedAnswer, type Answer } from './browserAnswer';
import type { LocationPermission } from './types';

/** Safari says "prompt" after every page load, on older iOS always, and "denied" while its own prompt is up. */
async function query(): Promise<Answer | undefined> {
  const state = (await navigator.permissions?.query({ name: 'geolocation' }).catch(() => undefined))?.state;
  if (state === 'prompt' || (state === 'denied' && latestAnswer.getState() === 'awaited')) return undefined;
  return state;
}

function request(): Promise<Answer> {
  noteRequest();
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(noteAnswer()),
      (error) => resolve(noteAnswer(error)),
      // Only the answer matters here. The time runs from the grant, not while the prompt is up.
      { maximumAge: Infinity, timeout: SECOND },
    ),
  );
}

export const locationPermission: LocationPermission = {
  read: async () => (await query()) ?? (await rememberedAnswer()) ?? 'unasked',
  ask: async () => ((await query()) === 'granted' ? 'granted' : request()),
  onChange: (listener) => latestAnswer.subscribe(listener),
};
