import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@campus/domain/rules/time';
import { expect, test } from 'vitest';
import { createCampus, type Campus } from './support/campus';
import { until } from './support/client';
import { makePhoto } from './support/photos';
import { serverForFile } from './support/serverForFile';
import { pointAt, startWalk } from './support/walks';

const server = await serverForFile({ liftRateLimits: true });
const file = await makePhoto({ width: 16, height: 16 });
const photoFolder = join(server.dataDir, 'photos');

const upload = async ({ reporter, params }: Campus) => (await reporter.call('uploadPhoto', { params, file })).fileRef;

/** How many files each photo has on disk. */
async function filesOf(...fileRefs: string[]): Promise<number[]> {
  const names = await readdir(photoFolder);
  return fileRefs.map((fileRef) => names.filter((name) => name.startsWith(fileRef)).length);
}

async function finishedWalk({ reporter, params: org }: Campus, alarm = false) {
  const params = await startWalk(reporter, org);
  await reporter.call('addEscortPoints', { params, body: { points: [pointAt(server.clock.now())] } });
  if (alarm) await reporter.call('callForHelp', { params });
  await reporter.call('declareSafe', { params });
  return params;
}

async function trailOf({ admin }: Campus, params: { id: string }) {
  const { lastPoint } = await admin.call('getEscort', { params });
  return { points: (await admin.call('listEscortPoints', { params })).items.length, lastPoint: lastPoint !== null };
}
const WHOLE = { points: 1, lastPoint: true };
const ERASED = { points: 0, lastPoint: false };

test('an upload goes after a day unless it is attached, and a report that names it is told so', async () => {
  const campus = await createCampus(server);
  const { reporter, params, reportBody, sendReport } = campus;
  const [loose, inReport, inMessage] = [await upload(campus), await upload(campus), await upload(campus)];
  const { id } = await sendReport({ fileRefs: [inReport] });
  await reporter.call('postMessage', { params: { id }, body: { fileRef: inMessage } });
  await server.advance(23 * HOUR);
  expect(await filesOf(loose)).toEqual([2]);
  await server.advance(HOUR);
  expect(await filesOf(loose, inReport, inMessage)).toEqual([0, 2, 2]);

  const body = reportBody({ fileRefs: [loose] });
  expect((await reporter.request('createReport', { params, body })).body.error?.code).toBe('unknown_file');
  const again = await reporter.call('createReport', { params, body: { ...body, fileRefs: [await upload(campus)] } });
  expect(again.photos).toHaveLength(1);
});

test('a file that cannot be removed holds up no other, and is tried again', async () => {
  const campus = await createCampus(server);
  const [stuck, other] = [await upload(campus), await upload(campus)];
  const obstacle = join(photoFolder, `${stuck}.jpg`);
  await rm(obstacle);
  await mkdir(obstacle);
  await server.advance(DAY);
  expect(await filesOf(other)).toEqual([0]);
  const rows = () => server.db.selectFrom('photos').select('id').where('id', '=', stuck).execute();
  expect(await rows()).toHaveLength(1);
  await rm(obstacle, { recursive: true });
  await server.advance(0);
  expect(await rows()).toEqual([]);
});

test('a trail goes after 30 days unless there was an alarm', async () => {
  const campus = await createCampus(server);
  const [calm, alarmed] = [await finishedWalk(campus), await finishedWalk(campus, true)];
  await server.advance(29 * DAY);
  expect(await trailOf(campus, calm)).toEqual(WHOLE);
  await server.advance(DAY);
  expect([await trailOf(campus, calm), await trailOf(campus, alarmed)]).toEqual([ERASED, WHOLE]);
});

test('deleting an account removes waiting reports, their files and every trail, and unnames the rest', async () => {
  const campus = await createCampus(server);
  const { admin, dispatcher, reporter, params, sendReport } = campus;
  const [loose, waitingPhoto, replyPhoto, keptPhoto] = await Promise.all([
    upload(campus),
    upload(campus),
    upload(campus),
    upload(campus),
  ]);
  const waiting = { id: (await sendReport({ text: 'Private', lat: 49.2, lon: -123.2, fileRefs: [waitingPhoto] })).id };
  await reporter.call('postMessage', { params: waiting, body: { fileRef: replyPhoto } });
  const kept = { id: (await sendReport({ fileRefs: [keptPhoto] })).id };
  await reporter.call('postMessage', { params: kept, body: { text: 'Red jacket' } });
  await dispatcher.call('changeStatus', { params: kept, body: { status: 'acknowledged' } });
  const escort = await finishedWalk(campus, true);
  const socket = await reporter.connect();

  await reporter.call('deleteMe');
  await dispatcher.call('deleteMe');

  expect(await filesOf(loose, waitingPhoto, replyPhoto, keptPhoto)).toEqual([0, 0, 0, 2]);
  expect((await admin.request('getReport', { params: waiting })).body.error?.code).toBe('report_withdrawn');
  expect(
    await server.db.selectFrom('reports').selectAll().where('id', '=', waiting.id).executeTakeFirst(),
  ).toMatchObject({ reporterId: null, text: '', lat: null, search: expect.not.stringContaining('private') });
  expect(await admin.call('getReport', { params: kept })).toMatchObject({
    text: 'Someone is trying doors',
    reporterId: null,
    reporterName: 'Deleted user',
    history: [{ byName: 'Deleted user' }],
  });
  expect((await admin.call('listMessages', { params: kept })).items).toMatchObject([
    { text: 'Red jacket', authorId: null, authorName: 'Deleted user' },
  ]);
  expect((await admin.call('getEscort', { params: escort })).userName).toBe('Deleted user');
  expect(await trailOf(campus, escort)).toEqual(ERASED);
  expect((await admin.call('listMembers', { params })).items).toHaveLength(2);
  expect((await reporter.request('getMe')).status).toBe(401);
  await until(() => socket.socket.disconnected, 'the socket to close');
  expect((await (await server.signIn(reporter.user.email)).call('listOrgs')).items).toEqual([]);
});

test('an account cannot be deleted during an escort, and the refusal changes nothing', async () => {
  const { reporter, params, sendReport } = await createCampus(server);
  const report = await sendReport();
  await startWalk(reporter, params);
  expect((await reporter.request('deleteMe')).body.error?.code).toBe('escort_running');
  expect(await reporter.call('getMe')).toEqual(reporter.user);
  expect(await reporter.call('getReport', { params: { id: report.id } })).toEqual(report);
});

test('reports sent during the deletion do not outlive the account', async () => {
  const { admin, reporter, params, reportBody, sendReport } = await createCampus(server);
  for (let count = 0; count < 10; count++) await sendReport();
  const keepSending = async () => {
    for (let count = 0; count < 50; count++) {
      const { status } = await reporter.request('createReport', { params, body: reportBody() });
      expect(status).toBeLessThan(500);
      if (status !== 200) return;
    }
  };
  await Promise.all([reporter.call('deleteMe'), keepSending(), keepSending()]);
  expect((await admin.call('countReports', { params })).waiting).toBe(0);
});
