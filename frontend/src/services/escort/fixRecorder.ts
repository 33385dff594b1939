import { isBatteryLow } from '@campus/domain/rules/battery';
import { nextCadence } from '@campus/domain/rules/pointCadence';
import type { EscortPoint } from '@campus/domain/schemas/escort';
import { withBatteryReading } from '../battery/batteryUse';
import type { Fix } from '../location/position';
import type { DeliverPoints } from './pointDelivery';
import { pointQueue } from './pointQueue';
import type { EscortSetup } from './types';
import { isAlarmed, isOverdue, isTrackedHere } from './walk';
import type { WalkStorage } from './walkStorage';

/** A point must have a radius. A wide one tells staff not to rely on it. */
const UNKNOWN_ACCURACY_M = 1000;

export interface FixRecorder {
  /** Thins the fixes to points, stores those, and only then sends them. It uses no timer: Android freezes them. */
  record: (fixes: Fix[]) => Promise<void>;
  /** Makes a point of the newest fix, or else of the next one, whatever the cadence says. */
  recordAtOnce: () => Promise<void>;
}

/** Turns the tracker's fixes into the escort's points, and warns of a low battery or a passed deadline on the way. */
export function createFixRecorder(setup: EscortSetup, walks: WalkStorage, deliverPoints: DeliverPoints): FixRecorder {
  let latest: { escortId: string; fix: Fix } | undefined;

  async function record(fixes: Fix[]): Promise<void> {
    const battery = await setup.battery.read();
    const points: EscortPoint[] = [];

    const after = await walks.change(async (walk) => {
      // After "I'm safe" the task runs on only to deliver that press.
      if (!isTrackedHere(walk) || walk.safeAt !== null) return walk;
      const escortId = walk.escort.id;
      let { cadence } = walk;
      for (const fix of [...fixes].sort((a, b) => a.at - b.at)) {
        latest = { escortId, fix };
        const sample = { lat: fix.lat, lon: fix.lon, at: fix.at, batteryPct: battery.pct };
        cadence = nextCadence(cadence, sample, isAlarmed(walk));
        if (cadence.last === sample)
          points.push({
            ...sample,
            accuracyM: fix.accuracyM ?? UNKNOWN_ACCURACY_M,
            at: new Date(fix.at).toISOString(),
          });
      }
      // With a full disk the newest point still goes, from memory.
      if (points.length > 0) await pointQueue(setup, escortId).add(points).catch(console.warn);

      const fellLow = !walk.toldLow && isBatteryLow(battery.pct);
      if (fellLow) setup.notices.tellBatteryLow(walk);
      // Android delivers the scheduled prompt late unless the app may set exact alarms.
      const fellDue = !walk.toldOverdue && isOverdue(walk, battery.at);
      if (fellDue) setup.notices.showOverduePrompt();

      if (points.length === 0 && !fellLow && !fellDue && cadence.moving === walk.cadence.moving) return walk;
      return {
        ...walk,
        cadence,
        batteryUse: withBatteryReading(walk.batteryUse, battery),
        toldLow: walk.toldLow || fellLow,
        toldOverdue: walk.toldOverdue || fellDue,
      };
    });

    const newest = points.at(-1);
    if (after && newest) await deliverPoints(after.escort.id, newest);
  }

  async function recordAtOnce(): Promise<void> {
    const walk = await walks.change((walk) => walk && { ...walk, cadence: { ...walk.cadence, last: null } });
    if (latest && latest.escortId === walk?.escort.id) await record([latest.fix]);
  }

  return { record, recordAtOnce };
}
