import { placeAt } from '@campus/domain/rules/geo';
import { LIMITS } from '@campus/domain/rules/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPlaces } from '../src/services/places/import/readPlaces';

const read = (file) => readPlaces(Buffer.isBuffer(file) ? file : Buffer.from(file));
const expectRefusal = (file, message, code = 'bad_import') =>
  expect(() => read(file)).toThrow(expect.objectContaining({ code, message: expect.stringMatching(message) }));

const CAFE = { name: 'Café Nord', lat: 49.2666, lon: -123.2551, outline: null };
const ROW = 'Café Nord,49.2666,-123.2551';

describe('a CSV file of places', () => {
  it.each([
    ['as it is', `name,lat,lon\n${ROW}`],
    ['with other headings', `Building Name,LATITUDE,Long\n${ROW}`],
    ['with units in the headings', `Place,Latitude (deg),Longitude (deg)\n${ROW}`],
    ['with GIS headings', 'OBJECTID,POINT_X,POINT_Y,Title\n1,-123.2551,49.2666,Café Nord'],
    ['with a heading that only looks like a longitude', `Long name,GPS lat,GPS long\n${ROW}`],
    ['with semicolons and decimal commas', 'name;lat;lon\nCafé Nord;49,2666;-123,2551'],
    ['with quoted decimal commas', 'name,lat,lon\nCafé Nord,"49,2666","-123,2551"'],
    ['with tabs', 'name\tlat\tlon\nCafé Nord\t49.2666\t-123.2551'],
    ['with a byte-order mark and Windows line ends', `\ufeffname,lat,lon\r\n${ROW}\r\n`],
    ['under a title', `Buildings, with coordinates\n\nname,lat,lon\n${ROW}`],
    ['with empty rows and a repeated header', `\nname,lat,lon\n,,\nname,lat,lon\n${ROW}\n\n`],
    ['with stray spaces', ' name , lat , lon \n  Café   Nord , 49.2666 , \u2212123.2551 '],
    ['with compass letters', 'name,lat,lon\nCafé Nord,49.2666° N,W 123.2551'],
    ['with a WKT point', 'WKT,name\n"POINT (-123.2551 49.2666)",Café Nord'],
    ['with both in one cell', 'name,coordinates\nCafé Nord,"49.2666, -123.2551"'],
    ['with `name` after another candidate', `building,name,lat,lon\nB7,${ROW}`],
  ])('is read %s', (_, file) => expect(read(file)).toEqual({ places: [CAFE], notes: [] }));

  it('reads degrees, minutes and seconds', () => {
    const [place] = read(`name;lat;lon\nHall;33° 52' 4.8" S;151°12'36"E`).places;
    expect([place.lat, place.lon]).toEqual([expect.closeTo(-33.868, 6), expect.closeTo(151.21, 6)]);
  });

  it('prefers a name to a code, and says which column it took', () => {
    expect(read(`building_id,building_name,lat,lon\nB7,${ROW}`)).toEqual({
      places: [CAFE],
      notes: ['Names were taken from "building_name".'],
    });
  });

  it('swaps columns that hold each other’s values, and says so', () => {
    expect(read('name,lat,lon\nCafé Nord,-123.2551,49.2666')).toEqual({
      places: [CAFE],
      notes: [expect.stringContaining('swapped')],
    });
  });

  it('leaves out rows that name no place, and says which', () => {
    expect(read(`name,lat,lon\n,49.1234,-123.1234\n${ROW}\nTotal,49.2666,-123.2551\nSource: Estates`)).toEqual({
      places: [CAFE],
      notes: [expect.stringContaining('Row 2, Row 4, Row 5.')],
    });
  });

  it('takes a round coordinate when others in the file are fine', () => {
    expect(read(`name,lat,lon\nGate,49.25,-123.2\n${ROW}`).places).toHaveLength(2);
  });

  it.each([
    ['projected coordinates', 'name,x,y\nHall,481234.567,5457123.891', /Row 2 \("Hall"\).*projected/],
    ['a slip that could pass for a swap', 'name,lat,lon\nA,52.5163,13.3777\nB,152.5163,13.3777', /Row 3.*latitude 152/],
    ['a longitude out of range', 'name,lat,lon\nHall,49.2666,236.7449', /Row 2.*longitude 236/],
    ['coarse coordinates', 'name,lat,lon\nA,49.26,-123.25\nB,49.3,-123', /Row 2.*too coarse/],
    [
      'a word for a number, counting rows as a spreadsheet does',
      'Title\n\nname,lat,lon\n\nA,n/a,1.234',
      /Row 5.*"n\/a"/,
    ],
    ['a missing position', `name,lat,lon\n${ROW}\nHall,,`, /Row 3.*no latitude/],
    ['a position of 0, 0', `name,lat,lon\n${ROW}\nHall,0,0`, /Row 3.*0, 0/],
    ['a sign against a compass letter', 'name,lat,lon\nHall,-49.2666 N,1.234', /Row 2.*not a number of degrees/],
    ['unquoted decimal commas', 'name,lat,lon\nHall,49,2666,-123,2551', /Row 2.*more cells/],
    ['an open quote', `name,lat,lon\n"Hall,49.2666,-123.2551\n${ROW}`, /Row 2.*quotation mark/],
    ['a name that is too long', `name,lat,lon\n${'x'.repeat(201)},49.2666,-123.2551`, /Row 2.*at most 200/],
    ['no name column', `code,lat,lon\n${ROW}`, /Row 1.*names/],
    ['no headings', ROW, /No row of headings/],
    ['headings alone', 'name,lat,lon\n', /no named places/],
    ['nothing', '', /empty/],
    ['another encoding', Buffer.from(`name,lat,lon\n${ROW}`, 'latin1'), /not UTF-8/],
  ])('is refused for %s', (_, file, message) => expectRefusal(file, message));

  it('is refused past the stated limits', () => {
    const rows = (count) => `name,lat,lon\n${`${ROW}\n`.repeat(count)}`;
    expect(read(rows(LIMITS.placesPerOrg)).places).toHaveLength(LIMITS.placesPerOrg);
    expectRefusal(rows(LIMITS.placesPerOrg + 1), /20,000 places/, 'too_large');
    expectRefusal(rows(1) + '\n'.repeat(1_100_000), /rows, empty ones included/, 'too_large');
    expectRefusal(`[${'{},'.repeat(LIMITS.placesPerOrg)}{}]`, /20,000 places/, 'too_large');
    expectRefusal(Buffer.alloc(LIMITS.importBytes + 1), /20 MB/, 'too_large');
  });
});

