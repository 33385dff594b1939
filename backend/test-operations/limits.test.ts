import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@campus/domain/rules/limits';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { RATE_LIMITS } from '../src/config/rateLimits';
import { createCampus, uniqueEmail } from '../test/support/campus';
import { until } from '../test/support/client';
import { inParallel } from './support/load';
import { cleanUp, memoryOf } from './support/processes';
import { startProgram } from './support/program';
import { alertBody, POSITION, startEscort } from './support/scenes';

const HEAP_CAP_MB = 160;
const RESIDENT_CAP_MB = 512;

let program, campus, params;

beforeAll(async () => {
  program = await startProgram({ env: { NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` } });
  campus = await createCampus(program);
  params = campus.params;
});
afterEach(async () => {
  expect((await fetch(`${program.url}/health`)).status).toBe(204);
  if (process.platform === 'linux') expect(memoryOf(program, 'VmHWM') / 2 ** 20).toBeLessThan(RESIDENT_CAP_MB);
});
afterAll(cleanUp);

const refusal = (status, words) => ({ status, body: { error: { message: expect.stringContaining(words) } } });

/** Sends `start` and never finishes the body, so an answer shows that the server did not wait for the rest. */
async function answerToUnfinished(path, headers, start) {
  const sending = request(`${program.url}/api/v1/orgs/${campus.org.id}/${path}`, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${campus.admin.token}`, connection: 'keep-alive', ...headers },
  });
  sending.on('error', () => undefined).write(start);
  const [response] = await once(sending, 'response');
  const [text] = await once(response, 'data');
  sending.destroy();
  return { status: response.statusCode, body: JSON.parse(text) };
}

const FORM = { 'content-type': 'multipart/form-data; boundary=edge' };
const FILE_PART = '--edge\r\nContent-Disposition: form-data; name="file"; filename="big"\r\n\r\n';

test.each([
  ['reports', LIMITS.jsonBytes, { 'content-type': 'application/json' }, '{"text":"'],
  ['photos', LIMITS.photoBytes, FORM, FILE_PART],
  ['places/import', LIMITS.importBytes, FORM, FILE_PART],
])('too many bytes to %s are refused before they end, announced or not', async (path, limit, type, start) => {
  const announced = { ...type, 'content-length': 2 ** 31 };
  expect(await answerToUnfinished(path, announced, start)).toMatchObject(refusal(413, 'limit'));
  expect(await answerToUnfinished(path, type, start + 'x'.repeat(limit + 1024))).toMatchObject(refusal(413, 'limit'));
});

test('deep nesting is refused', async () => {
  const response = await fetch(`${program.url}/api/v1/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '['.repeat(60_000) + ']'.repeat(60_000),
  });
  expect({ status: response.status, body: await response.json() }).toMatchObject(refusal(400, 'nested'));
});

test('a small file with too many pixels is refused, and one at the limit is taken', async () => {
  const side = Math.sqrt(LIMITS.photoPixels);
  const upload = async (height) => {
    const picture = sharp({ create: { width: side, height, channels: 3, background: 'grey' } });
    return campus.reporter.request('uploadPhoto', { params, file: await picture.png().toBuffer() });
  };
  expect(await upload(side + 1)).toMatchObject(refusal(413, 'megapixels'));
  expect((await upload(side)).body.width).toBe(LIMITS.photoLongEdgePx);
});

test('lists that are too long are refused', async () => {
  const { reporter } = campus;
  const query = { limit: LIMITS.pageSize + 1 };
  expect(await reporter.request('listReports', { params, query })).toMatchObject(refusal(400, 'limit'));
  const body = campus.reportBody({ fileRefs: Array(20_000).fill('a') });
  expect(await reporter.request('createReport', { params, body })).toMatchObject(refusal(400, 'photos'));
  const points = Array(LIMITS.pointsPerRequest + 1).fill({ ...POSITION, accuracyM: 5, at: new Date().toISOString() });
  const walk = { id: (await startEscort(campus)).id };
  expect(await reporter.request('addEscortPoints', { params: walk, body: { points } })).toMatchObject(
    refusal(400, 'points'),
  );
});

const feature = JSON.stringify({
  type: 'Feature',
  properties: { name: 'Hall' },
  geometry: { type: 'Point', coordinates: [POSITION.lon, POSITION.lat] },
});
const filled = (start, piece, end = '') =>
  start + piece.repeat((LIMITS.importBytes - start.length - end.length) / piece.length) + end;

test.each([
  ['rows', () => filled('name,lat,lon\n', 'Hall,49.261,-123.253\n')],
  ['empty rows', () => filled('name,lat,lon\n', '\n')],
  ['columns', () => filled('name,lat,lon', ',')],
  ['features', () => filled('{"type":"FeatureCollection","features":[', `${feature},`, `${feature}]}`)],
  ['empty objects', () => filled('{"type":"FeatureCollection","features":[', '{},', '{}]}')],
  ['brackets', () => filled('{"features":', '[')],
])('an import of the largest size that is all %s is refused', async (_what, makeFile) => {
  const { status } = await campus.admin.request('importPlaces', { params, file: makeFile() });
  expect([400, 413]).toContain(status);
});

test('an import within the limits is read under the same cap', async () => {
  const rows = Array.from({ length: LIMITS.placesPerOrg }, (_, row) => `Hall ${row},49.261,-123.253`);
  const input = { params, query: { dryRun: true }, file: ['name,lat,lon', ...rows].join('\n') };
  expect((await campus.admin.call('importPlaces', input)).added).toBe(LIMITS.placesPerOrg);
});

test('a socket that sends too much is dropped', async () => {
  const { socket } = await campus.reporter.connect();
  let reason;
  socket.once('disconnect', (why) => (reason = why)).emit('anything', 'x'.repeat(LIMITS.socketPayloadBytes));
  expect(await until(() => reason)).toMatch(/^transport/);
});

/** Goes one past a limit at once, and expects that only that one is refused. */
async function exhaust(name, attempt) {
  const { points } = RATE_LIMITS[name];
  const refused = [];
  await inParallel(points + 1, 4, async (index) => {
    const answer = await attempt(index);
    if (answer.status === 429) refused.push(Number(answer.headers.get('retry-after')) > 0);
  });
  expect({ name, refused }).toEqual({ name, refused: [true] });
}

test('guessing at a sign-in code is stopped, also across fresh codes', async () => {
  const email = uniqueEmail();
  const statuses = [];
  for (let guess = 0; guess <= RATE_LIMITS.codeGuessesPerAddress.points; guess++) {
    if (guess % 4 === 0) await program.signedOut.call('requestCode', { body: { email } });
    const code = (await program.codeFor(email)) === '000000' ? '000001' : '000000';
    statuses.push((await program.signedOut.request('verifyCode', { body: { email, code } })).status);
  }
  expect(statuses).toEqual([...Array(RATE_LIMITS.codeGuessesPerAddress.points).fill(400), 429]);
});

test('each rate is refused past its limit, for that person alone, and Help still gets through', async () => {
  const walker = await campus.addMember('admin');
  const guesser = await program.signIn(uniqueEmail());
  const desk = await campus.dispatcher.connect();
  const ask = (route, input) => walker.request(route, { params, ...input });
  let walk, thread;

  await exhaust('codesPerAddress', () => ask('requestCode', { body: { email: 'flooded@example.edu' } }));
  await exhaust('joinGuesses', () => guesser.request('joinOrg', { body: { joinCode: 'ZZZZZZZZ' } }));
  await exhaust('organizations', () => ask('createOrg', { body: { name: 'Another campus' } }));
  await exhaust('passkeys', () => ask('beginPasskeyRegistration'));
  await exhaust('uploads', () => ask('uploadPhoto', { file: 'not a photo' }));
  await exhaust('imports', () => ask('importPlaces', { file: 'not places' }));
  await exhaust('alerts', () => ask('sendAlert', { body: alertBody() }));
  await exhaust('reports', async () => {
    const answer = await ask('createReport', { body: campus.reportBody() });
    thread ??= { id: answer.body.id };
    return answer;
  });
  await exhaust('messages', () => ask('postMessage', { params: thread, body: { text: 'Hello' } }));
  await exhaust('escorts', async () => {
    const answer = await ask('startEscort', { body: { destLat: 49, destLon: -123, expectedMinutes: 5 } });
    if (answer.status === 200) walk = { id: answer.body.id };
    return answer;
  });
  const points = [{ ...POSITION, accuracyM: 5, at: new Date().toISOString() }];
  await exhaust('pointBatches', () => ask('addEscortPoints', { params: walk, body: { points } }));

  await inParallel(700, 4, async () =>
    expect((await walker.call('callForHelp', { params: walk })).status).toBe('alarm'),
  );
  expect((await desk.waitFor('escort:alarm')).escortId).toBe(walk.id);
  expect((await campus.sendReport()).status).toBe('submitted');
}, 120_000);
