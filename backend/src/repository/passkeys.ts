import type { Page } from '@campus/domain/schemas/common';
import type { Db, PasskeyRow, Tables } from '../database/tables';
import { fetchPage, NUMBER_THEN_ID, type Order, type PageRequest } from './paging';

const OLDEST_FIRST: Order = { by: ['passkeys.createdAt', 'passkeys.id'], cursor: NUMBER_THEN_ID };

export async function insertChallenge(db: Db, challenge: Tables['passkey_challenges']): Promise<void> {
  await db.insertInto('passkey_challenges').values(challenge).execute();
}

/** A challenge serves once. */
export function takeChallenge(db: Db, id: string, now: number): Promise<Tables['passkey_challenges'] | undefined> {
  return db
    .deleteFrom('passkey_challenges')
    .where('id', '=', id)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export function pagePasskeys(db: Db, userId: string, page: PageRequest): Promise<Page<PasskeyRow>> {
  return fetchPage(db.selectFrom('passkeys').selectAll().where('userId', '=', userId), OLDEST_FIRST, page);
}

export function findPasskey(db: Db, credentialId: string): Promise<PasskeyRow | undefined> {
  return db.selectFrom('passkeys').selectAll().where('credentialId', '=', credentialId).executeTakeFirst();
}

/** Nothing, if the credential is already registered. */
export function insertPasskey(db: Db, passkey: PasskeyRow): Promise<PasskeyRow | undefined> {
  return db
    .insertInto('passkeys')
    .values(passkey)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function recordPasskeyUse(db: Db, id: string, counter: number, lastUsedAt: number): Promise<void> {
  await db.updateTable('passkeys').set({ counter, lastUsedAt }).where('id', '=', id).execute();
}

export function removePasskey(db: Db, userId: string, id: string): Promise<{ id: string } | undefined> {
  return db.deleteFrom('passkeys').where('id', '=', id).where('userId', '=', userId).returning('id').executeTakeFirst();
}