describe('a GeoJSON file of places', () => {
  const feature = (type, coordinates, properties: object = { NAME: 'Hall' }) => ({
    type: 'Feature',
    properties,
    geometry: { type, coordinates },
  });
  const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
  /** Corners in steps of about ten metres. */
  const ring = (...corners) => corners.map(([x, y]) => [-123.25 + x / 10_000, 49.26 + y / 10_000]);
  const square = (from, to) => ring([from, from], [to, from], [to, to], [from, to], [from, from]);
  const isInsideItsOutline = (place) => placeAt(place, [{ outline: place.outline, lat: 0, lon: 0 }]) !== undefined;
  const cafe = feature('Point', [-123.2551, 49.2666, 80], { title: 'Café Nord' });

  it.each([
    ['a collection', collection(cafe)],
    ['one feature', JSON.stringify(cafe)],
    ['a list after a byte-order mark', `\ufeff${JSON.stringify([cafe])}`],
    ['quoted numbers', collection(feature('Point', ['-123.2551', '49.2666'], { name: 'Café Nord' }))],
  ])('is read as %s', (_, file) => expect(read(file)).toEqual({ places: [CAFE], notes: [] }));

  it.each([
    ['an L', 'Polygon', [ring([0, 0], [9, 0], [9, 1], [1, 1], [1, 9], [0, 9], [0, 0])]],
    ['a courtyard', 'Polygon', [square(0, 9), square(1, 8)]],
    ['two wings', 'MultiPolygon', [[square(0, 1)], [square(7, 9)]]],
    ['a ring left open', 'Polygon', [ring([0, 0], [5, 0], [5, 5])]],
  ])('puts the position of %s inside it', (_, type, coordinates) => {
    expect(isInsideItsOutline(read(collection(feature(type, coordinates))).places[0])).toBe(true);
  });

  it('puts the position of any star-shaped outline inside it', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 4, maxLength: 40 }), (radii) => {
        const turn = (2 * Math.PI) / radii.length;
        const star = ring(...radii.map((r, index) => [r * Math.cos(index * turn), r * Math.sin(index * turn)]));
        expect(isInsideItsOutline(read(collection(feature('Polygon', [star]))).places[0])).toBe(true);
      }),
      { seed: 4 },
    );
  });

  it('keeps the outline of a geometry collection', () => {
    const geometries = [cafe.geometry, { type: 'Polygon', coordinates: [square(0, 3)] }];
    const [place] = read(collection({ ...cafe, geometry: { type: 'GeometryCollection', geometries } })).places;
    expect(place.outline[0][0]).toHaveLength(5);
  });

  it('swaps an outline written latitude first', () => {
    const turned = read(collection(feature('Polygon', [square(0, 3).map(([lon, lat]) => [lat, lon])])));
    expect(turned.places).toEqual(read(collection(feature('Polygon', [square(0, 3)]))).places);
    expect(turned.notes).toEqual([expect.stringContaining('swapped')]);
  });

  it('takes names in either case, and notes features without one', () => {
    const at = (properties) => feature('Point', [1.234, 5.678], properties);
    const { places, notes } = read(collection(at({ NAME: 'A' }), at(null), at({ name: 7 })));
    expect(places.map(({ name }) => name)).toEqual(['A', '7']);
    expect(notes).toEqual([expect.stringContaining('Feature 2')]);
  });

  it.each([
    ['projected coordinates', collection(feature('Point', [481234.5, 5457123.8])), /Feature 1 \("Hall"\).*projected/],
    ['coarse coordinates', collection(feature('Point', [-123.25, 49.26])), /Feature 1.*too coarse/],
    ['a missing geometry', collection(cafe, { ...cafe, geometry: null }), /Feature 2.*no point or outline/],
    ['a broken position', collection(feature('Point', [null, 49.2666])), /Feature 1.*pair of numbers/],
    ['an outline of two corners', collection(feature('Polygon', [ring([0, 0], [1, 1])])), /Feature 1.*three corners/],
    ['no name property', collection(feature('Point', [1.234, 5.678], { id: 1 })), /holds the names/],
    ['being cut short', collection(cafe).slice(0, -9), /not valid JSON/],
    ['being other JSON', '{"places":[]}', /not GeoJSON/],
  ])('is refused for %s', (_, file, message) => expectRefusal(file, message));
});
