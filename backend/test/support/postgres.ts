import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Makes an empty database on the server at `TEST_DATABASE_URL`. */
export async function createTestDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const connectionString = process.env.TEST_DATABASE_URL;
  if (!connectionString) throw new Error('Set TEST_DATABASE_URL to test on PostgreSQL.');
  const run = async (statement: string) => {
    const client = new pg.Client({ connectionString });
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `campus_test_${randomBytes(8).toString('hex')}`;
  await run(`create database ${name}`);
  const url = new URL(connectionString);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
