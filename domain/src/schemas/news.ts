import * as z from 'zod';
import { SIDES } from '../rules/access';
import { userSchema } from './account';
import { alertSchema } from './alert';
import { destinationSchema, idSchema, instant } from './common';
import { escortSchema } from './escort';
import { organizationSchema } from './organization';
import { statusSchema } from './report';

const newsFields = {
  reportId: idSchema,
  orgId: idSchema,
  side: z.enum(SIDES),
  /** For the reporter, whose device may have missed the answer to its Send. */
  clientId: z.string().nullable(),
  at: instant,
  categoryName: z.string(),
  /** The start of the reply, or else of the report. */
  text: z.string(),
};

/** The latest thing of its kind that happened to a report, and that the caller has not read. */
const reportNewsSchema = z.discriminatedUnion('kind', [
  z.object({ ...newsFields, kind: z.enum(['new', 'handover']), destination: destinationSchema }),
  z.object({ ...newsFields, kind: z.literal('status'), status: statusSchema }),
  z.object({ ...newsFields, kind: z.literal('reply') }),
]);
export type ReportNews = z.infer<typeof reportNewsSchema>;

const urgentReportSchema = z.object({
  reportId: idSchema,
  orgId: idSchema,
  categoryName: z.string(),
  /** Its start. */
  text: z.string(),
  address: z.string().nullable(),
  /** The caller wrote it. */
  mine: z.boolean(),
  createdAt: instant,
});
export type UrgentReport = z.infer<typeof urgentReportSchema>;

/** All that a device must tell its user of, in every organization. */
export const newsSchema = z.object({
  serverTime: instant,
  user: userSchema,
  orgs: z.array(organizationSchema),
  /** Active ones, newest first. */
  alerts: z.array(alertSchema),
  /** The caller's own running escort. */
  escortId: idSchema.nullable(),
  /** Unacknowledged ones at the caller's security desks. */
  alarms: z.array(escortSchema),
  /** Unacknowledged urgent reports at the caller's desks, oldest first, read or not. */
  urgent: z.array(urgentReportSchema),
  /** Of the caller's own reports, then of their desks, each newest first. */
  reports: z.array(reportNewsSchema),
  /** Set when the desks' news is cut short: that from this time and before was left out. */
  omittedUpTo: instant.nullable(),
});
export type News = z.infer<typeof newsSchema>;

/** With `staff`, the request does not wait its turn among phones that are reconnecting. */
export const newsQuery = z.object({ staff: z.stringbool().optional() });
