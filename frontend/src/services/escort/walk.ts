import { FIRST_CADENCE } from '@campus/domain/rules/pointCadence';
import { escortSchema, type Escort } from '@campus/domain/schemas/escort';
import * as z from 'zod';
import { meterSchema } from '../battery/batteryLog';

const sampleSchema = z.object({ lat: z.number(), lon: z.number(), at: z.number(), batteryPct: z.number().nullable() });

/** This device's side of a running escort: all that the background task needs. Times are by this device's clock. */
export const walkSchema = z.object({
  /** As the server last told it. */
  escort: escortSchema,
  receivedAt: z.number(),
  /** Null unless this is the device that tracks: a laptop left at home must not report where the walker is. */
  meter: meterSchema.nullable(),
  cadence: z.object({ last: sampleSchema.nullable(), moving: z.boolean() }),
  /** Presses that the server has not confirmed. */
  helpAt: z.number().nullable(),
  safeAt: z.number().nullable(),
  lastPressAt: z.number(),
  pressFailed: z.boolean(),
  pointsFailed: z.boolean(),
  toldLow: z.boolean(),
  toldOverdue: z.boolean(),
});
export type Walk = z.infer<typeof walkSchema>;

/** An escort, and this device's clock when it came. */
export type Received = Pick<Walk, 'escort' | 'receivedAt'>;

export function received(escort: Escort): Received {
  return { escort, receivedAt: Date.now() };
}

export function newWalk(escort: Escort): Walk {
  return {
    ...received(escort),
    meter: null,
    cadence: FIRST_CADENCE,
    helpAt: null,
    safeAt: null,
    lastPressAt: 0,
    pressFailed: false,
    pointsFailed: false,
    toldLow: false,
    toldOverdue: false,
  };
}

/** The server's clock when this device's shows `now`. */
export function serverNow({ escort, receivedAt }: Received, now: number): number {
  return Date.parse(escort.serverTime) + Math.max(0, now - receivedAt);
}

/** Negative once the deadline has passed. */
export function msLeft(walk: Received, now: number): number {
  return Date.parse(walk.escort.deadline) - serverNow(walk, now);
}

export function isAlarmed(walk: Walk): boolean {
  return walk.helpAt !== null || walk.escort.status === 'alarm';
}

/** Also true when the server cannot be reached to say so. */
export function isOverdue(walk: Walk, now: number): boolean {
  return !isAlarmed(walk) && (walk.escort.status === 'overdue' || msLeft(walk, now) <= 0);
}

export function hasPendingPress(walk: Walk): boolean {
  return walk.helpAt !== null || walk.safeAt !== null;
}
