import type { Page } from '@campus/domain/schemas/common';
import type { Db, PlaceRow } from '../database/tables';
import { fetchPage, POSITION_THEN_ID, type Order, type PageRequest } from './paging';

const AS_ADDED: Order = { by: ['places.position', 'places.id'], cursor: POSITION_THEN_ID };
const ROWS_PER_INSERT = 500;

const placesOf = (db: Db, orgId: string) => db.selectFrom('places').where('orgId', '=', orgId);

export function allPlaces(db: Db, orgId: string): Promise<PlaceRow[]> {
  return placesOf(db, orgId).selectAll().execute();
}

export function placePoints(db: Db, orgId: string): Promise<Omit<PlaceRow, 'outline' | 'orgId'>[]> {
  return placesOf(db, orgId).select(['id', 'name', 'lat', 'lon', 'position']).execute();
}

export function pagePlaces(db: Db, orgId: string, page: PageRequest): Promise<Page<PlaceRow>> {
  return fetchPage(placesOf(db, orgId).selectAll(), AS_ADDED, page);
}

export function findPlace(db: Db, id: string): Promise<PlaceRow | undefined> {
  return db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function insertPlaces(db: Db, places: PlaceRow[]): Promise<void> {
  for (let start = 0; start < places.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('places')
      .values(places.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
}

export async function savePlace(db: Db, { id, ...fields }: PlaceRow): Promise<void> {
  await db.updateTable('places').set(fields).where('id', '=', id).execute();
}

export async function removePlace(db: Db, id: string): Promise<void> {
  await db.deleteFrom('places').where('id', '=', id).execute();
}

export async function raisePlacesVersion(db: Db, orgId: string): Promise<void> {
  await db
    .updateTable('orgs')
    .set((row) => ({ placesVersion: row('placesVersion', '+', 1) }))
    .where('id', '=', orgId)
    .execute();
}
