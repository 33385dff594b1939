import * as z from 'zod';
import { LIMITS } from '../rules/limits';
import { clientIdSchema, idSchema, instant, pageQuery, requiredText } from './common';
import { closedList } from './tolerance';

/** An unknown severity is shown as a warning: noticed, but not called an emergency. */
export const severitySchema = closedList(['info', 'warning', 'emergency'], 'warning');
export type Severity = z.infer<typeof severitySchema>;

export const alertSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string(),
  title: z.string(),
  body: z.string(),
  severity: severitySchema,
  expiresAt: instant,
  createdAt: instant,
});
export type Alert = z.infer<typeof alertSchema>;

export const newAlert = z.object({
  title: requiredText('The title', LIMITS.alertTitle),
  body: requiredText('The message', LIMITS.alertBody),
  severity: severitySchema,
  expiresAt: instant,
  /** A repeat returns the first alert and tells nobody again. */
  clientId: clientIdSchema.optional(),
});

export const alertQuery = pageQuery.extend({ active: z.stringbool().optional() });
export const audienceSchema = z.object({ members: z.number() });
