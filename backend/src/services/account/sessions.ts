import { Refusal } from '@campus/domain/contract/errors';
import { DAY } from '@campus/domain/rules/time';
import type { Session, User } from '@campus/domain/schemas/account';
import type { Db, UserRow } from '../../database/tables';
import { digest, newToken } from '../../gateways/secrets';
import { deleteSession, extendSession, findSessionUser, insertSession, isWalking } from '../../repository/sessions';
import type { Caller, Context } from '../context';
import { iso } from '../instants';

const SESSION_MS = 90 * DAY;

export function userView(user: UserRow): User {
  const { id, email, displayName, named, mailReplies, phone, responderNote, createdAt } = user;
  return {
    id,
    email,
    displayName,
    named: named === 1,
    mailReplies: mailReplies === 1,
    phone,
    responderNote,
    createdAt: iso(createdAt),
  };
}

export async function openSession(db: Db, user: UserRow, now: number): Promise<Session> {
  const token = newToken();
  await insertSession(db, { id: digest(token), userId: user.id, expiresAt: now + SESSION_MS });
  return { token, user: userView(user) };
}

export async function resumeSession({ db, clock, log }: Context, sessionId: string): Promise<Caller | undefined> {
  const session = await findSessionUser(db, sessionId);
  if (!session) return undefined;
  const now = clock.now();
  if (session.expiresAt <= now && !(await isWalking(db, session.id))) return undefined;
  // Slides at most once a day. A full disk must not stop people from reading.
  if (session.expiresAt < now + SESSION_MS - DAY) {
    await extendSession(db, sessionId, now + SESSION_MS).catch((err: unknown) =>
      log.warn({ err }, 'session not extended'),
    );
  }
  return { ...session, sessionId };
}

export async function authenticate(context: Context, token: unknown): Promise<Caller> {
  const caller = typeof token === 'string' ? await resumeSession(context, digest(token)) : undefined;
  if (!caller) throw new Refusal('no_session');
  return caller;
}

export async function signOut({ db, realtime }: Context, caller: Caller): Promise<void> {
  await deleteSession(db, caller.sessionId);
  await realtime.refreshAccess(caller.id);
}
