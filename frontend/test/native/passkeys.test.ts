import * as authenticator from 'react-native-passkeys';
import { api } from '@/services/api/api';
import { signInWithPasskey } from '@/services/passkeys/passkeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));
jest.mock('@/services/api/api', () => ({ api: jest.fn() }));

const options = { challenge: 'Y2hhbGxlbmdl', rpId: 'safety.example.edu' };

beforeEach(() => jest.mocked(api).mockReset().mockResolvedValue({ challengeId: 'one', options }));

test('the phone answers the server’s challenge, and the server gets that answer', async () => {
  const credential = { id: 'key', response: { signature: 'c2ln' } };
  jest.mocked(authenticator.get).mockResolvedValue(credential as never);
  await signInWithPasskey();
  expect(authenticator.get).toHaveBeenCalledWith(options);
  expect(api).toHaveBeenLastCalledWith('finishPasskeySignIn', { body: { challengeId: 'one', credential } });
});

test.each([
  ['UserCancelled', 'No passkey was used'],
  ['NotConfigured', 'Sign in with a code'],
])('the phone’s %s is put into words, and nothing is sent', async (cause, words) => {
  jest.mocked(authenticator.get).mockRejectedValue(new Error(cause));
  await expect(signInWithPasskey()).rejects.toThrow(words);
  expect(api).toHaveBeenCalledTimes(1);
});
