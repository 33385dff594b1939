import { errorBodySchema } from '@campus/domain/contract/errors';
import { API_PREFIX, type Route } from '@campus/domain/contract/route';
import { ROUTES, type RouteName } from '@campus/domain/contract/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { createCampus } from './support/campus';
import { makePhoto } from './support/photos';
import { serverForFile } from './support/serverForFile';
import { startWalk } from './support/walks';

const server = await serverForFile({ liftRateLimits: true });
const photo = await makePhoto({ width: 16, height: 16 });
const ALERT = { title: 'Closed', body: 'No heat', severity: 'info' };
const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 20270106), numRuns: Number(process.env.FUZZ_RUNS ?? 60) };

type Shape = z.core.JSONSchema.JSONSchema;
type Known = Record<string, string>;

// prettier-ignore
const AWKWARD_TEXT = ['', ' ', '\0', '\ud800', '%', '_', '\\', "'", '"', '__proto__', 'null', '-1', '1e999', '🚨', 'ﷺ'.repeat(60), 'x'.repeat(3000)];
const AWKWARD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308];
// prettier-ignore
const INSTANTS = ['0000-01-01T00:00:00+23:59', '1969-12-31T23:59:59Z', '2027-01-01T00:00:00.123456789Z', '2999-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const awkwardScalar = fc.constantFrom<unknown>(...AWKWARD_TEXT, ...AWKWARD_NUMBERS, null, true);
const junk = fc.oneof(awkwardScalar, fc.jsonValue({ maxDepth: 2 }));
const cursor = fc
  .oneof(fc.tuple(awkwardScalar, awkwardScalar), fc.tuple(fc.constantFrom(...AWKWARD_NUMBERS), fc.string()), junk)
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));
const mostly = <T>(usual: fc.Arbitrary<T>, rare: fc.Arbitrary<unknown> = junk) =>
  fc.oneof({ arbitrary: usual, weight: 14 }, { arbitrary: rare, weight: 1 });

/** Values that fit the shape, at its edges. Faults are rare, so that most requests get past validation. */
function fitting(shape: Shape, known: Known, field = ''): fc.Arbitrary<unknown> {
  const inner = (part: unknown, name = field) => mostly(fitting(part as Shape, known, name));
  const { anyOf, type, format, properties = {}, required = [], minimum = 0, maximum = 100 } = shape;
  if (field in known && type !== 'array') return fc.constant(known[field]);
  if (field === 'cursor') return cursor;
  if (field === 'active' || field === 'dryRun') return fc.boolean();
  // The other choice is always null, which the faults supply.
  if (anyOf?.[0]) return fitting(anyOf[0], known, field);
  if (shape.enum) return fc.constantFrom(...shape.enum);
  if (format === 'date-time') return fc.constantFrom(...INSTANTS);
  if (format === 'uuid' || field === 'clientId') return fc.uuid();
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.integer({ min: minimum, max: maximum });
  if (type === 'number') return fc.double({ min: minimum, max: maximum, noNaN: true });
  if (type === 'array') return fc.array(inner(shape.items), { minLength: shape.minItems, maxLength: 3 });
  if (type === 'string') {
    const text = fc.string({ unit: 'binary', minLength: 1, maxLength: shape.maxLength });
    return fc.oneof(text, text, fc.constantFrom('true', ...AWKWARD_TEXT));
  }
  if (shape.additionalProperties) return fc.dictionary(fc.constantFrom('id', 'rawId', 'type', 'response'), junk);
  const fields = Object.entries(properties).map(([name, part]) => [name, inner(part, name)]);
  const requiredKeys = Object.keys(properties).filter((name) => [...required, 'lat', 'lon', 'text'].includes(name));
  return fc.record(Object.fromEntries(fields), { requiredKeys });
}

const valuesOf = (schema: z.ZodType | undefined, known: Known) =>
  schema ? fitting(z.toJSONSchema(schema, { io: 'input' }), known) : fc.constant(undefined);

