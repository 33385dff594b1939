import { createStore } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { keyValue } from '../storage/keyValue';

export type Answer = 'granted' | 'denied';

const GRANTED_KEY = 'locationGranted';

/** What the browser has said to requests for a position since this page loaded. `awaited` while its prompt may be up. */
export const latestAnswer = createStore<Answer | 'awaited' | undefined>(() => undefined);

export function noteRequest(): void {
  latestAnswer.setState((answer) => answer ?? 'awaited');
}

/** Takes the outcome of any request for a position. A time-out or a lack of signal comes only after a grant. */
export function noteAnswer(error?: GeolocationPositionError): Answer {
  const answer = error && error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
  if (answer === latestAnswer.getState()) return answer;
  latestAnswer.setState(answer);
  inBackground(answer === 'granted' ? keyValue.set(GRANTED_KEY, 'true') : keyValue.remove(GRANTED_KEY));
  return answer;
}

/** A grant outlives the page. A denial does not, since the browser may ask again. */
export async function rememberedAnswer(): Promise<Answer | undefined> {
  const stored = await keyValue.get(GRANTED_KEY).catch(() => null);
  const latest = latestAnswer.getState();
  if (latest && latest !== 'awaited') return latest;
  return stored ? 'granted' : undefined;
}
