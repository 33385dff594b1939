import { isGoodFix, LATE_FIX_WINDOW_MS, retryDelayMs } from '@campus/domain/rules/delivery';
import { isBlank } from '@campus/domain/rules/text';
import { destinationSchema } from '@campus/domain/schemas/common';
import { locationSourceSchema, type Report } from '@campus/domain/schemas/report';
import * as z from 'zod';

export const storedLocationSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullable(),
  source: locationSourceSchema,
  at: z.number(),
});
export type StoredLocation = z.infer<typeof storedLocationSchema>;

/** The report and each of its photos fail and retry on their own. */
const attemptsSchema = z.object({
  failures: z.number(),
  retryAt: z.number(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
type Attempts = z.infer<typeof attemptsSchema>;

const photoSchema = attemptsSchema.extend({ name: z.string(), fileRef: z.string().nullable(), attached: z.boolean() });
export type QueuedPhoto = z.infer<typeof photoSchema>;

const contentSchema = z.object({
  clientId: z.string(),
  orgId: z.string(),
  orgName: z.string().optional(),
  categoryId: z.string(),
  categoryName: z.string(),
  destination: destinationSchema,
  text: z.string(),
  anonymous: z.boolean(),
  /** Left out, the server decides by the category and the text. */
  urgent: z.boolean().optional(),
  location: storedLocationSchema.nullable(),
  locationNote: z.string(),
  locationOff: z.boolean(),
});

export const queuedReportSchema = contentSchema.extend({
  ...attemptsSchema.shape,
  writtenAt: z.number(),
  photos: z.array(photoSchema),
  /** Until this time, a better GPS fix replaces `location`. */
  wantsFixUntil: z.number(),
  /** What the server has confirmed, and has been told. */
  delivered: z
    .object({ reportId: z.string(), expectedPhotos: z.number(), locationAt: z.number().nullable() })
    .nullable(),
  /** Emptied by its writer. It stays until the server, which may have the report, expects no more photos. */
  discarded: z.boolean().optional(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export interface WrittenReport extends z.infer<typeof contentSchema> {
  photoNames: string[];
  /** The user left the position to GPS, which had no good fix yet. */
  wantsFix: boolean;
}

export type Step = { kind: 'create' | 'amend' | 'cancelPhotos' } | { kind: 'upload' | 'attach'; photo: QueuedPhoto };

export const UNTRIED: Attempts = { failures: 0, retryAt: 0, refusal: null };

export function queued({ photoNames, wantsFix, ...content }: WrittenReport, now: number): QueuedReport {
  return {
    ...content,
    ...UNTRIED,
    writtenAt: now,
    photos: photoNames.map((name) => ({ ...UNTRIED, name, fileRef: null, attached: false })),
    wantsFixUntil: wantsFix ? now + LATE_FIX_WINDOW_MS : 0,
    delivered: null,
  };
}

export function expectedPhotos({ photos }: QueuedReport): number {
  return photos.filter(({ refusal }) => !refusal).length;
}

/** Why the report itself cannot go. One that is only photos cannot go once all of them are refused. */
export function refusalOf(item: QueuedReport): Attempts['refusal'] {
  if (item.delivered) return null;
  return item.refusal ?? (isBlank(item.text) && expectedPhotos(item) === 0 ? (item.photos[0]?.refusal ?? null) : null);
}

/** All that is left to do, most urgent first. The text never waits for a photo. */
function stepsLeft(item: QueuedReport): Step[] {
  if (item.discarded) return [{ kind: 'cancelPhotos' }];
  const { delivered } = item;
  const photoSteps = item.photos
    .filter(({ attached, refusal }) => !attached && !refusal)
    .map((photo): Step => ({ kind: photo.fileRef ? 'attach' : 'upload', photo }));

  if (delivered) {
    const outdated =
      delivered.expectedPhotos !== expectedPhotos(item) || delivered.locationAt !== (item.location?.at ?? null);
    return outdated && !item.refusal ? [{ kind: 'amend' }, ...photoSteps] : photoSteps;
  }
  if (item.refusal) return [];
  return !isBlank(item.text) || photoSteps.some(({ kind }) => kind === 'attach') ? [{ kind: 'create' }] : photoSteps;
}

const dueAt = (item: QueuedReport, step: Step): number => ('photo' in step ? step.photo : item).retryAt;

export function nextStep(item: QueuedReport, now: number): Step | undefined {
  return stepsLeft(item).find((step) => dueAt(item, step) <= now);
}

/** When the item next needs attention. Infinity if only the user can move it on. */
export function nextDueAt(item: QueuedReport, now: number): number {
  const fixWindowEnds = item.wantsFixUntil > now ? item.wantsFixUntil : Infinity;
  return Math.min(fixWindowEnds, ...stepsLeft(item).map((step) => dueAt(item, step)));
}

export function hasFailed(item: QueuedReport): boolean {
  return [item, ...item.photos].some(({ failures }) => failures > 0);
}

export function isOnServer({ delivered, photos }: QueuedReport): boolean {
  return delivered !== null && photos.every(({ attached }) => attached);
}

/** Whether it has more to send that does not wait for the user. */
export function isBeingSent(item: QueuedReport): boolean {
  return stepsLeft(item).length > 0;
}

export function isFinished(item: QueuedReport, now: number): boolean {
  return isOnServer(item) && stepsLeft(item).length === 0 && now >= item.wantsFixUntil;
}

export function withPhoto(item: QueuedReport, name: string, change: Partial<QueuedPhoto>): QueuedReport {
  return { ...item, photos: item.photos.map((photo) => (photo.name === name ? { ...photo, ...change } : photo)) };
}

/** A photo counts as attached only when a reply lists it. */
export function withConfirmedPhotos(item: QueuedReport, report: Report): QueuedReport {
  const listed = new Set<string | null>(report.photos.map(({ fileRef }) => fileRef));
  return {
    ...item,
    photos: item.photos.map((photo) => (listed.has(photo.fileRef) ? { ...photo, ...UNTRIED, attached: true } : photo)),
  };
}

/** The item once the server is known to have it. After a lost reply that is the first attempt, which lacks a later fix. */
export function withDelivery(item: QueuedReport, report: Report, location = item.location): QueuedReport {
  const hasLocation =
    report.lat === location?.lat && report.lon === location.lon && report.accuracyM === location.accuracyM;
  const locationAt = location && (hasLocation || location.source !== 'gps') ? location.at : null;
  const delivered = { reportId: report.id, expectedPhotos: report.expectedPhotos, locationAt };
  return withConfirmedPhotos({ ...item, ...UNTRIED, delivered }, report);
}

/** What is left of a discarded report: nothing, unless the server may be waiting for its photos. */
export function discarded(item: QueuedReport): QueuedReport | null {
  if (item.photos.length === 0 && !item.discarded) return null;
  const emptied = { text: '', photos: [], location: null, locationNote: '', wantsFixUntil: 0 };
  return { ...item, ...UNTRIED, ...emptied, discarded: true };
}

export function backedOff({ failures }: Attempts, now: number): Pick<Attempts, 'failures' | 'retryAt'> {
  return { failures: failures + 1, retryAt: now + retryDelayMs(failures + 1) };
}

export function dueNow(item: QueuedReport): QueuedReport {
  return { ...item, retryAt: 0, photos: item.photos.map((photo) => ({ ...photo, retryAt: 0 })) };
}

/** Takes better fixes until one is good, and then no more: the reporter may be running from the place. */
export function withLateFix(item: QueuedReport, fix: StoredLocation, now: number): QueuedReport {
  if (now >= item.wantsFixUntil) return item;
  if (isGoodFix(fix, now)) return { ...item, location: fix, wantsFixUntil: 0 };
  const better = !item.location || (fix.accuracyM ?? Infinity) < (item.location.accuracyM ?? Infinity);
  return better ? { ...item, location: fix } : item;
}
