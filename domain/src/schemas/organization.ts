import * as z from 'zod';
import { CATEGORY_ICONS, DEFAULT_CATEGORY_ICON } from '../rules/categoryIcons';
import { LIMITS } from '../rules/limits';
import {
  destinationSchema,
  idSchema,
  instant,
  pageQuery,
  phoneSchema,
  requiredText,
  roleSchema,
  typedText,
} from './common';
import { closedList } from './tolerance';

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The caller's role. */
  role: roleSchema,
  /** Admins only. */
  joinCode: z.string().optional(),
  securityPhone: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  allowAnonymous: z.boolean(),
  /** Rises with each change to the places, so that a phone downloads them only when it must. */
  placesVersion: z.number(),
  createdAt: instant,
});
export type Organization = z.infer<typeof organizationSchema>;

export const newOrganization = z.object({ name: requiredText('The name', LIMITS.orgName) });

export const organizationChange = newOrganization
  .extend({
    securityPhone: phoneSchema.nullable(),
    emergencyPhone: phoneSchema.nullable(),
    allowAnonymous: z.boolean(),
  })
  .partial();

export const joinRequest = z.object({
  joinCode: z
    .string('Enter the join code.')
    .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, ''))
    .toUpperCase()
    .regex(new RegExp(`^[A-Z0-9]{${LIMITS.joinCode}}$`), `A join code has ${LIMITS.joinCode} letters and digits.`),
});

export const memberSchema = z.object({
  userId: idSchema,
  orgId: idSchema,
  role: roleSchema,
  displayName: z.string(),
  email: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberParams = z.object({ id: idSchema, userId: idSchema });
export const memberQuery = pageQuery.extend({ q: typedText('The search', LIMITS.search).optional() });
export const roleChange = z.object({ role: roleSchema });

const categoryIcon = closedList(CATEGORY_ICONS, DEFAULT_CATEGORY_ICON);

export const categorySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  defaultDestination: destinationSchema,
  active: z.boolean(),
  phrases: z.array(z.string()),
  icon: categoryIcon,
  /** Every report in it is urgent. */
  urgent: z.boolean(),
  /** A report in it is urgent if its text holds one of these. */
  urgentPhrases: z.array(z.string()),
});
export type Category = z.infer<typeof categorySchema>;

const phraseList = z
  .array(requiredText('A phrase', LIMITS.phrase))
  .max(LIMITS.phrasesPerCategory, `A category can have at most ${LIMITS.phrasesPerCategory} phrases.`);

export const newCategory = z.object({
  name: requiredText('The name', LIMITS.categoryName),
  defaultDestination: destinationSchema,
  phrases: phraseList.optional(),
  icon: categoryIcon.optional(),
  urgent: z.boolean().optional(),
  urgentPhrases: phraseList.optional(),
});
export const categoryChange = newCategory.extend({ active: z.boolean() }).partial();

/** Whether a visible Console watches each desk. */
export const deskStaffingSchema = z.object({ security: z.boolean(), facilities: z.boolean() });
export const deskPresence = z.object({ consoleId: idSchema, visible: z.boolean() });
