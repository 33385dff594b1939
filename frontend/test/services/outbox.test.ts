import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { UNTRIED, withLateFix } from '@/services/outbox/item';
import { createCampus } from '../../../backend/test/support/campus';
import { makePhoto } from '../../../backend/test/support/photos';
import { startTestServer } from '../../../backend/test/support/testServer';
import { createFlakyPhone, FAULTS } from './support/flakyPhone';

const WIDTHS = [16, 17, 18, 19];
let server, campus, jpegs;

beforeAll(async () => {
  server = await startTestServer({ liftRateLimits: true });
  campus = await createCampus(server);
  jpegs = await Promise.all(WIDTHS.map((width) => makePhoto({ width, height: 8 })));
});
afterAll(() => server.stop());

async function newPhone() {
  const user = await campus.addMember();
  const phone = await createFlakyPhone(server.url, user);
  onTestFinished(phone.close);
  const onServer = async (limit = 50) =>
    (await user.call('listReports', { params: campus.params, query: { limit } })).items;
  return { phone, user, onServer };
}

/** Each good photo has its own width, by which it is known on the server. */
function written(phone, { photos = [], ...fields } = {}) {
  const photoNames = photos.map((kind, index) => {
    const name = randomUUID();
    if (kind !== 'gone') phone.files.set(name, kind === 'good' ? jpegs[index] : Buffer.from('not a photo'));
    return name;
  });
  return {
    ...{ clientId: randomUUID(), orgId: campus.org.id, categoryId: campus.categories[0].id, categoryName: 'Category' },
    ...{
      destination: 'security',
      text: 'Help',
      anonymous: false,
      location: null,
      locationNote: '',
      locationOff: false,
    },
    ...{ wantsFix: false, photoNames, ...fields },
  };
}

