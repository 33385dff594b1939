import { MINUTE } from '@campus/domain/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { createAuthenticator } from './support/authenticator';
import { uniqueEmail } from './support/campus';
import { apiClient } from './support/client';
import { serverForFile } from './support/serverForFile';
import { startTestServer, type TestUser } from './support/testServer';

const FINGERPRINT = Array(32).fill('FB').join(':');
const androidOrigin = (byte: number) => `android:apk-key-hash:${Buffer.alloc(32, byte).toString('base64url')}`;
const server = await serverForFile({ env: { ANDROID_CERT_FINGERPRINTS: FINGERPRINT, APPLE_TEAM_ID: 'ABCDE12345' } });

type Key = ReturnType<typeof createAuthenticator>;

async function registration(owner: TestUser, key: Key, ceremony = {}, attestationFormat?: string) {
  const { challengeId, options } = await owner.call('beginPasskeyRegistration');
  const credential = key.create(options, { origin: server.url, ...ceremony }, attestationFormat);
  return { body: { challengeId, credential } };
}

async function assertion(key: Key, ceremony = {}) {
  const { challengeId, options } = await server.signedOut.call('beginPasskeySignIn');
  return { body: { challengeId, credential: key.get(options, { origin: server.url, ...ceremony }) } };
}

async function enrolled(ceremony = {}) {
  const [owner, key] = [await server.signIn(uniqueEmail()), createAuthenticator()];
  const passkey = await owner.call('finishPasskeyRegistration', await registration(owner, key, ceremony));
  return { owner, key, passkey };
}

const signIn = async (input: { body: object }) =>
  (await server.signedOut.request('finishPasskeySignIn', input)).body.error?.code ?? 'ok';

test('a passkey signs its owner in, until the owner removes it', async () => {
  const { owner, key, passkey } = await enrolled();
  const { token } = await server.signedOut.call('finishPasskeySignIn', await assertion(key));
  expect(await apiClient(server.url, token).call('getMe')).toEqual(owner.user);
  expect((await owner.call('listPasskeys')).items).toEqual([{ ...passkey, lastUsedAt: expect.any(String) }]);

  const params = { id: passkey.id };
  expect((await (await server.signIn(uniqueEmail())).request('deletePasskey', { params })).status).toBe(404);
  await owner.call('deletePasskey', { params });
  expect(await signIn(await assertion(key))).toBe('bad_passkey');
});

test('an answer works once, for its own challenge, for five minutes', async () => {
  const { key } = await enrolled();
  const answer = await assertion(key);
  expect((await Promise.all([signIn(answer), signIn(answer)])).sort()).toEqual(['bad_passkey', 'ok']);
  const { challengeId } = await server.signedOut.call('beginPasskeySignIn');
  expect(await signIn({ body: { ...answer.body, challengeId } })).toBe('bad_passkey');
  const late = await assertion(key);
  await server.advance(5 * MINUTE);
  expect(await signIn(late)).toBe('bad_passkey');
});

test('a counter that does not rise is refused', async () => {
  const { key } = await enrolled();
  expect(await signIn(await assertion(key, { counter: 7 }))).toBe('ok');
  expect(await signIn(await assertion(key, { counter: 7 }))).toBe('bad_passkey');
});

test('another key’s signature is refused', async () => {
  const { key } = await enrolled();
  const { body } = await assertion(createAuthenticator());
  const credential = { ...body.credential, id: key.id, rawId: key.id };
  expect(await signIn({ body: { ...body, credential } })).toBe('bad_passkey');
});

test.each([
  ['another origin', { origin: 'https://elsewhere.example' }],
  ['another site', { rpId: 'elsewhere.example' }],
  ['another Android app', { origin: androidOrigin(0xaa) }],
  ['an unverified user', { verified: false }],
])('%s can neither register nor sign in', async (_name, ceremony) => {
  const { owner, key } = await enrolled();
  const answer = await registration(owner, createAuthenticator(), ceremony);
  expect((await owner.request('finishPasskeyRegistration', answer)).body.error?.code).toBe('bad_passkey');
  expect(await signIn(await assertion(key, ceremony))).toBe('bad_passkey');
});

test('the operator’s Android app registers and signs in', async () => {
  const ceremony = { origin: androidOrigin(0xfb) };
  expect(await signIn(await assertion((await enrolled(ceremony)).key, ceremony))).toBe('ok');
});

test('a registration belongs to the account that began it, and a credential to one account', async () => {
  const { owner, key } = await enrolled();
  const other = await server.signIn(uniqueEmail());
  for (const answer of [await registration(owner, createAuthenticator()), await registration(other, key)])
    expect((await other.request('finishPasskeyRegistration', answer)).status).toBe(400);
  expect((await server.signedOut.call('finishPasskeySignIn', await assertion(key))).user).toEqual(owner.user);
});

test('an attestation statement is never read', async () => {
  const [owner, key] = [await server.signIn(uniqueEmail()), createAuthenticator()];
  await owner.call('finishPasskeyRegistration', await registration(owner, key, {}, 'android-key'));
  expect(await signIn(await assertion(key))).toBe('ok');
});

test.each([
  [1023, 200],
  [4000, 400],
])('a credential id of %i bytes gives %i', async (bytes, status) => {
  const owner = await server.signIn(uniqueEmail());
  const answer = await registration(owner, createAuthenticator(bytes));
  expect((await owner.request('finishPasskeyRegistration', answer)).status).toBe(status);
});

test('the association files name the operator’s apps, and exist only once those are set', async () => {
  const files = (url: string) =>
    Promise.all(['apple-app-site-association', 'assetlinks.json'].map((name) => fetch(`${url}/.well-known/${name}`)));
  const served = await files(server.url);
  for (const { headers } of served) expect(headers.get('content-type')).toContain('application/json');
  expect(await Promise.all(served.map((file) => file.json()))).toMatchObject([
    {
      applinks: {
        details: [
          {
            appIDs: ['ABCDE12345.org.campussafety.app'],
            components: [{ '/': '/privacy', exclude: true }, { '/': '*' }],
          },
        ],
      },
      webcredentials: { apps: ['ABCDE12345.org.campussafety.app'] },
    },
    [
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: { package_name: 'org.campussafety.app', sha256_cert_fingerprints: [FINGERPRINT] },
      },
    ],
  ]);
  const plain = await startTestServer();
  onTestFinished(() => plain.stop());
  expect((await files(plain.url)).map(({ status }) => status)).toEqual([404, 404]);
});
