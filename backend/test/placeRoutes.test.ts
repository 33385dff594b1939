import { expect, test } from 'vitest';
import { createCampus } from './support/campus';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const CSV = 'Building;Latitude;Longitude\nLibrary;49,2666;-123,2551\nGym;49,2611;-123,2511\n';

async function importer() {
  const campus = await createCampus(server);
  const { admin, params } = campus;
  return {
    ...campus,
    send: (file: string, query = {}) => admin.request('importPlaces', { params, file, query }),
    stored: async () => ({
      names: (await admin.call('listPlaces', { params })).items.map(({ name }) => name),
      version: (await admin.call('listOrgs')).items[0]?.placesVersion,
    }),
  };
}

test('a dry run previews, an import applies, and a second one adds nothing', async () => {
  const { send, stored } = await importer();
  const preview = [
    { name: 'Library', lat: 49.2666, lon: -123.2551 },
    { name: 'Gym', lat: 49.2611, lon: -123.2511 },
  ];
  expect((await send(CSV, { dryRun: true })).body).toMatchObject({ dryRun: true, added: 2, preview });
  expect(await stored()).toEqual({ names: [], version: 0 });
  expect((await send(CSV)).body).toMatchObject({ dryRun: false, added: 2, unchanged: 0, preview });
  expect((await send(CSV)).body).toMatchObject({ added: 0, unchanged: 2 });
  expect(await stored()).toEqual({ names: ['Library', 'Gym'], version: 1 });
});

test('an outline that is stored with another point inside it is not imported again', async () => {
  const { send, stored, admin, params } = await importer();
  const ring = [
    [0, 0],
    [9, 0],
    [9, 1],
    [1, 1],
    [1, 9],
    [0, 9],
    [0, 0],
  ].map(([x, y]) => [-123 + x / 1e4, 49 + y / 1e4]);
  const file = JSON.stringify({
    type: 'Feature',
    properties: { name: 'Hall' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  });
  await send(file);
  const [{ id }] = (await admin.call('listPlaces', { params })).items;
  await admin.call('updatePlace', { params: { id }, body: { lat: 49.0005, lon: -122.99995 } });
  expect((await send(file)).body).toMatchObject({ added: 0, unchanged: 1 });
  expect((await stored()).names).toEqual(['Hall']);
});

test('imports at once add each place once, and a namesake elsewhere is another place', async () => {
  const { send, stored } = await importer();
  const answers = await Promise.all([send(CSV), send(CSV), send(CSV)]);
  expect(answers.map(({ body }) => body.added).sort()).toEqual([0, 0, 2]);
  await send('name,lat,lon\nGym,49.2701,-123.2401\n');
  expect((await stored()).names).toEqual(['Library', 'Gym', 'Gym']);
});

test.each([
  ['projected coordinates', 'name,lat,lon\nHall,49.2701,-123.2401\nShed,5457000.123,481000.456\n', /row 3.*degrees/i],
  ['coarse coordinates', 'name,lat,lon\nHall,49.2,-123.2\n', /coarse/],
  ['no contents', '', /empty/],
])('a file with %s is refused with the cause, and nothing changes', async (_name, file, cause) => {
  const { send, stored } = await importer();
  await send(CSV);
  const before = await stored();
  const { status, body } = await send(file);
  expect([status, body.error?.message]).toEqual([400, expect.stringMatching(cause)]);
  expect(await stored()).toEqual(before);
});

test('a report is at the outline that holds it, else the nearest place within 75 m, as places stand now', async () => {
  const { admin, params, send, sendReport } = await importer();
  const addressAt = async (lat: number, lon: number) => (await sendReport({ lat, lon })).address;
  expect(await addressAt(49.2601, -123.2599)).toBeNull();
  // prettier-ignore
  const ring = [[-123.26, 49.26], [-123.256, 49.26], [-123.256, 49.2641], [-123.26, 49.2641], [-123.26, 49.26]];
  const field = { type: 'Feature', properties: { name: 'Field' }, geometry: { type: 'Polygon', coordinates: [ring] } };
  await send(JSON.stringify({ type: 'FeatureCollection', features: [field] }));
  const { id } = await admin.call('createPlace', { params, body: { name: 'Gate', lat: 49.2599, lon: -123.2599 } });
  expect(await addressAt(49.2601, -123.2599)).toBe('Field');
  expect(await addressAt(49.2593, -123.2599)).toBe('Gate');
  expect(await addressAt(49.2591, -123.2599)).toBeNull();
  await admin.call('deletePlace', { params: { id } });
  expect(await addressAt(49.2593, -123.2599)).toBeNull();
});
