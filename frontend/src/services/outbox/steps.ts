import { allPages } from '@campus/domain/contract/pages';
import { isBlank } from '@campus/domain/rules/text';
import { MINUTE } from '@campus/domain/rules/time';
import type { ReportDetail } from '@campus/domain/schemas/report';
import type { Api } from '../api/client';
import { isRefusal, Refused } from '../api/failures';
import { againOnNewNetwork } from '../api/newNetwork';
import { NOT_A_PHOTO, UndecodedPhoto, UnusablePhoto, type PhotoFiles } from '../media/types';
import {
  backedOff,
  expectedPhotos,
  UNTRIED,
  withConfirmedPhotos,
  withDelivery,
  withPhoto,
  type QueuedPhoto,
  type QueuedReport,
  type Step,
} from './item';

/** What a step needs from outside. */
export interface StepContext {
  userId: string;
  api: Api;
  photos: Pick<PhotoFiles, 'prepare' | 'remove'>;
  now: () => number;
  signal?: AbortSignal;
}

export interface Outcome {
  /** Applied to the item as it stands by then, since the user may have changed it meanwhile. Null removes it. */
  change: (item: QueuedReport) => QueuedReport | null;
  report?: ReportDetail;
}

const ageOf = (time: number, { now }: StepContext): number => Math.max(0, Math.round(now() - time));

async function create(sent: QueuedReport, context: StepContext): Promise<Outcome> {
  const { clientId, categoryId, destination, text, anonymous, urgent, location, locationNote, locationOff } = sent;
  const report = await context.api('createReport', {
    asUser: context.userId,
    signal: context.signal,
    params: { id: sent.orgId },
    body: {
      ...{ clientId, categoryId, destination, text, anonymous, urgent, locationNote, locationOff },
      ...(location && {
        lat: location.lat,
        lon: location.lon,
        accuracyM: location.accuracyM,
        locationSource: location.source,
        locatedAgoMs: ageOf(location.at, context),
      }),
      fileRefs: isBlank(text) ? sent.photos.flatMap(({ fileRef }) => fileRef ?? []) : [],
      expectedPhotos: expectedPhotos(sent),
      writtenAgoMs: ageOf(sent.writtenAt, context),
    },
  });
  if (report.clientId !== clientId) throw new Error('The reply is about another report.');
  return { report, change: (item) => withDelivery(item, report, location) };
}

/** Tells the server, if a discarded report got through unconfirmed, to expect no more photos. */
async function cancelPhotos(
  { orgId, clientId }: QueuedReport,
  { api, userId: asUser, signal }: StepContext,
): Promise<Outcome> {
  const own = await allPages((page) =>
    api('listReports', { asUser, signal, params: { id: orgId }, query: { ...page, scope: 'mine' } }),
  );
  const id = own.find((report) => report.clientId === clientId)?.id;
  const report = id
    ? await api('amendReport', { asUser, signal, params: { id }, body: { expectedPhotos: 0 } })
    : undefined;
  return { report, change: () => null };
}

async function amend(sent: QueuedReport, reportId: string, context: StepContext): Promise<Outcome> {
  const { location } = sent;
  const delivered = { reportId, expectedPhotos: expectedPhotos(sent), locationAt: location?.at ?? null };
  const fix =
    location && location.at !== sent.delivered?.locationAt
      ? {
          lat: location.lat,
          lon: location.lon,
          accuracyM: location.accuracyM,
          locatedAgoMs: ageOf(location.at, context),
        }
      : undefined;
  const report = await context.api('amendReport', {
    asUser: context.userId,
    signal: context.signal,
    params: { id: reportId },
    body: { fix, expectedPhotos: delivered.expectedPhotos },
  });
  return { report, change: (item) => ({ ...item, ...UNTRIED, delivered }) };
}

async function attempt(
  item: QueuedReport,
  step: Step,
  context: StepContext,
  onProgress: (fraction: number) => void,
): Promise<Outcome> {
  const { api, userId: asUser, signal } = context;
  if (step.kind === 'upload') {
    const { part } = await context.photos.prepare(step.photo.name);
    const { fileRef } = await api('uploadPhoto', {
      asUser,
      signal,
      params: { id: item.orgId },
      file: part,
      onProgress,
    });
    return { change: (current) => withPhoto(current, step.photo.name, { fileRef }) };
  }
  if (step.kind === 'cancelPhotos') return cancelPhotos(item, context);
  if (!item.delivered) return create(item, context);
  const id = item.delivered.reportId;
  if (step.kind !== 'attach') return amend(item, id, context);

  const fileRef = step.photo.fileRef ?? '';
  const report = await api('attachPhoto', { asUser, signal, params: { id }, body: { fileRef } });
  if (!report.photos.some((photo) => photo.fileRef === fileRef)) throw new Error('The reply does not list the photo.');
  return { report, change: (current) => withConfirmedPhotos(current, report) };
}

/** Memory comes back, so a photo that has failed to decode this often and this long is damaged. */
const hasHadItsTries = (item: QueuedReport, photo: QueuedPhoto, now: number): boolean =>
  photo.failures >= 3 && now - item.writtenAt >= 2 * MINUTE;

function afterFailure(item: QueuedReport, step: Step, error: unknown, now: number): QueuedReport | null {
  if (isRefusal(error, 'report_withdrawn', 'already_withdrawn')) return null;

  const photo = 'photo' in step ? step.photo : undefined;
  if (isRefusal(error, 'unknown_file')) {
    // The server has cleaned up an upload that waited too long, so it goes again.
    const stale = item.photos.filter(({ name, attached }) => (photo ? name === photo.name : !attached));
    return stale.reduce((next, { name }) => withPhoto(next, name, { fileRef: null }), item);
  }

  if (error instanceof UndecodedPhoto && photo && hasHadItsTries(item, photo, now))
    return afterFailure(item, step, new UnusablePhoto(NOT_A_PHOTO), now);

  // A 401 is no verdict on the report: it waits for its writer to sign in again.
  const final = error instanceof UnusablePhoto || (error instanceof Refused && error.code !== 'no_session');
  if (final && step.kind === 'cancelPhotos') return null;
  const change = final
    ? { refusal: { code: error instanceof Refused ? error.code : 'bad_photo', message: error.message } }
    : backedOff(photo ?? item, now);
  return photo ? withPhoto(item, photo.name, change) : { ...item, ...change };
}

/** Makes one request for a queued report. Never rejects. */
export function takeStep(
  item: QueuedReport,
  step: Step,
  context: StepContext,
  onProgress: (fraction: number) => void,
): Promise<Outcome> {
  const attempting = againOnNewNetwork((signal) => attempt(item, step, { ...context, signal }, onProgress));
  return attempting.catch((error: unknown) => ({
    change: (current) => afterFailure(current, step, error, context.now()),
  }));
}