const scenario = fc.record({
  reports: fc.array(
    fc.record({
      text: fc.constantFrom('Help', 'Help', ''),
      photos: fc.array(fc.constantFrom('good', 'good', 'good', 'good', 'corrupt', 'gone'), {
        maxLength: 4,
        size: 'xsmall',
      }),
      refused: fc.constantFrom(false, false, false, false, true),
      taps: fc.integer({ min: 1, max: 2 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  faults: fc.array(fc.constantFrom('none', 'none', ...FAULTS), { maxLength: 10 }),
  writesUntilKill: fc.array(fc.nat(4), { maxLength: 2 }),
});

// A kill loses what only memory holds, and the user is told so. With a failing disk these runs have none.
const withDiskOrDiscards = fc
  .tuple(
    scenario,
    fc.oneof(
      fc.constant([]),
      fc.array(fc.constantFrom(true, true, true, false), { minLength: 5, maxLength: 60, size: 'max' }),
    ),
    fc.array(fc.boolean(), { minLength: 3, maxLength: 3 }),
  )
  .map(([base, diskFaults, discards]) => ({
    ...base,
    ...(diskFaults.length > 0 && {
      faults: base.faults.map((fault) => (['killedInFlight', 'signedOut'].includes(fault) ? 'lostReply' : fault)),
      writesUntilKill: [],
    }),
    diskFaults,
    discards,
  }));

async function play({ phone, onServer }, { reports, faults, writesUntilKill, diskFaults = [], discards = [] }) {
  phone.disk.clear();
  const plans = reports.map(({ text, photos, refused, taps }) => {
    const words = photos.length > 0 ? text : 'Help';
    const widths = WIDTHS.filter((_, index) => photos[index] === 'good');
    const report = written(phone, { text: words, photos, ...(refused && { categoryId: 'noSuchCategory0000' }) });
    return {
      report,
      taps,
      widths,
      arrives: !refused && (words !== '' || widths.length > 0),
      whole: widths.length === photos.length,
    };
  });
  phone.faults = [...faults];
  phone.diskFaults = [...diskFaults];
  await Promise.all(plans.flatMap(({ report, taps }) => Array.from({ length: taps }, () => phone.outbox.add(report))));
  if (discards.includes(true)) await phone.idle();
  // As on screen, only a report that the server has not confirmed can be discarded.
  const discarded = (phone.outbox.items.getState() ?? [])
    .filter(
      ({ clientId, delivered }) =>
        !delivered && discards[plans.findIndex(({ report }) => report.clientId === clientId)],
    )
    .map(({ clientId }) => clientId);
  await Promise.all(discarded.map(phone.outbox.discard));
  phone.writesUntilKill = [...writesUntilKill];
  await phone.settle();
  phone.writesUntilKill = [];
  phone.diskFaults = [];

  const stored = await onServer(10);
  for (const { report, widths, arrives, whole } of plans) {
    const copies = stored.filter(({ clientId }) => clientId === report.clientId);
    if (discarded.includes(report.clientId)) {
      expect(copies.length).toBeLessThan(2);
      for (const { expectedPhotos, photos } of copies) expect(expectedPhotos).toBe(photos.length);
      expect([...phone.disk.keys()].join()).not.toContain(report.clientId);
      expect(report.photoNames.filter((name) => phone.files.has(name))).toEqual([]);
      continue;
    }
    expect(copies.map(({ photos }) => photos.map(({ width }) => width).sort())).toEqual(arrives ? [widths] : []);
    if (arrives) expect(copies[0]).toMatchObject({ text: report.text, expectedPhotos: widths.length });
    // Whatever did not arrive is still on the phone, with its reason.
    const kept = [...phone.disk.values()]
      .map((value) => JSON.parse(value))
      .find(({ clientId }) => clientId === report.clientId);
    expect(kept && [kept, ...kept.photos].some(({ refusal }) => refusal?.message)).toBe(
      arrives && whole ? undefined : true,
    );
  }
}

async function playAll(scenarios) {
  const lanes = await Promise.all(Array.from({ length: 8 }, newPhone));
  await Promise.all(
    lanes.map(async (lane) => {
      for (let next; (next = scenarios.pop());) {
        await play(lane, next).catch((cause) =>
          Promise.reject(new Error(`${cause.message}\n${JSON.stringify(next)}`, { cause })),
        );
      }
    }),
  );
  expect(scenarios).toEqual([]);
}

it(
  'loses, doubles and strands nothing through 1,000 runs of kills, lost replies, portals, errors and double taps',
  () => playAll(fc.sample(scenario, { seed: 20270106, numRuns: 1000 })),
  600_000,
);

it(
  'does the same through 300 runs with a failing disk and discards, and leaves no photo expected',
  () => playAll(fc.sample(withDiskOrDiscards, { seed: 20270107, numRuns: 300 })),
  600_000,
);

it('stores a report before any request, and sends its text before its photos', async () => {
  const { phone } = await newPhone();
  await phone.outbox.add(written(phone, { photos: ['good', 'good'] }));
  await phone.settle();
  expect(phone.requests[0].storedReports).toBe(1);
  expect(phone.requests.map(({ path }) => path.replace(/\/api\/v1\/(\w+)\/[^/]+/, '$1'))).toEqual([
    'orgs/reports',
    'orgs/photos',
    'reports/photos',
    'orgs/photos',
    'reports/photos',
  ]);
  expect([phone.disk.size, phone.files.size]).toEqual([0, 0]);
});

it('retries after 5 s, 30 s, 2 min and then every 10 min, and says when the report was written', async () => {
  const { phone, onServer } = await newPhone();
  await phone.idle();
  phone.faults = Array(5).fill('lostRequest');
  await phone.outbox.add(written(phone));
  await phone.settle();
  expect(phone.requests.slice(1).map(({ at }, index) => (at - phone.requests[index].at) / 1000)).toEqual([
    5, 30, 120, 600, 600,
  ]);
  const [{ createdAt, writtenAt }] = await onServer();
  expect((Date.parse(createdAt) - Date.parse(writtenAt)) / 1000).toBe(1355);
});

it('never sends one user’s report under another’s session', async () => {
  const { phone, user, onServer } = await newPhone();
  phone.session = campus.reporter;
  await phone.outbox.add(written(phone));
  await phone.idle();
  expect(phone.requests).toEqual([]);
  phone.session = user;
  await phone.outbox.sendNow();
  expect(await onServer()).toHaveLength(1);
});

it('adds a fix that comes within 30 s, even across a lost reply, and none that comes later', async () => {
  const { phone, onServer } = await newPhone();
  await phone.idle();
  const [early, late] = [written(phone, { wantsFix: true }), written(phone, { wantsFix: true })];
  const arrive = ({ clientId }) =>
    phone.outbox.change(clientId, (item) =>
      withLateFix(item, { lat: 49.1, lon: -123.2, accuracyM: 9, source: 'gps', at: phone.time }, phone.time),
    );
  phone.faults = ['lostReply'];
  await phone.outbox.add(early);
  await phone.idle();
  await phone.outbox.add(late);
  await arrive(early);
  await phone.idle();
  phone.time += 30_000;
  await arrive(late);
  await phone.settle();
  expect(Object.fromEntries((await onServer()).map(({ clientId, lat }) => [clientId, lat]))).toEqual({
    [early.clientId]: 49.1,
    [late.clientId]: null,
  });
  expect(phone.disk.size).toBe(0);
});

it('holds a hidden report when hiding is turned off, until its writer agrees to be named', async () => {
  const { phone, onServer } = await newPhone();
  const allow = (allowAnonymous) => campus.admin.call('updateOrg', { params: campus.params, body: { allowAnonymous } });
  await allow(false);
  onTestFinished(() => allow(true));
  const report = written(phone, { anonymous: true });
  await phone.outbox.add(report);
  await phone.settle();
  await phone.outbox.sendNow();
  expect(await onServer()).toEqual([]);
  expect(phone.outbox.items.getState()[0].refusal.code).toBe('anonymous_off');

  await phone.outbox.change(report.clientId, (item) => ({ ...item, ...UNTRIED, anonymous: false }));
  await phone.settle();
  expect(await onServer()).toMatchObject([{ anonymous: false }]);
});

it('does not bring back a report that was deleted after its reply was lost', async () => {
  const { phone, user, onServer } = await newPhone();
  await phone.idle();
  phone.faults = ['lostReply'];
  await phone.outbox.add(written(phone, { photos: ['good'] }));
  await phone.idle();
  await user.call('deleteReport', { params: { id: (await onServer())[0].id } });
  await phone.settle();
  expect([await onServer(), phone.disk.size, phone.files.size]).toEqual([[], 0, 0]);
});

it.each(['Help', ''])('uploads again a photo that the server has cleaned up (text: %j)', async (text) => {
  const { phone, onServer } = await newPhone();
  await phone.idle();
  phone.faults = [...(text ? ['none'] : []), 'none', 'lostRequest'];
  await phone.outbox.add(written(phone, { text, photos: ['good'] }));
  await phone.idle();
  await server.advance(26 * 3_600_000);
  await phone.settle();
  expect(phone.requests.filter(({ path }) => /orgs.*photos/.test(path))).toHaveLength(2);
  expect((await onServer())[0].photos).toHaveLength(1);
});

it('sends a photo whose first decodes failed, however often it was tried in those moments', async () => {
  const { phone, onServer } = await newPhone();
  phone.failedDecodes = 6;
  await phone.outbox.add(written(phone, { photos: ['good'] }));
  for (let wakes = 0; wakes < 5; wakes++) await phone.outbox.sendNow();
  await phone.settle();
  expect(await onServer()).toMatchObject([{ expectedPhotos: 1, photos: [{ width: WIDTHS[0] }] }]);
});

it('gives up within minutes on a photo that never decodes, says why, and tells the desk not to wait', async () => {
  const { phone, onServer } = await newPhone();
  const start = phone.time;
  phone.failedDecodes = 50;
  await phone.outbox.add(written(phone, { photos: ['good'] }));
  await phone.settle();
  expect(phone.outbox.items.getState()).toMatchObject([
    { photos: [{ refusal: { message: expect.stringContaining('not a photo that can be read') } }] },
  ]);
  expect(phone.time - start).toBeLessThan(5 * 60_000);
  expect(await onServer()).toMatchObject([{ expectedPhotos: 0, photos: [] }]);
});
