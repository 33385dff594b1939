import * as z from 'zod';
import { severitySchema } from '../schemas/alert';
import { destinationSchema } from '../schemas/common';
import { escortSchema } from '../schemas/escort';
import { statusSchema } from '../schemas/report';
import { tolerant } from '../schemas/tolerance';
import type { EventName } from './events';

const withSeverity = z.object({ severity: severitySchema });
const withDestination = z.object({ destination: destinationSchema });

/** The closed lists that events carry. */
const LISTS: Partial<Record<EventName, z.ZodObject>> = {
  'alert:new': withSeverity,
  'alert:ended': withSeverity,
  'report:new': withDestination,
  'report:status': z.object({ status: statusSchema }),
  'report:handover': withDestination,
  'escort:status': escortSchema.pick({ status: true }),
};

/** Gives a socket event with the same fallbacks as replies have. An unknown name passes, and finds no listener. */
export function readEvent(name: EventName, payload: object): { name: EventName; payload: object } {
  const lists = LISTS[name];
  return { name, payload: lists ? { ...payload, ...tolerant(lists).safeParse(payload).data } : payload };
}
