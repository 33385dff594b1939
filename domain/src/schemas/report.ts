import * as z from 'zod';
import { ROLES } from '../rules/access';
import { LIMITS } from '../rules/limits';
import { REPORT_STATUSES } from '../rules/status';
import { isBlank } from '../rules/text';
import { DAY } from '../rules/time';
import {
  accuracyMetres,
  clientIdSchema,
  destinationSchema,
  idSchema,
  instant,
  latitude,
  longitude,
  pageQuery,
  typedText,
} from './common';
import { closedList } from './tolerance';

/** An unknown status is shown as the one that promises least. */
export const statusSchema = closedList(REPORT_STATUSES, 'submitted');
export const locationSourceSchema = closedList(['gps', 'pin', 'place'], 'gps');
export type LocationSource = z.infer<typeof locationSourceSchema>;

export const uploadSchema = z.object({ fileRef: idSchema, width: z.number(), height: z.number() });
export type Upload = z.infer<typeof uploadSchema>;

export const photoSchema = uploadSchema.extend({
  id: idSchema,
  reportId: idSchema.nullable(),
  messageId: idSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoParams = z.object({ fileRef: idSchema });
export const photoQuery = z.object({ size: z.enum(['full', 'thumb']).optional() });

export const reportSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  clientId: z.string(),
  /** Null for staff when the name is hidden, and once the account is deleted. */
  reporterId: idSchema.nullable(),
  reporterName: z.string(),
  /** These two are for security staff, on a named report. */
  reporterPhone: z.string().nullable(),
  responderNote: z.string().nullable(),
  /** The caller wrote this report. */
  mine: z.boolean(),
  anonymous: z.boolean(),
  categoryId: idSchema,
  categoryName: z.string(),
  destination: destinationSchema,
  urgent: z.boolean(),
  text: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  address: z.string().nullable(),
  accuracyM: z.number().nullable(),
  locationSource: locationSourceSchema.nullable(),
  locatedAt: instant.nullable(),
  /** Floor or room. */
  locationNote: z.string().nullable(),
  /** There is no position because the reporter's location is off or denied. */
  locationOff: z.boolean(),
  status: statusSchema,
  /** An empty marker of a deleted report, listed only by `status=withdrawn`. */
  withdrawn: z.boolean(),
  photos: z.array(photoSchema),
  /** How many photos the report will have once all have arrived. */
  expectedPhotos: z.number(),
  /** When staff at its present desk first had it on screen. */
  seenAt: instant.nullable(),
  unreadByReporter: z.boolean(),
  /** A reply or hand-over that the caller has not read. For the reporter: one that nobody at the desk has. */
  unreadByStaff: z.boolean(),
  writtenAt: instant,
  createdAt: instant,
  updatedAt: instant,
});
export type Report = z.infer<typeof reportSchema>;

const changeFields = { id: idSchema, byName: z.string(), createdAt: instant };
const reportChangeSchema = z.discriminatedUnion('kind', [
  z.object({ ...changeFields, kind: z.literal('status'), status: statusSchema }),
  z.object({ ...changeFields, kind: z.literal('handover'), destination: destinationSchema }),
]);
export type ReportChange = z.infer<typeof reportChangeSchema>;

