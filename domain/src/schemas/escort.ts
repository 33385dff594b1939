import * as z from 'zod';
import { MAX_ESCORT_MINUTES, MIN_ESCORT_MINUTES } from '../rules/escortTiming';
import { LIMITS } from '../rules/limits';
import { accuracyMetres, clientIdSchema, idSchema, instant, latitude, longitude, requiredText } from './common';
import { closedList } from './tolerance';

export const escortPointSchema = z.object({
  lat: latitude,
  lon: longitude,
  accuracyM: accuracyMetres,
  batteryPct: z.number().int().min(0).max(100).nullish(),
  at: instant,
});
export type EscortPoint = z.infer<typeof escortPointSchema>;

const alarmSchema = z.object({
  reason: closedList(['help', 'overdue'], 'help'),
  raisedAt: instant,
  acknowledgedAt: instant.nullable(),
  acknowledgedBy: z.string().nullable(),
  /** The walker pressed "I'm safe" after the alarm. */
  walkerSafeAt: instant.nullable(),
  closedAt: instant.nullable(),
  /** Staff only. */
  note: z.string().nullable(),
  /** Staff only, and absent from a walk that 0.1.0 stored. */
  walkerPhone: z.string().nullish(),
  responderNote: z.string().nullish(),
});

export const escortSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  userName: z.string(),
  orgId: idSchema,
  destLat: z.number(),
  destLon: z.number(),
  /** The campus place at the destination. */
  destName: z.string().nullable(),
  expectedMinutes: z.number(),
  startedAt: instant,
  deadline: instant,
  status: closedList(['active', 'completed', 'overdue', 'alarm', 'cancelled'], 'active'),
  /** Null for as long as the phone should track. */
  endedAt: instant.nullable(),
  lastPoint: escortPointSchema.nullable(),
  signalLost: z.boolean(),
  alarm: alarmSchema.nullable(),
  /** The server's clock at this reply, from which phones count down. */
  serverTime: instant,
});
export type Escort = z.infer<typeof escortSchema>;

const durationRule = `Choose from ${MIN_ESCORT_MINUTES} to ${MAX_ESCORT_MINUTES} whole minutes.`;

export const newEscort = z.object({
  destLat: latitude,
  destLon: longitude,
  expectedMinutes: z
    .number(durationRule)
    .int(durationRule)
    .min(MIN_ESCORT_MINUTES, durationRule)
    .max(MAX_ESCORT_MINUTES, durationRule),
  /** A repeat returns the first escort. */
  clientId: clientIdSchema.optional(),
});

export const pointBatch = z.object({
  points: z.array(escortPointSchema).min(1).max(LIMITS.pointsPerRequest),
  /** The phone's clock at sending. The server shifts each `at` by its difference from its own. */
  sentAt: instant.optional(),
});

/** `pressedAt` is the phone's clock. It orders Help and "I'm safe" when they arrive out of turn. */
export const walkerPress = z.object({ pressedAt: instant.optional() }).nullish();

export const alarmClosure = z.object({ note: requiredText('The note', LIMITS.alarmNote) });
