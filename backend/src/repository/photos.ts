import type { Db, PhotoRow } from '../database/tables';

export async function insertPhoto(db: Db, photo: PhotoRow): Promise<void> {
  await db.insertInto('photos').values(photo).execute();
}

export function findPhoto(db: Db, id: string): Promise<PhotoRow | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Those of the reports themselves and those of their messages. */
export async function photosOfReports(db: Db, reportIds: string[]): Promise<PhotoRow[]> {
  if (reportIds.length === 0) return [];
  return db.selectFrom('photos').selectAll().where('reportId', 'in', reportIds).orderBy('position').execute();
}

/** Succeeds once per upload, and only for its uploader. */
export function claimPhoto(
  db: Db,
  { id, orgId, uploaderId, ...target }: Omit<PhotoRow, 'width' | 'height' | 'discardAt'>,
): Promise<PhotoRow | undefined> {
  return db
    .updateTable('photos')
    .set({ ...target, discardAt: null })
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .where('uploaderId', '=', uploaderId)
    .where('reportId', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

/** With no uploader, nobody can see or attach it any more. */
const DISCARDED = { reportId: null, messageId: null, uploaderId: null, discardAt: 0 };

export async function discardPhotosOfReport(db: Db, reportId: string): Promise<void> {
  await db.updateTable('photos').set(DISCARDED).where('reportId', '=', reportId).execute();
}

export async function discardLooseUploads(db: Db, uploaderId: string): Promise<void> {
  await db
    .updateTable('photos')
    .set(DISCARDED)
    .where('uploaderId', '=', uploaderId)
    .where('reportId', 'is', null)
    .execute();
}

export function discardDuePhotos(db: Db, now: number): Promise<{ id: string }[]> {
  return db.updateTable('photos').set(DISCARDED).where('discardAt', '<=', now).returning('id').execute();
}

export async function deletePhoto(db: Db, id: string): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', id).execute();
}
