import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import type { Page } from '@campus/domain/schemas/common';
import type { ImportResult, Place } from '@campus/domain/schemas/place';
import type { Db, PlaceRow } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { mapPage, type PageRequest } from '../../repository/paging';
import * as store from '../../repository/places';
import { changeOrg, requireMembership, found } from '../organizations/access';
import { placeView } from './addresses';
import type { Caller, Context, ReadUpload } from '../context';
import { announceOrgChange } from '../organizations/orgs';
import { readPlacesInWorker } from './import/readPlacesInWorker';

type Spot = Pick<Place, 'name' | 'lat' | 'lon'>;

const PREVIEW_SIZE = 20;
const identity = ({ name, lat, lon }: Spot): string => `${lat.toFixed(7)} ${lon.toFixed(7)} ${name}`;
const alreadyThere = (): Refusal =>
  new Refusal('conflict', 'There is already a place with that name at that position.');

/** Rows for those of the spots that the organization does not have yet. */
async function missingRows(db: Db, orgId: string, spots: (Spot & { outline?: string | null })[]): Promise<PlaceRow[]> {
  const present = await store.placePoints(db, orgId);
  const known = new Set(present.map(identity));
  // An outline's point is worked out at import, so it may differ from the one stored for the same outline.
  const outlined = spots.some(({ outline }) => outline) ? await store.allPlaces(db, orgId) : [];
  const knownShapes = new Set(outlined.map(({ name, outline }) => `${outline} ${name}`));
  const first = present.reduce((last, { position }) => Math.max(last, position), 0) + 1;
  const rows: PlaceRow[] = [];
  for (const { outline, ...spot } of spots) {
    if (known.has(identity(spot)) || (outline && knownShapes.has(`${outline} ${spot.name}`))) continue;
    known.add(identity(spot));
    rows.push({
      ...spot,
      id: newId(),
      orgId,
      outline: outline ?? null,
      position: first + rows.length,
    });
  }
  if (present.length + rows.length > LIMITS.placesPerOrg) {
    throw new Refusal(
      'too_large',
      `An organization can have at most ${LIMITS.placesPerOrg.toLocaleString('en')} places.`,
    );
  }
  return rows;
}

async function changePlaces<T>(
  context: Context,
  caller: Caller,
  orgId: string,
  change: (tx: Db) => Promise<T>,
): Promise<T> {
  const result = await changeOrg(context, caller, orgId, 'admin', async (tx) => {
    await store.raisePlacesVersion(tx, orgId);
    return change(tx);
  });
  announceOrgChange(context, orgId);
  return result;
}

export async function listPlaces(
  { db }: Context,
  caller: Caller,
  orgId: string,
  page: PageRequest,
): Promise<Page<Place>> {
  await requireMembership(db, caller, orgId);
  return mapPage(await store.pagePlaces(db, orgId, page), placeView);
}

export function createPlace(context: Context, caller: Caller, orgId: string, spot: Spot): Promise<Place> {
  return changePlaces(context, caller, orgId, async (tx) => {
    const [row] = await missingRows(tx, orgId, [spot]);
    if (!row) throw alreadyThere();
    await store.insertPlaces(tx, [row]);
    return placeView(row);
  });
}

export async function importPlaces(
  context: Context,
  caller: Caller,
  orgId: string,
  readUpload: ReadUpload,
  dryRun = false,
): Promise<ImportResult> {
  await requireMembership(context.db, caller, orgId, 'admin');
  await context.throttle.spend('imports', caller.id);
  const { places, notes } = await readPlacesInWorker(await readUpload(LIMITS.importBytes));
  let rows = await missingRows(context.db, orgId, places);
  if (!dryRun && rows.length > 0) {
    await changePlaces(context, caller, orgId, async (tx) => {
      // Again under the lock: another import may have finished since.
      rows = await missingRows(tx, orgId, places);
      await store.insertPlaces(tx, rows);
    });
  }
  const preview = rows.slice(0, PREVIEW_SIZE).map(({ name, lat, lon }) => ({ name, lat, lon }));
  return { dryRun, added: rows.length, unchanged: places.length - rows.length, preview, notes };
}

export async function updatePlace(context: Context, caller: Caller, id: string, change: Partial<Spot>): Promise<Place> {
  const { orgId } = found(await store.findPlace(context.db, id));
  return changePlaces(context, caller, orgId, async (tx) => {
    const place = { ...found(await store.findPlace(tx, id)), ...change };
    const others = await store.placePoints(tx, orgId);
    if (others.some((other) => other.id !== id && identity(other) === identity(place))) throw alreadyThere();
    await store.savePlace(tx, place);
    return placeView(place);
  });
}

export async function deletePlace(context: Context, caller: Caller, id: string): Promise<void> {
  const { orgId } = found(await store.findPlace(context.db, id));
  await changePlaces(context, caller, orgId, (tx) => store.removePlace(tx, id));
}
