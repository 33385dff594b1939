import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCampus } from './support/campus';
import { EXIF_OWNER, isUpright, makePhoto } from './support/photos';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile({ smtp: true });

test('racing repeats make one report, and racing dispatchers one winner', async () => {
  const { reporter, dispatcher, params, reportBody } = await createCampus(server);
  const body = reportBody();
  const sent = await Promise.all(Array.from({ length: 8 }, () => reporter.call('createReport', { params, body })));
  expect(new Set(sent.map(({ id }) => id)).size).toBe(1);
  const change = { status: 'acknowledged', from: 'submitted' };
  const answers = await Promise.all(
    sent.map(({ id }) => dispatcher.request('changeStatus', { params: { id }, body: change })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
});

test('the queue pages through waiting reports first, and knows their place', async () => {
  const { admin, params, sendReport } = await createCampus(server);
  await admin.call('importPlaces', { params, file: 'name,lat,lon\nCafé Hall,49.2611,-123.2511\n' });
  const [a, b, c] = [
    await sendReport(),
    await sendReport({ destination: 'facilities' }),
    await sendReport({ lat: 49.2612, lon: -123.2511 }),
  ];
  await admin.call('changeStatus', { params: { id: a.id }, body: { status: 'acknowledged' } });
  const list = (query: object) => admin.call('listReports', { params, query: { scope: 'queue', limit: 2, ...query } });
  const first = await list({});
  const second = await list({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([b.id, c.id, a.id]);
  expect((await list({ q: 'CAFE' })).items).toMatchObject([{ id: c.id, address: 'Café Hall' }]);
});

test('a photo is stored upright without metadata, and goes with its report', async () => {
  const { reporter, params, reportBody } = await createCampus(server);
  const file = await makePhoto({ width: 1800, height: 1200, orientation: 6, gps: true });
  expect((await reporter.request('uploadPhoto', { params, file: file.subarray(0, file.length / 2) })).status).toBe(400);
  expect((await reporter.request('uploadPhoto', { params, file: '<svg/>' })).body.error?.message).toContain('SVG');
  const { fileRef } = await reporter.call('uploadPhoto', { params, file });
  const stored = await reporter.call('getPhoto', { params: { fileRef } });
  const { width, height, exif } = await sharp(stored).metadata();
  expect([width, height, exif, await isUpright(stored)]).toEqual([1600, 1067, undefined, true]);
  const thumb = await reporter.call('getPhoto', { params: { fileRef }, query: { size: 'thumb' } });
  expect([file, stored, thumb].map((bytes) => bytes.includes(EXIF_OWNER))).toEqual([true, false, false]);
  const body = reportBody({ fileRefs: [fileRef] });
  const { id } = await reporter.call('createReport', { params, body });
  await reporter.call('deleteReport', { params: { id } });
  expect(await readdir(`${server.dataDir}/photos`)).toEqual([]);
  expect((await reporter.request('createReport', { params, body })).body.error?.code).toBe('already_withdrawn');
});

test('nothing that staff get names a hidden reporter, before or after the account is deleted', async () => {
  const { reporter, dispatcher, params, sendReport } = await createCampus(server);
  const socket = await dispatcher.connect();
  const { id } = await sendReport({ anonymous: true });
  await reporter.call('postMessage', { params: { id }, body: { text: 'Still here' } });
  await server.advance(61_000);
  await server.advance(61_000);
  const mails = server.mails.filter(({ to, text }) => to === dispatcher.user.email && text.includes(id));
  expect(mails).toHaveLength(1);
  await dispatcher.call('changeStatus', { params: { id }, body: { status: 'acknowledged' } });
  await socket.waitFor('report:status');
  const read = () =>
    Promise.all([
      dispatcher.call('getReport', { params: { id } }),
      dispatcher.call('listMessages', { params: { id } }),
      dispatcher.call('listReports', { params, query: { scope: 'queue' } }),
    ]);
  const before = await read();
  for (const secret of [reporter.user.id, reporter.user.email, 'Riley'])
    expect(JSON.stringify([before, socket.events, mails])).not.toContain(secret);
  await reporter.call('deleteMe');
  expect(await read()).toEqual(before);
});
