import type { Db, UserRow } from '../database/tables';

export function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Returns the account that already has this address, if one does. */
export function ensureUser(db: Db, user: UserRow): Promise<UserRow> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function saveUser(db: Db, id: string, change: Partial<UserRow>): Promise<UserRow | undefined> {
  return db.updateTable('users').set(change).where('id', '=', id).returningAll().executeTakeFirst();
}

/** Holds off other transactions that lock this user until this one ends. */
export async function lockUser(tx: Db, id: string): Promise<void> {
  await tx
    .updateTable('users')
    .set((row) => ({ named: row.ref('named') }))
    .where('id', '=', id)
    .execute();
}

/** Changing a unique column also holds off new rows that point to this user, which `lockUser` lets through. */
export async function lockUserForDeletion(tx: Db, id: string): Promise<void> {
  await tx.updateTable('users').set({ email: id }).where('id', '=', id).execute();
}

/** Foreign keys remove what is the user's alone, and take their name off the rest. */
export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
