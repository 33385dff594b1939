import { serverUrl } from '@/config/env';
import { inBackground } from '@/utils/inBackground';
import { currentSession, dropSession } from '../session/credentials';
import { createApi } from './client';

/** Calls any route of the contract by its name, as the signed-in user. */
export const api = createApi({
  serverUrl,
  session: currentSession.getState,
  onSessionRefused: (token) => {
    if (token === currentSession.getState()?.token) inBackground(dropSession());
  },
});
