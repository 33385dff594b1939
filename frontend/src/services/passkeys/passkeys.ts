import type { Passkey, Session } from '@campus/domain/schemas/account';
import * as authenticator from 'react-native-passkeys';
import { api } from '../api/api';

type Json = Record<string, unknown>;

/** Browsers tell the cause by an error's name, and phones by its message. */
const CAUSES: readonly [RegExp, string][] = [
  [/InvalidState|excluded/i, 'This device already has a passkey for your account.'],
  [/Security|NotConfigured|not associated/i, 'Passkeys do not work at this server’s address. Sign in with a code.'],
];

export function passkeysSupported(): boolean {
  return authenticator.isSupported();
}

async function askDevice<Request>(
  ask: (request: Request) => Promise<object | null>,
  options: Json,
  declined: string,
): Promise<Json> {
  // We use no extension, and the library raises a browser alert for each one that goes unanswered.
  const credential = await ask({ ...options, extensions: undefined } as Request).catch((cause: unknown) => {
    throw new Error(CAUSES.find(([pattern]) => pattern.test(String(cause)))?.[1] ?? declined, { cause });
  });
  if (!credential) throw new Error(declined);
  return { ...credential };
}

export async function registerPasskey(): Promise<Passkey> {
  const { challengeId, options } = await api('beginPasskeyRegistration');
  const credential = await askDevice(authenticator.create, options, 'No passkey was added. Try again.');
  return api('finishPasskeyRegistration', { body: { challengeId, credential } });
}

export async function signInWithPasskey(): Promise<Session> {
  const { challengeId, options } = await api('beginPasskeySignIn');
  const credential = await askDevice(authenticator.get, options, 'No passkey was used. Try again, or use a code.');
  return api('finishPasskeySignIn', { body: { challengeId, credential } });
}
