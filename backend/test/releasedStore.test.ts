import { createHash } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { openStore } from '../src/database/connection';
import { apiClient } from './support/client';
import { loadReleasedStore, readReleased } from './support/released';
import { serverForFile } from './support/serverForFile';

const released = readReleased(`${process.env.TEST_STORE ?? 'sqlite'}-contents.json`);
vi.spyOn(Date, 'now').mockReturnValue(released.now);

/** The rows after today's migrations, before any job or request has touched them. */
const migrated = {};
const server = await serverForFile({
  env: { PUBLIC_URL: released.publicUrl },
  async prepare(settings) {
    await loadReleasedStore(settings);
    const { db } = await openStore(settings);
    for (const table of Object.keys(released.rows)) migrated[table] = await db.selectFrom(table).selectAll().execute();
    // These two flags are now rows of news.
    const news = await db.selectFrom('report_news').selectAll().where('kind', '!=', 'new').execute();
    const flag = (id, side) => Number(news.some((row) => row.reportId === id && row.side === side));
    for (const report of migrated.reports)
      Object.assign(report, { unreadByStaff: flag(report.id, 'desk'), unreadByReporter: flag(report.id, 'reporter') });
    await db.destroy();
  },
});

test.each(Object.keys(released.rows))('every column of every released row of %s is kept', (table) => {
  expect(migrated[table]).toHaveLength(released.rows[table].length);
  for (const row of released.rows[table]) expect(migrated[table]).toContainEqual(expect.objectContaining(row));
});

test('the API still says all that the release said of each record, to the same sessions', async () => {
  expect(released.answers.length).toBeGreaterThan(70);
  for (const { as, route, input, ...then } of released.answers) {
    const { status, body } = await apiClient(server.url, released.tokens[as]).request(route, input);
    const now = { status, body: Buffer.isBuffer(body) ? createHash('sha256').update(body).digest('hex') : body };
    // A refusal may be reworded.
    if (then.body.error) delete then.body.error.message;
    expect.soft(now, `${route} ${JSON.stringify(input)} as ${as}`).toMatchObject(then);
  }
});

test('a passkey and a sign-in code from the release still sign in', async () => {
  const byPasskey = await server.signedOut.call('finishPasskeySignIn', { body: released.passkeyAnswer });
  expect(byPasskey.user.displayName).toBe('Riley Reporter');
  const byCode = await server.signedOut.call('verifyCode', { body: released.pendingCode });
  expect(byCode.user.displayName).toBe('Ada Admin');
});

test('the released suggestions that tell of danger become urgent, and all get their icons', () => {
  const traits = migrated.categories.map(({ name, icon, urgent, urgentPhrases }) => [
    name,
    [icon, urgent, urgentPhrases],
  ]);
  expect(Object.fromEntries(traits)).toMatchObject({
    'Threat or assault': ['front-hand', 1, '[]'],
    Medical: ['medical-services', 1, '[]'],
    'Fire or hazard': ['local-fire-department', 1, '[]'],
    'Suspicious person': ['visibility', 0, '["Someone is following me"]'],
    'Theft or damage': ['lock-open', 0, '["A theft is happening now"]'],
    'Glace 🧊': ['report', 0, '[]'],
  });
});
