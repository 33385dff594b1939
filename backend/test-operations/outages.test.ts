import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { afterEach, expect, test } from 'vitest';
import { createCampus, uniqueEmail } from '../test/support/campus';
import { until } from '../test/support/client';
import { makePhoto } from '../test/support/photos';
import { cleanUp, tempFolder } from './support/processes';
import { BUILT_PROGRAM, openDb, startProgram } from './support/program';
import { alertBody, openMailbox } from './support/scenes';

const DISK_BYTES = 16 * 2 ** 20;

afterEach(cleanUp);

/** Runs the rest of the line with a small disk at `folder`, which no other process has mounted. */
const onSmallDisk = (folder) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$0" && exec "$@"`,
  folder,
];
const [unshare, ...probe] = onSmallDisk(tempFolder());
const canMount = spawnSync(unshare, [...probe, 'true']).status === 0;

test.runIf(canMount)('a full disk refuses writes clearly, serves reads, and recovers without a restart', async () => {
  const DATA_DIR = tempFolder();
  const program = await startProgram({ env: { DATA_DIR }, command: [...onSmallDisk(DATA_DIR), ...BUILT_PROGRAM] });
  const campus = await createCampus(program);
  const { reporter, params } = campus;
  const file = await makePhoto();
  const { fileRef } = await reporter.call('uploadPhoto', { params, file });
  const saved = [(await campus.sendReport({ fileRefs: [fileRef] })).id];
  const photo = await reporter.call('getPhoto', { params: { fileRef } });
  const listed = async () => (await reporter.call('listReports', { params })).items.map(({ id }) => id).sort();

  const filler = `/proc/${program.child.pid}/root${DATA_DIR}/filler`;
  expect(() => writeFileSync(filler, Buffer.alloc(DISK_BYTES))).toThrow('ENOSPC');
  let body, answer;
  do {
    body = campus.reportBody();
    answer = await reporter.request('createReport', { params, body });
  } while (answer.status === 200 && saved.push(answer.body.id));
  const full = { status: 507, body: { error: { code: 'storage_full' } } };
  expect(answer).toMatchObject(full);
  expect(await reporter.request('uploadPhoto', { params, file })).toMatchObject(full);
  expect(await listed()).toEqual(saved.sort());
  expect(await reporter.call('getPhoto', { params: { fileRef } })).toEqual(photo);

  rmSync(filler);
  saved.push((await reporter.call('createReport', { params, body })).id);
  expect(await listed()).toEqual(saved.sort());
  expect((await reporter.request('uploadPhoto', { params, file })).status).toBe(200);
});

test('a dead mail server refuses sign-in clearly, stops no report or alert, and its mail goes out later', async () => {
  const mailbox = await openMailbox();
  const program = await startProgram({ mailbox });
  const campus = await createCampus(program);
  const phone = await campus.reporter.connect();
  await mailbox.stop();

  expect(await program.signedOut.request('requestCode', { body: { email: uniqueEmail() } })).toMatchObject({
    status: 503,
    body: { error: { code: 'mail_failed' } },
  });
  expect(program.stdout).not.toContain('Sign-in code');
  expect((await campus.sendReport()).status).toBe('submitted');
  await campus.dispatcher.call('sendAlert', { params: campus.params, body: alertBody('emergency') });
  await phone.waitFor('alert:new');
  await until(() => program.stderr.match(/mail not sent/g)?.length >= 4, 'a failed try for each member');
  await program.stop();

  const mended = await openMailbox();
  await startProgram({ env: { ...program.env, SMTP_URL: mended.url } });
  const db = await openDb(program.env);
  await db
    .updateTable('mail_queue')
    .set({ dueAt: 0 })
    .where('dueAt', '<', Date.now() + 60_000)
    .execute();
  await until(async () => (await db.selectFrom('mail_queue').selectAll().execute()).length === 0, 'the mail');
  const { admin, dispatcher, facilities, reporter } = campus;
  expect(
    mended.mails
      .filter(({ subject }) => subject.startsWith('Emergency'))
      .map(({ to }) => to)
      .sort(),
  ).toEqual([admin, dispatcher, facilities, reporter].map(({ user }) => user.email));
});