export const reportDetailSchema = reportSchema.extend({
  history: z.array(reportChangeSchema),
  /** By this, an app knows whether it has all the messages. */
  lastMessageAt: instant.nullable(),
  /** How far the caller has read, on each side. Null before their first look. */
  readUpTo: z.object({ reporter: instant.nullable(), desk: instant.nullable() }),
  /** The reporter is no longer a member, so no reply reaches them. Never set for a hidden name, which it would betray. */
  reporterLeft: z.boolean(),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

/** Phones state ages, not times, so that a wrong phone clock cannot misdate a report. */
const ageMs = z
  .number()
  .int()
  .min(0)
  .max(3650 * DAY);
const photoCount = z.number().int().min(0).max(LIMITS.photosPerReport);

export const reportText = typedText('The description', LIMITS.reportText);
export const locationNote = typedText('Floor or room', LIMITS.locationNote);

export const newReport = z
  .object({
    clientId: clientIdSchema,
    categoryId: z.string('Choose a category.').min(1, 'Choose a category.').pipe(idSchema),
    destination: destinationSchema.optional(),
    /** Left out, it follows the category, or an urgent phrase in the text. */
    urgent: z.boolean().optional(),
    text: reportText.nullish(),
    lat: latitude.nullish(),
    lon: longitude.nullish(),
    accuracyM: accuracyMetres.nullish(),
    locationSource: locationSourceSchema.optional(),
    /** Age of the position at the moment of this request. */
    locatedAgoMs: ageMs.optional(),
    locationNote: locationNote.nullish(),
    locationOff: z.boolean().optional(),
    fileRefs: z
      .array(idSchema)
      .max(LIMITS.photosPerReport, `A report can have at most ${LIMITS.photosPerReport} photos.`)
      .optional(),
    expectedPhotos: photoCount.optional(),
    writtenAgoMs: ageMs.optional(),
    anonymous: z.boolean().optional(),
  })
  .refine(({ lat, lon }) => (lat == null) === (lon == null), {
    path: ['lat'],
    error: 'Give both lat and lon, or neither.',
  })
  .refine(({ text, fileRefs }) => hasContent(text, fileRefs?.length ?? 0), {
    path: ['text'],
    error: 'Describe what is happening, or add a photo.',
  });
export type NewReport = z.infer<typeof newReport>;

export function hasContent(text: string | null | undefined, photos: number): boolean {
  return !isBlank(text) || photos > 0;
}

/** What the reporter's phone learns after Send: a late GPS fix, or that a photo will not come. */
export const reportAmendment = z.object({
  fix: z
    .object({ lat: latitude, lon: longitude, accuracyM: accuracyMetres.nullable(), locatedAgoMs: ageMs })
    .optional(),
  expectedPhotos: photoCount.optional(),
});

export const reportQuery = pageQuery.extend({
  scope: z.enum(['mine', 'queue']).default('mine'),
  status: z.enum([...REPORT_STATUSES, 'open', 'withdrawn']).optional(),
  destination: destinationSchema.optional(),
  categoryId: idSchema.optional(),
  /** Only reports with a reply or hand-over that the caller has not read. */
  unread: z.stringbool().optional(),
  /** Matches text, category name, place, and floor or room. */
  q: typedText('The search', LIMITS.search).optional(),
});
export type ReportFilter = Omit<z.input<typeof reportQuery>, 'cursor' | 'limit'>;

export const reportCountsSchema = z.object({
  mineOpen: z.number(),
  /** Reports at the caller's desks that are still `submitted`. */
  waiting: z.number(),
  /** Other reports at the caller's desks with a reply or hand-over that the caller has not read. */
  unread: z.number(),
});

/** With `from`, the change is refused as a conflict if someone else acted first. */
export const statusChange = z.object({ status: statusSchema, from: statusSchema.optional() });
export const handover = z.object({ destination: destinationSchema });
export const urgencyChange = z.object({ urgent: z.boolean() });
export const photoAttachment = z.object({ fileRef: idSchema });

/** Staff act as the reporter on a report of their own, unless they say that they are at the desk. */
const fromDesk = z.boolean().optional();
/** `upTo` is the time up to which the thread has been on screen. Left out, it is the whole thread. */
export const seenRequest = z.object({ fromDesk, upTo: instant.optional() }).nullish();

export const messageSchema = z.object({
  id: idSchema,
  reportId: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string(),
  /** On the caller's own messages only. */
  clientId: z.string().nullable(),
  /** `reporter` for all that the report's writer posts as such, whatever their role. So an unknown role is staff. */
  authorRole: closedList(ROLES, 'dispatcher'),
  text: z.string(),
  photo: photoSchema.nullable(),
  createdAt: instant,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessage = z
  .object({
    text: typedText('A message', LIMITS.messageText).nullish(),
    fileRef: idSchema.nullish(),
    clientId: clientIdSchema.optional(),
    fromDesk,
  })
  .refine(({ text, fileRef }) => hasContent(text, fileRef ? 1 : 0), {
    path: ['text'],
    error: 'Write a message or add a photo.',
  });
