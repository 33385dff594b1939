import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { SQLITE_FILE } from '../src/database/connection';
import { createCampus } from '../test/support/campus';
import { until } from '../test/support/client';
import { cleanUp, freePort, tempFolder } from './support/processes';
import { openDb, runProgram, startProgram } from './support/program';
import { openMailbox, POSITION, useEveryFeature } from './support/scenes';

afterEach(cleanUp);

async function expectRefusal(env, words) {
  const { code, stdout, stderr } = await runProgram(['serve'], { DATA_DIR: tempFolder(), ...env });
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^campus-safety: .+\n$/);
  expect(stderr).toContain(words);
  expect(stderr).not.toContain('hunter2');
}

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'safety.example.edu'],
  ['DATABASE_URL', 'mysql://campus:hunter2@127.0.0.1/campus'],
  ['SMTP_URL', 'http://campus:hunter2@127.0.0.1'],
  ['MAP_TILE_URL', 'https://tiles.example.edu/'],
  ['TRUST_PROXY', 'perhaps'],
])('a wrong %s stops the start with one line that names it', (name, value) => expectRefusal({ [name]: value }, name));

test('the map settings reach the app', async () => {
  const env = { MAP_TILE_URL: 'https://tiles.example.edu/{z}/{x}/{y}.png', MAP_TILE_CREDIT: '© Campus Planning' };
  const config = await (await startProgram({ env })).signedOut.call('getConfig');
  expect(config).toMatchObject({ mapTileUrl: env.MAP_TILE_URL, mapTileCredit: env.MAP_TILE_CREDIT });
});

test('a taken port, an unusable folder and an absent database each stop the start with one line', async () => {
  await expectRefusal({ PORT: new URL((await startProgram()).url).port }, 'PORT');
  const DATA_DIR = tempFolder();
  writeFileSync(join(DATA_DIR, SQLITE_FILE), 'This is not a database. '.repeat(100));
  await expectRefusal({ DATA_DIR }, 'DATA_DIR');
  await expectRefusal({ DATA_DIR: join(DATA_DIR, SQLITE_FILE) }, 'DATA_DIR');
  await expectRefusal({ DATABASE_URL: `postgres://campus:hunter2@127.0.0.1:${await freePort()}/x` }, 'DATABASE_URL');
});

test('a database from a newer version is refused, and not one byte of it changes', async () => {
  const env = { DATA_DIR: tempFolder() };
  const db = await openDb(env);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  const before = readFileSync(join(env.DATA_DIR, SQLITE_FILE));
  await expectRefusal(env, 'newer version');
  expect(readFileSync(join(env.DATA_DIR, SQLITE_FILE)).equals(before)).toBe(true);
});

test.each(['SIGTERM', 'SIGINT'])(
  '%s finishes a report on its way in, and phones come back by themselves',
  async (signal) => {
    const program = await startProgram({ env: { PORT: String(await freePort()) } });
    const campus = await createCampus(program);
    const { socket } = await campus.dispatcher.connect();
    const headers = {
      authorization: `Bearer ${campus.reporter.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const sending = request(`${program.url}/api/v1/orgs/${campus.org.id}/reports`, { method: 'POST', headers });
    await once(sending, 'continue');

    const stopped = program.stop(signal);
    await until(() => socket.disconnected);
    const [response] = await once(sending.end(JSON.stringify(campus.reportBody())), 'response');
    response.resume();
    expect(response.statusCode).toBe(200);
    expect(await stopped).toBe(0);
    expect(readdirSync(program.env.DATA_DIR).sort()).toEqual([SQLITE_FILE, 'photos']);

    await startProgram({ env: program.env });
    await until(() => socket.connected);
    expect((await campus.reporter.call('listReports', { params: campus.params })).items).toHaveLength(1);
  },
);

test('even at debug level, logs are JSON and hold no token, code, address, text or position', async () => {
  const mailbox = await openMailbox();
  const program = await startProgram({ mailbox, env: { LOG_LEVEL: 'debug' } });
  const campus = await createCampus(program);
  const { reporter, dispatcher, params } = campus;
  await reporter.connect();
  await useEveryFeature(campus);
  await dispatcher.call('listReports', { params, query: { scope: 'queue', q: 'doors' } });
  await reporter.request('createReport', { params, body: campus.reportBody({ lat: POSITION.lat }) });
  await fetch(`${program.url}/nowhere.txt?token=${reporter.token}`);
  await sql`drop table report_changes`.execute(await openDb(program.env));
  const { id } = await campus.sendReport(POSITION);
  expect((await reporter.request('getReport', { params: { id } })).status).toBe(500);
  await program.stop();

  const lines = program.stderr.trim().split('\n');
  const entries = lines.map((line) => JSON.parse(line));
  expect(entries.map(({ msg }) => msg)).toEqual(expect.arrayContaining(['request', 'request failed']));
  const output = program.stdout + program.stderr;
  const people = [reporter, dispatcher].flatMap(({ token, user }) => [token, user.email]);
  for (const secret of [...people, 'doors', 'went inside', '49.26', '123.25']) expect(output).not.toContain(secret);
  const withoutNumbers = JSON.stringify(entries, (_key, value) => (typeof value === 'number' ? 0 : value));
  for (const { text } of mailbox.mails)
    expect(program.stdout + withoutNumbers).not.toMatch(new RegExp(`\\b${text.match(/\d{6}/)[0]}\\b`));
});
