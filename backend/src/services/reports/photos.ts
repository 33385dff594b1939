import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import { DAY } from '@campus/domain/rules/time';
import type { Upload } from '@campus/domain/schemas/report';
import type { Db, PhotoRow } from '../../database/tables';
import type { PhotoSize } from '../../gateways/photoFiles';
import { newId } from '../../gateways/secrets';
import { claimPhoto, deletePhoto, discardDuePhotos, findPhoto, insertPhoto } from '../../repository/photos';
import { requireMembership, found } from '../organizations/access';
import type { Caller, Context, ReadUpload } from '../context';
import { preparePhoto } from './photoIntake';
import { openReport } from './reportAccess';

export async function uploadPhoto(
  { db, clock, throttle, photoFiles }: Context,
  caller: Caller,
  orgId: string,
  readUpload: ReadUpload,
): Promise<Upload> {
  await requireMembership(db, caller, orgId);
  await throttle.spend('uploads', caller.id);
  const { width, height, ...images } = await preparePhoto(await readUpload(LIMITS.photoBytes));
  const id = newId();
  // The row comes first, so that the clean-up finds whatever a crash leaves behind.
  await insertPhoto(db, {
    id,
    orgId,
    uploaderId: caller.id,
    reportId: null,
    messageId: null,
    width,
    height,
    position: 0,
    discardAt: clock.now() + DAY,
  });
  await photoFiles.save(id, images);
  return { fileRef: id, width, height };
}

export async function getPhoto(
  { db, photoFiles }: Context,
  caller: Caller,
  id: string,
  size: PhotoSize = 'full',
): Promise<Buffer> {
  const photo = found(await findPhoto(db, id));
  if (photo.reportId) await openReport(db, caller, photo.reportId);
  else if (photo.uploaderId !== caller.id) throw new Refusal('not_found');
  return photoFiles.read(id, size);
}

export async function takeUpload(tx: Db, claim: Parameters<typeof claimPhoto>[1]): Promise<PhotoRow> {
  const photo = await claimPhoto(tx, claim);
  if (!photo) throw new Refusal('unknown_file');
  return photo;
}

/** A row outlives its files, so a failed removal is tried again, and holds up no other. */
export async function sweepPhotos({ db, clock, photoFiles, log }: Context): Promise<void> {
  const noteFailure = (err: unknown): [] => {
    log.error({ err }, 'photos not removed');
    return [];
  };
  for (const { id } of await discardDuePhotos(db, clock.now()).catch(noteFailure)) {
    await photoFiles
      .remove(id)
      .then(() => deletePhoto(db, id))
      .catch(noteFailure);
  }
}