/** The caller is admin, reporter and walker at once, so that no request stops at a role check. */
async function setting(route: Route) {
  const { admin, reporter, org, params, categories, sendReport } = await createCampus(server);
  const upload = async () => (await admin.call('uploadPhoto', { params, file: photo })).fileRef;
  const fileRef = await upload();
  const records: Record<string, () => Promise<{ id: string }> | { id: string }> = {
    categories: () => categories[0],
    alerts: () => admin.call('sendAlert', { params, body: { ...ALERT, expiresAt: '2999-01-01T00:00:00Z' } }),
    reports: () => sendReport({}, admin),
    places: () => admin.call('createPlace', { params, body: { name: 'Gym', lat: 49.26, lon: -123.25 } }),
    async escorts() {
      const escort = await startWalk(admin, params);
      if (route !== ROUTES.cancelEscort) await admin.call('callForHelp', { params: escort });
      if (route === ROUTES.closeAlarm) await admin.call('acknowledgeAlarm', { params: escort });
      return escort;
    },
  };
  const known: Known = {
    id: ((await records[route.path.split('/')[1] ?? '']?.()) ?? org).id,
    userId: reporter.user.id,
    categoryId: categories[0].id,
    email: reporter.user.email,
    code: '123456',
    joinCode: org.joinCode ?? '',
    consoleId: 'console',
    securityPhone: '911',
    emergencyPhone: '911',
    fileRef,
    fileRefs: fileRef,
  };
  /** Challenges and uploads serve once, so each request gets its own. */
  async function renew(body: Record<string, unknown>) {
    if (body.fileRef === fileRef) body.fileRef = await upload();
    if (Array.isArray(body.fileRefs) && body.fileRefs[0] === fileRef) body.fileRefs = [await upload()];
    if (!('challengeId' in body)) return;
    body.challengeId = (await admin.call(route.open ? 'beginPasskeySignIn' : 'beginPasskeyRegistration')).challengeId;
  }
  return { admin, known, renew };
}

async function expectAnswered(response: Response) {
  const text = await response.text();
  expect(response.status, text).toBeLessThan(500);
  if (!response.ok) expect(errorBodySchema.parse(JSON.parse(text)).error.message).not.toBe('');
}

const asText = (value: unknown) => Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();

function send(route: Route, token: string, params: Record<string, unknown>, init: RequestInit = {}, search = '') {
  const path = route.path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(asText(params[key])));
  const headers = { authorization: `Bearer ${token}`, ...init.headers };
  return fetch(`${server.url}${API_PREFIX}${path}?${search}`, { ...init, method: route.method, headers });
}

const damaged = (bytes: Buffer) =>
  fc
    .tuple(fc.nat(bytes.length), fc.uint8Array({ maxLength: 8 }), fc.boolean())
    .map(([at, noise, cut]) => Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(cut ? Infinity : at)]));
const placeFiles = (valuesOf(ROUTES.createPlace.body, {}) as fc.Arbitrary<Record<string, unknown>>)
  .chain(({ name, lat, lon }) => {
    const feature = { type: 'Feature', properties: { name }, geometry: { type: 'Point', coordinates: [lon, lat] } };
    const row = [name, lat, lon].map((cell) => `"${asText(cell).replaceAll('"', '""')}"`);
    return fc.constantFrom(JSON.stringify(feature), `name,lat,lon\nGym,49.2611,-123.2511\n${row.join()}\n`);
  })
  .chain((text) => fc.oneof(fc.constant(Buffer.from(text)), damaged(Buffer.from(text))));

const routes = Object.entries(ROUTES) as [RouteName, Route][];

