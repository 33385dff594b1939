import type { Db, Tables } from '../database/tables';

/** An address has one live code: a new one replaces the last. */
export async function saveCode(db: Db, code: Tables['sign_in_codes']): Promise<void> {
  await db
    .insertInto('sign_in_codes')
    .values(code)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
    .execute();
}

/** Counts the try in the statement that reads the hash, so parallel guesses cannot exceed the allowance. */
export async function spendTry(db: Db, email: string, maxTries: number, now: number): Promise<string | undefined> {
  const code = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', maxTries)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();
  return code?.codeHash;
}

/** True for the one caller that gets to use the code. */
export async function useCode(db: Db, email: string, codeHash: string): Promise<boolean> {
  const result = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return result.numDeletedRows > 0n;
}
