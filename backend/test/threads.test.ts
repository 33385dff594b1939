import { nextStatuses, REPORT_STATUSES } from '@campus/domain/rules/status';
import { MINUTE } from '@campus/domain/rules/time';
import { expect, test } from 'vitest';
import { createCampus } from './support/campus';
import { makePhoto } from './support/photos';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const file = await makePhoto({ width: 16, height: 16 });

async function thread(fields = {}) {
  const campus = await createCampus(server);
  const params = { id: (await campus.sendReport(fields)).id };
  const setStatus = (status: string) => campus.dispatcher.request('changeStatus', { params, body: { status } });
  return {
    ...campus,
    params,
    orgParams: campus.params,
    setStatus,
    upload: (by = campus.reporter) => by.call('uploadPhoto', { params: campus.params, file }),
    async close() {
      for (const status of REPORT_STATUSES.slice(1)) await setStatus(status);
    },
  };
}

test('only the next statuses are allowed, and each change is kept with who made it', async () => {
  const { reporter, params, setStatus } = await thread();
  const path = ['submitted', 'acknowledged', 'in_progress', 'resolved', 'in_progress', 'resolved', 'closed'] as const;
  for (const [step, current] of path.entries()) {
    if (step > 0) expect((await setStatus(current)).body.status).toBe(current);
    for (const status of REPORT_STATUSES.filter((status) => !nextStatuses(current).includes(status)))
      expect((await setStatus(status)).status).toBe(403);
    if (step > 0) expect((await reporter.request('deleteReport', { params })).status).toBe(403);
  }
  expect((await setStatus('closed')).body.error?.message).toBe('Dana Dispatcher already set this report to Closed.');
  expect((await reporter.call('getReport', { params })).history).toMatchObject(
    path.slice(1).map((status) => ({ status, byName: 'Dana Dispatcher' })),
  );
});

test('of a deletion and an acknowledgement at once, exactly one succeeds', async () => {
  const { reporter, params, setStatus } = await thread();
  const answers = await Promise.all([reporter.request('deleteReport', { params }), setStatus('acknowledged')]);
  expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
});

test('text comes back exactly as typed, and is counted in characters', async () => {
  const text = ' <b>שלום</b>\r\n\t’; -- % '.padEnd(1000, 'x') + '🚨'.repeat(1000);
  const { dispatcher, reporter, params, orgParams, reportBody } = await thread({ text });
  expect((await dispatcher.call('getReport', { params })).text).toBe(text);
  const longer = await reporter.request('createReport', { params: orgParams, body: reportBody({ text: `${text}x` }) });
  expect(longer.body.error?.message).toContain('at most 2,000');
});

test('a repeated message is stored once, and a closed report takes only its queued photos', async () => {
  const { reporter, params, upload, close } = await thread({ expectedPhotos: 4 });
  const body = { text: 'Red jacket', clientId: crypto.randomUUID() };
  await Promise.all([1, 2, 3].map(() => reporter.call('postMessage', { params, body })));
  await close();
  expect((await reporter.request('postMessage', { params, body })).status).toBe(200);
  expect((await reporter.request('postMessage', { params, body: { text: 'More' } })).status).toBe(403);
  expect((await reporter.call('listMessages', { params })).items).toHaveLength(1);

  const uploads = await Promise.all([1, 2, 3, 4, 5].map(() => upload()));
  const attachAll = () => Promise.all(uploads.map((body) => reporter.request('attachPhoto', { params, body })));
  for (const answers of [await attachAll(), await attachAll()])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 409]);
});

test('an upload is seen and attached only by its uploader', async () => {
  const { dispatcher, reporter, params, upload } = await thread();
  const { fileRef } = await upload();
  expect((await dispatcher.request('getPhoto', { params: { fileRef } })).status).toBe(404);
  expect((await dispatcher.request('postMessage', { params, body: { text: 'Hi', fileRef } })).status).toBe(400);
  expect((await reporter.call('listMessages', { params })).items).toEqual([]);
});

test('after a handover the old desk loses the report, its thread and its photos', async () => {
  const { dispatcher, facilities, reporter, params, upload } = await thread();
  const { fileRef } = await upload();
  await reporter.call('attachPhoto', { params, body: { fileRef } });
  await dispatcher.call('handOverReport', { params, body: { destination: 'facilities' } });
  for (const name of ['getReport', 'listMessages', 'getPhoto'] as const) {
    const input = { params: { ...params, fileRef } };
    const answers = [await dispatcher.request(name, input), await facilities.request(name, input)];
    expect(answers.map(({ status }) => status)).toEqual([404, 200]);
  }
});

test('only staff opening the thread marks it seen', async () => {
  const { dispatcher, reporter, params } = await thread();
  await reporter.call('markReportSeen', { params });
  expect((await dispatcher.call('getReport', { params })).seenAt).toBeNull();
  await dispatcher.call('markReportSeen', { params });
  expect((await reporter.call('getReport', { params })).seenAt).not.toBeNull();
});

test.each([
  ['taken at Send and delivered late is added', {}, 10 * MINUTE, false, 49.3],
  ['taken later is ignored', {}, 0, false, null],
  ['never moves a pin', { lat: 49.2, lon: -123.2, locationSource: 'pin' }, 10 * MINUTE, false, 49.2],
  ['never changes a closed report', {}, 10 * MINUTE, true, null],
])('a fix %s', async (_name, fields, age, closed, lat) => {
  const { reporter, params, close } = await thread(fields);
  if (closed) await close();
  await server.advance(10 * MINUTE);
  const fix = { lat: 49.3, lon: -123.3, accuracyM: 9, locatedAgoMs: age };
  expect((await reporter.call('amendReport', { params, body: { fix } })).lat).toBe(lat);
});

test('turning hidden names off reveals no earlier report, and names no queued one', async () => {
  const { admin, reporter, params, reportBody } = await createCampus(server);
  const send = (body: object) => reporter.request('createReport', { params, body });
  const earlier = reportBody({ anonymous: true });
  await send(earlier);
  await admin.call('updateOrg', { params, body: { allowAnonymous: false } });
  expect((await send(earlier)).status).toBe(200);
  expect((await send(reportBody({ anonymous: true }))).body.error?.code).toBe('anonymous_off');
  expect((await admin.call('listReports', { params, query: { scope: 'queue' } })).items).toMatchObject([
    { reporterId: null, reporterName: 'Name hidden' },
  ]);
  expect((await admin.call('listReports', { params, query: { scope: 'queue', q: 'Riley' } })).items).toEqual([]);
});

test('a queued report is accepted with a deactivated category, and keeps when it was written', async () => {
  const { admin, categories, sendReport } = await createCampus(server);
  await admin.call('updateCategory', { params: { id: categories[0].id }, body: { active: false } });
  const { createdAt, writtenAt } = await sendReport({ writtenAgoMs: 14 * MINUTE });
  expect(Date.parse(createdAt) - Date.parse(writtenAt)).toBe(14 * MINUTE);
});
