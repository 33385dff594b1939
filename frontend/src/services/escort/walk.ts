import { FIRST_CADENCE } from '@campus/domain/rules/pointCadence';
import { escortSchema, type Escort } from '@campus/domain/schemas/escort';
import * as z from 'zod';
import { batteryUseSchema, type BatteryUse } from '../battery/batteryUse';
import { serverTimeAt } from '../device/serverClock';

const sampleSchema = z.object({ lat: z.number(), lon: z.number(), at: z.number(), batteryPct: z.number().nullable() });

/** This device's side of a running escort: all that the background task needs. Times are by this device's clock. */
export const walkSchema = z.object({
  /** As the server last told it. */
  escort: escortSchema,
  receivedAt: z.number(),
  cadence: z.object({ last: sampleSchema.nullable(), moving: z.boolean() }),
  /** Presses that the server has not confirmed. */
  helpAt: z.number().nullable(),
  safeAt: z.number().nullable(),
  lastPressAt: z.number(),
  pressFailed: z.boolean(),
  pointsFailed: z.boolean(),
  toldLow: z.boolean(),
  toldOverdue: z.boolean(),
  /** The battery's readings on this walk. Only the device that tracks has them. */
  batteryUse: batteryUseSchema.nullable(),
});
export type Walk = z.infer<typeof walkSchema>;

export function newWalk(escort: Escort, receivedAt: number): Walk {
  return {
    escort,
    receivedAt,
    cadence: FIRST_CADENCE,
    helpAt: null,
    safeAt: null,
    lastPressAt: 0,
    pressFailed: false,
    pointsFailed: false,
    toldLow: false,
    toldOverdue: false,
    batteryUse: null,
  };
}

/** Negative once the deadline has passed. `now` is this device's clock. */
export function msLeft({ escort, receivedAt }: Walk, now: number): number {
  return Date.parse(escort.deadline) - serverTimeAt({ serverTime: Date.parse(escort.serverTime), receivedAt }, now);
}

/** Whether this device shares its position. A laptop left at home shows the walk, and must not say where the walker is. */
export function isTrackedHere(walk: Walk | null | undefined): walk is Walk & { batteryUse: BatteryUse } {
  return Boolean(walk?.batteryUse);
}

/** Whether this device is in the walker's hand: it tracks, or Help was pressed on it. */
export function isHeld(walk: Walk | null | undefined): boolean {
  return Boolean(walk && (walk.batteryUse || walk.lastPressAt > 0));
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
