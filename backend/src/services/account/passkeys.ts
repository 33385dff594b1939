import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import { isStorable } from '@campus/domain/rules/text';
import { MINUTE } from '@campus/domain/rules/time';
import type { Passkey, passkeyAnswer, passkeyChallengeSchema, Session } from '@campus/domain/schemas/account';
import type { Page } from '@campus/domain/schemas/common';
import * as webAuthn from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';
import type * as z from 'zod';
import type { PasskeyRow } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { mapPage, type PageRequest } from '../../repository/paging';
import * as store from '../../repository/passkeys';
import { findUser } from '../../repository/users';
import { found } from '../organizations/access';
import type { Caller, Context } from '../context';
import { iso } from '../instants';
import { openSession } from './sessions';

type Challenge = z.output<typeof passkeyChallengeSchema>;
type Answer = z.output<typeof passkeyAnswer>;

const CHALLENGE_MS = 5 * MINUTE;
/** WebAuthn's limit of 1,023 bytes, in base64. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;
const siteId = (context: Context): string => new URL(context.publicUrl()).hostname;

function refuse(): never {
  throw new Refusal('bad_passkey');
}

function passkeyView({ id, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return { id, createdAt: iso(createdAt), lastUsedAt: iso(lastUsedAt) };
}

async function issue(
  { db, clock }: Context,
  userId: string | null,
  options: { challenge: string },
): Promise<Challenge> {
  const id = newId();
  await store.insertChallenge(db, { id, userId, challenge: options.challenge, expiresAt: clock.now() + CHALLENGE_MS });
  return { challengeId: id, options };
}

async function expectations(context: Context, challengeId: string, userId: string | null) {
  const issued = await store.takeChallenge(context.db, challengeId, context.clock.now());
  if (issued?.userId !== userId) refuse();
  const androidApps = context.settings.ANDROID_CERT_FINGERPRINTS.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedChallenge: issued.challenge,
    expectedOrigin: [context.publicUrl(), ...androidApps],
    expectedRPID: siteId(context),
  };
}

export async function beginRegistration(context: Context, caller: Caller): Promise<Challenge> {
  await context.throttle.spend('passkeys', caller.id);
  const { items } = await store.pagePasskeys(context.db, caller.id, { limit: LIMITS.passkeysPerUser });
  if (items.length >= LIMITS.passkeysPerUser)
    throw new Refusal('too_large', `You can have at most ${LIMITS.passkeysPerUser} passkeys. Remove one first.`);
  const options = await webAuthn.generateRegistrationOptions({
    rpName: 'Campus Safety',
    rpID: siteId(context),
    userID: new TextEncoder().encode(caller.id),
    userName: caller.email,
    userDisplayName: caller.displayName,
    excludeCredentials: items.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return issue(context, caller.id, options);
}

/** No attestation is asked for. Checking one would make the server fetch addresses named in the sender's certificates. */
async function verifyUnattested(credential: Answer['credential'], expected: Awaited<ReturnType<typeof expectations>>) {
  const { response, ...rest } = credential as unknown as webAuthn.RegistrationResponseJSON;
  const authData = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject)).get('authData');
  const bare = new Map<string, string | Uint8Array | Map<string, string>>([
    ['fmt', 'none'],
    ['attStmt', new Map()],
    ['authData', authData],
  ]);
  const attestationObject = isoBase64URL.fromBuffer(isoCBOR.encode(bare));
  return await webAuthn.verifyRegistrationResponse({
    ...expected,
    response: { ...rest, response: { ...response, attestationObject } },
  });
}

export async function finishRegistration(
  context: Context,
  caller: Caller,
  { challengeId, credential }: Answer,
): Promise<Passkey> {
  const expected = await expectations(context, challengeId, caller.id);
  const { registrationInfo } = await verifyUnattested(credential, expected).catch(refuse);
  const { id: credentialId, publicKey, counter } = registrationInfo?.credential ?? refuse();
  if (credentialId.length > MAX_CREDENTIAL_ID_LENGTH) refuse();
  const saved = await store.insertPasskey(context.db, {
    id: newId(),
    userId: caller.id,
    credentialId,
    publicKey: Buffer.from(publicKey).toString('base64url'),
    counter,
    createdAt: context.clock.now(),
    lastUsedAt: null,
  });
  return passkeyView(saved ?? refuse());
}

export async function beginSignIn(context: Context, ip: string): Promise<Challenge> {
  await context.throttle.spend('signInsPerIp', ip);
  return issue(
    context,
    null,
    await webAuthn.generateAuthenticationOptions({ rpID: siteId(context), userVerification: 'required' }),
  );
}

export async function finishSignIn(context: Context, { challengeId, credential }: Answer): Promise<Session> {
  const { db, clock } = context;
  const expected = await expectations(context, challengeId, null);
  const { id } = credential;
  if (typeof id !== 'string' || !isStorable(id)) refuse();
  const passkey = (await store.findPasskey(db, id)) ?? refuse();
  const { verified, authenticationInfo } = await webAuthn
    .verifyAuthenticationResponse({
      ...expected,
      response: credential as unknown as webAuthn.AuthenticationResponseJSON,
      credential: {
        id,
        publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
        counter: passkey.counter,
      },
    })
    .catch(refuse);
  if (!verified) refuse();
  await store.recordPasskeyUse(db, passkey.id, authenticationInfo.newCounter, clock.now());
  return openSession(db, (await findUser(db, passkey.userId)) ?? refuse(), clock.now());
}

export async function listPasskeys({ db }: Context, caller: Caller, page: PageRequest): Promise<Page<Passkey>> {
  return mapPage(await store.pagePasskeys(db, caller.id, page), passkeyView);
}

export async function deletePasskey({ db }: Context, caller: Caller, id: string): Promise<void> {
  found(await store.removePasskey(db, caller.id, id));
}