test.each(routes.filter(([, route]) => route.params ?? route.query ?? route.body))(
  'no generated request breaks %s',
  async (_name, route) => {
    const { admin, known, renew } = await setting(route);
    const requests = fc.record({
      params: valuesOf(route.params, known),
      query: valuesOf(route.query, known),
      body: mostly(valuesOf(route.body, known)),
      file: route === ROUTES.importPlaces ? placeFiles : damaged(photo),
    });
    const property = fc.asyncProperty(requests, async ({ params, query, body, file }) => {
      const init: RequestInit = {};
      if (route.upload) {
        init.body = new FormData();
        init.body.set('file', new Blob([file]), 'upload');
      } else if (route.method !== 'GET') {
        if (body && typeof body === 'object') await renew(body as Record<string, unknown>);
        Object.assign(init, { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } });
      }
      const search = new URLSearchParams(Object.entries(query ?? {}).map(([key, value]) => [key, asText(value)]));
      await expectAnswered(await send(route, admin.token, { ...(params as object) }, init, search.toString()));
    });
    // Each import starts a thread, which is slow from source. Its reader has generated input of its own.
    const numRuns = route === ROUTES.importPlaces ? Math.ceil(RUNS.numRuns / 5) : RUNS.numRuns;
    await fc.assert(property, { ...RUNS, numRuns, endOnFailure: true });
  },
);

// prettier-ignore
const ENVELOPES: [contentType: string | undefined, body: string | Buffer | undefined][] = [
  [undefined, undefined], ['application/json', ''], ['application/json', 'null'], ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'], ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json', Buffer.from([0x22, 0xff, 0x22])], ['text/plain', '{}'], [';', '{}'], [undefined, Buffer.from('{}')],
  ['multipart/form-data', 'x'], ['multipart/form-data; boundary=b', '--b--'],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short'],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--b--'],
];

test.each(routes.filter(([, { method }]) => method !== 'GET'))('no broken envelope breaks %s', async (_name, route) => {
  const { admin, known } = await setting(route);
  for (const [type, body] of ENVELOPES) {
    const init = { body, headers: { ...(type && { 'content-type': type }) } };
    await expectAnswered(await send(route, admin.token, known, init as RequestInit));
  }
});

test.each([
  '/orgs/%E0%A4%A/places',
  `/reports/${'a'.repeat(500)}`,
  '/orgs?limit=1&limit=2',
  '/orgs?cursor=%ff',
  '/nothing',
])('a broken address gets an error in the usual form: %.30s', async (path) => {
  const { admin } = await createCampus(server);
  const response = await send(
    { ...ROUTES.listOrgs, path: `${path}${path.includes('?') ? '&' : '?'}` },
    admin.token,
    {},
  );
  expect([400, 404]).toContain(response.status);
  await expectAnswered(response);
});

test.each([
  ['lat without lon', { lat: 49.2 }],
  ['lon without lat', { lon: -123.2 }],
  ['only white space', { text: ' \n\t' }],
  ['an unknown photo', { fileRefs: ['0123456789abcdef'] }],
  ['an unknown category', { categoryId: '0123456789abcdef' }],
  ['NUL', { text: 'a\0b' }],
])('a report with %s is a 400 that stores nothing', async (_name, fields) => {
  const { reporter, params, reportBody } = await createCampus(server);
  expect((await reporter.request('createReport', { params, body: reportBody(fields) })).status).toBe(400);
  expect((await reporter.call('listReports', { params })).items).toEqual([]);
});

test('an alert that has already expired is a 400 that stores nothing', async () => {
  const { admin, params } = await createCampus(server);
  const body = { ...ALERT, expiresAt: '2020-01-01T00:00:00Z' };
  expect((await admin.request('sendAlert', { params, body })).status).toBe(400);
  expect((await admin.call('listAlerts', { params })).items).toEqual([]);
});

test.each(routes.filter(([, { query }]) => query instanceof z.ZodObject && 'cursor' in query.shape))(
  'a malformed cursor is a 400 for %s',
  async (name, route) => {
    const { admin, known } = await setting(route);
    expect((await admin.request(name, { params: known, query: { cursor: 'not a cursor' } })).status).toBe(400);
  },
);
