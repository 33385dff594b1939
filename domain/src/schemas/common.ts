import * as z from 'zod';
import { DESTINATIONS, ROLES } from '../rules/access';
import { LIMITS } from '../rules/limits';
import { isStorable, textLength } from '../rules/text';
import { closedList } from './tolerance';

/** The name by which a message points at the input that it is about. */
export function fieldOf(issue: { path?: PropertyKey[] }): string {
  return issue.path?.join('.') || 'The request';
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, { error: (issue) => `${fieldOf(issue)} is not a valid id.` });
export const idParams = z.object({ id: idSchema });
export const clientIdSchema = z.guid('clientId must be a UUID.').toLowerCase();
export const instant = z.iso.datetime({
  offset: true,
  error: (issue) => `${fieldOf(issue)} must be an ISO 8601 time, such as 2027-01-06T21:30:00Z.`,
});
export const latitude = z
  .number()
  .min(-90, 'Latitude must be from -90 to 90.')
  .max(90, 'Latitude must be from -90 to 90.');
export const longitude = z
  .number()
  .min(-180, 'Longitude must be from -180 to 180.')
  .max(180, 'Longitude must be from -180 to 180.');
export const accuracyMetres = z.number().min(0).max(10_000_000);
export const roleSchema = closedList(ROLES, 'reporter');
export const destinationSchema = closedList(DESTINATIONS, 'security');

function limited(base: z.ZodString, label: string, max: number): z.ZodString {
  return base
    .refine((text) => textLength(text) <= max, `${label} can be at most ${max.toLocaleString('en')} characters.`)
    .refine(isStorable, `${label} holds a character that cannot be stored.`)
    .meta({ maxLength: max });
}

/** Free text, kept exactly as typed. */
export function typedText(label: string, max: number): z.ZodString {
  return limited(z.string(`${label} must be text.`), label, max);
}

/** Text that may not be empty. Outer white space is dropped. */
export function requiredText(label: string, max: number): z.ZodString {
  return limited(z.string(`${label} is required.`).trim().min(1, `${label} is required.`), label, max);
}

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(LIMITS.email, 'That email address is too long.')
  .regex(z.regexes.html5Email, 'Enter an email address like name@example.edu.');

export const PHONE_HINT = 'Enter a phone number with digits, such as +1 604 555 0100.';
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^\+?(?:[ ().\-/]{0,3}\d){2,18}\)?$/, PHONE_HINT);

export const pageQuery = z.object({
  cursor: z.string().max(512).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(LIMITS.defaultPageSize),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
