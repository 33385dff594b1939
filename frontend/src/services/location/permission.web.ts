import { SECOND } from '@campus/domain/rules/time';
import { latestAnswer, noteAnswer, rememberedAnswer } from './browserAnswer';
import type { LocationPermission } from './types';

/** Safari answers "prompt" after every page load, and on older iOS always. So that answer says nothing. */
async function query(): Promise<'granted' | 'denied' | undefined> {
  const status = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => undefined);
  return status?.state === 'prompt' ? undefined : status?.state;
}

function request(): Promise<'granted' | 'denied'> {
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
  ask: async () => (await query()) ?? request(),
  onChange: (listener) => latestAnswer.subscribe(listener),
};
