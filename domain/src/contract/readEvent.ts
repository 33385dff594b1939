import * as z from 'zod';
import { REPORT_STATUSES } from '../rules/status';
import { severitySchema } from '../schemas/alert';
import { destinationSchema } from '../schemas/common';
import { escortSchema } from '../schemas/escort';
import { tolerant } from '../schemas/tolerance';
import type { EventName } from './events';

const withSeverity = z.object({ severity: severitySchema });
const withDestination = z.object({ destination: destinationSchema });
const withKnownStatus = z.object({ status: z.enum(REPORT_STATUSES) });

/** The closed lists that events carry. */
const LISTS: Partial<Record<EventName, z.ZodObject>> = {
  'alert:new': withSeverity,
  'alert:ended': withSeverity,
  'report:new': withDestination,
  'report:handover': withDestination,
  'escort:status': escortSchema.pick({ status: true }),
};

/** Gives a socket event with the same fallbacks as replies have. An unknown name passes, and finds no listener. */
export function readEvent(name: EventName, payload: object): { name: EventName; payload: object } {
  // A notification must not name a status that the report doesn't have.
  if (name === 'report:status' && !withKnownStatus.safeParse(payload).success)
    return { name: 'report:updated', payload };
  const lists = LISTS[name];
  return { name, payload: lists ? { ...payload, ...tolerant(lists).safeParse(payload).data } : payload };
}
