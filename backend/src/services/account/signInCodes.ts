import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import { MINUTE } from '@campus/domain/rules/time';
import type { Session } from '@campus/domain/schemas/account';
import type { UserRow } from '../../database/tables';
import { digest, newId, randomText } from '../../gateways/secrets';
import { saveCode, spendTry, useCode } from '../../repository/codes';
import { ensureUser } from '../../repository/users';
import type { Context } from '../context';
import { openSession } from './sessions';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

const hashCode = (email: string, code: string): string => digest(`${email} ${code}`);

export function newUser(email: string, createdAt: number): UserRow {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), LIMITS.displayName));
  return { id: newId(), email, displayName, named: 0, mailReplies: 0, phone: null, responderNote: null, createdAt };
}

export async function requestCode(context: Context, email: string, ip: string): Promise<void> {
  const { db, clock, throttle, mailer, log } = context;
  await throttle.spend('codesPerAddress', digest(email));
  await throttle.spend('signInsPerIp', ip);
  const code = randomText('0123456789', 6);
  await saveCode(db, {
    email,
    codeHash: hashCode(email, code),
    tries: 0,
    expiresAt: clock.now() + CODE_MINUTES * MINUTE,
  });
  if (!mailer) return context.print(`Sign-in code for ${email}: ${code}`);

  const text = `Your Campus Safety sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`;
  try {
    await mailer.send({ to: email, subject: 'Your Campus Safety sign-in code', text });
  } catch (err) {
    log.error({ err }, 'sign-in code not mailed');
    throw new Refusal('mail_failed');
  }
}

export async function verifyCode({ db, clock, throttle }: Context, email: string, code: string): Promise<Session> {
  const address = digest(email);
  const codeHash = hashCode(email, code);
  const now = clock.now();
  const expected = await spendTry(db, email, MAX_TRIES, now);
  // With no live code there is nothing to guess, so nothing is counted against the address.
  if (expected) await throttle.spend('codeGuessesPerAddress', address);
  if (expected !== codeHash) throw new Refusal('bad_code');

  const session = await db.transaction().execute(async (tx) => {
    if (!(await useCode(tx, email, codeHash))) throw new Refusal('bad_code');
    return openSession(tx, await ensureUser(tx, newUser(email, now)), now);
  });
  await throttle.reset('codeGuessesPerAddress', address);
  return session;
}
