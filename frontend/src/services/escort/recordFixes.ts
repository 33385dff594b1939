import { isBatteryLow } from '@campus/domain/rules/battery';
import { nextCadence } from '@campus/domain/rules/pointCadence';
import type { EscortPoint } from '@campus/domain/schemas/escort';
import { advanceMeter } from '../battery/batteryLog';
import { readBattery } from '../battery/batteryStatus';
import type { Fix } from '../location/position';
import { deliverPoints } from './delivery';
import { showOverduePrompt, tellBatteryLow } from './notices';
import { pointQueue } from './pointQueue';
import { isAlarmed, isOverdue } from './walk';
import { changeWalk } from './walkStore';

/** A point must have a radius. A wide one tells staff not to rely on it. */
const UNKNOWN_ACCURACY_M = 1000;

let latest: { escortId: string; fix: Fix } | undefined;

/** Thins the fixes to points, stores those, and only then sends them. It uses no timer: Android freezes them. */
export async function recordFixes(fixes: Fix[]): Promise<void> {
  const battery = await readBattery();
  const points: EscortPoint[] = [];

  const after = await changeWalk(async (walk, userId) => {
    // After "I'm safe" the task runs on only to deliver that press.
    if (!walk?.meter || walk.safeAt !== null) return walk;
    const escortId = walk.escort.id;
    let { cadence } = walk;
    for (const fix of [...fixes].sort((a, b) => a.at - b.at)) {
      latest = { escortId, fix };
      const sample = { lat: fix.lat, lon: fix.lon, at: fix.at, batteryPct: battery.pct };
      cadence = nextCadence(cadence, sample, isAlarmed(walk));
      if (cadence.last === sample)
        points.push({ ...sample, accuracyM: fix.accuracyM ?? UNKNOWN_ACCURACY_M, at: new Date(fix.at).toISOString() });
    }
    // With a full disk the newest point still goes, from memory.
    if (points.length > 0) await pointQueue(userId, escortId).add(points).catch(console.warn);

    const fellLow = !walk.toldLow && isBatteryLow(battery.pct);
    if (fellLow) tellBatteryLow();
    // Android delivers the scheduled prompt late unless the app may set exact alarms.
    const fellDue = !walk.toldOverdue && isOverdue(walk, battery.at);
    if (fellDue) showOverduePrompt();

    if (points.length === 0 && !fellLow && !fellDue && cadence.moving === walk.cadence.moving) return walk;
    return {
      ...walk,
      cadence,
      meter: advanceMeter(walk.meter, battery),
      toldLow: walk.toldLow || fellLow,
      toldOverdue: walk.toldOverdue || fellDue,
    };
  });

  const newest = points.at(-1);
  if (after && newest) await deliverPoints(after.escort.id, newest);
}

/** Makes a point of the newest fix, or else of the next one, whatever the cadence says. */
export async function recordAtOnce(): Promise<void> {
  const walk = await changeWalk((walk) => walk && { ...walk, cadence: { ...walk.cadence, last: null } });
  if (latest && latest.escortId === walk?.escort.id) await recordFixes([latest.fix]);
}
