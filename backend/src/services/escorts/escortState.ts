import { Refusal } from '@campus/domain/contract/errors';
import { DELETED_USER_NAME, isSecurityStaff } from '@campus/domain/rules/access';
import { ESCALATE_AFTER_MS } from '@campus/domain/rules/delivery';
import { OVERDUE_GRACE_MS, SIGNAL_LOST_AFTER_MS } from '@campus/domain/rules/escortTiming';
import { DAY } from '@campus/domain/rules/time';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';
import type { Db, EscortRow, PointRow } from '../../database/tables';
import { findEscort, lockEscort, saveEscort, type NamedEscort } from '../../repository/escorts';
import { findMember } from '../../repository/members';
import { found } from '../organizations/access';
import { rooms, type Caller, type Context } from '../context';
import { iso } from '../instants';

export type EscortChange = Partial<EscortRow>;

/** Larger than any time, so that a tier outranks the time added to it. */
const TIER = 1e15;

export function pointView({ lat, lon, accuracyM, batteryPct, at }: PointRow): EscortPoint {
  return { lat, lon, accuracyM, batteryPct, at: iso(at) };
}

export function lastPointOf({ lastPoint }: EscortRow): PointRow | null {
  return lastPoint === null ? null : (JSON.parse(lastPoint) as PointRow);
}

export function escortView(escort: NamedEscort, now: number, forStaff: boolean): Escort {
  const {
    id,
    userId,
    orgId,
    destLat,
    destLon,
    destName,
    expectedMinutes,
    status,
    alarmReason,
    alarmRaisedAt,
    acknowledgedAt,
  } = escort;
  const lastPoint = lastPointOf(escort);
  return {
    id,
    userId,
    userName: escort.userName ?? DELETED_USER_NAME,
    orgId,
    destLat,
    destLon,
    destName,
    expectedMinutes,
    startedAt: iso(escort.startedAt),
    deadline: iso(escort.deadline),
    status,
    endedAt: iso(escort.endedAt),
    lastPoint: lastPoint && pointView(lastPoint),
    signalLost: escort.signalLost === 1,
    serverTime: iso(now),
    alarm:
      alarmReason === null || alarmRaisedAt === null
        ? null
        : {
            reason: alarmReason,
            raisedAt: iso(alarmRaisedAt),
            acknowledgedAt: iso(acknowledgedAt),
            acknowledgedBy: acknowledgedAt === null ? null : (escort.acknowledgedBy ?? DELETED_USER_NAME),
            walkerSafeAt: iso(escort.walkerSafeAt),
            closedAt: iso(escort.closedAt),
            note: forStaff ? escort.note : null,
          },
  };
}

export function newAlarm(reason: 'help' | 'overdue', now: number): EscortChange {
  return {
    status: 'alarm',
    alarmReason: reason,
    alarmRaisedAt: now,
    escalateAt: now + ESCALATE_AFTER_MS,
    acknowledgedAt: null,
    acknowledgedById: null,
    closedAt: null,
  };
}

/** The console's order is unacknowledged alarms, other alarms, overdue, then active. */
function watchRankOf({ status, acknowledgedAt, alarmRaisedAt, deadline }: EscortRow): number | null {
  if (status === 'alarm') return (acknowledgedAt === null ? 0 : TIER) + (alarmRaisedAt ?? 0);
  if (status === 'overdue') return 2 * TIER + deadline;
  return status === 'active' ? 3 * TIER + deadline : null;
}

/** The columns that follow from the others. */
export function scheduleOf(escort: EscortRow, { settings }: Context): EscortChange {
  const { status, deadline, endedAt } = escort;
  const due = Math.min(
    status === 'active' ? deadline : status === 'overdue' ? deadline + OVERDUE_GRACE_MS : Infinity,
    endedAt === null && !escort.signalLost ? escort.heardAt + SIGNAL_LOST_AFTER_MS : Infinity,
    escort.escalateAt ?? Infinity,
  );
  return {
    watchRank: watchRankOf(escort),
    dueAt: due === Infinity ? null : due,
    trailDiscardAt: endedAt !== null && !escort.alarmReason ? endedAt + settings.TRAIL_RETENTION_DAYS * DAY : null,
  };
}

export function announceEscort({ realtime }: Context, escort: EscortRow, before?: EscortRow): void {
  const changed = (...columns: (keyof EscortRow)[]): boolean =>
    columns.some((column) => escort[column] !== before?.[column]);
  const hint = { orgId: escort.orgId, escortId: escort.id };
  const point = lastPointOf(escort);
  const sides: [room: string, audience: 'desk' | 'walker'][] = [[rooms.desk(escort.orgId, 'security'), 'desk']];
  if (escort.userId) sides.push([rooms.user(escort.userId), 'walker']);

  for (const [room, audience] of sides) {
    const copy = { ...hint, audience };
    if (escort.status === 'alarm' && changed('alarmRaisedAt', 'helpPresses')) realtime.emit(room, 'escort:alarm', copy);
    if (escort.signalLost && changed('signalLost')) realtime.emit(room, 'escort:signal_lost', copy);
    if (point && changed('lastPoint')) realtime.emit(room, 'escort:point', { ...copy, point: pointView(point) });
  }
  const heardAgain = !escort.signalLost && changed('signalLost');
  if (heardAgain || changed('status', 'endedAt', 'acknowledgedAt', 'alarmReason', 'walkerSafeAt')) {
    const everyone = sides.map(([room]) => room);
    realtime.emit(everyone, 'escort:status', { ...hint, status: escort.status });
  }
}

/** Runs a change to an escort, one at a time across all servers, and announces what it changed. */
export async function editEscort(
  context: Context,
  id: string,
  decide: (escort: NamedEscort, now: number, tx: Db) => EscortChange | Promise<EscortChange>,
): Promise<NamedEscort> {
  const [before, after] = await context.db.transaction().execute(async (tx) => {
    await lockEscort(tx, id);
    const escort = found(await findEscort(tx, id));
    const change = await decide(escort, context.clock.now(), tx);
    if (Object.keys(change).length === 0) return [escort, escort] as const;
    await saveEscort(tx, id, { ...change, ...scheduleOf({ ...escort, ...change }, context) });
    return [escort, found(await findEscort(tx, id))] as const;
  });
  announceEscort(context, after, before);
  return after;
}

/** Says whether the caller is at the escort's security desk. A walker keeps their escort even if removed as a member. */
export async function requireEscortAccess(
  db: Db,
  caller: Caller,
  escort: EscortRow,
  need: 'walker' | 'staff' | 'either',
): Promise<boolean> {
  const walker = escort.userId === caller.id;
  if (walker && need === 'walker') return false;
  const member = await findMember(db, escort.orgId, caller.id);
  const staff = member !== undefined && isSecurityStaff(member.role);
  if (!walker && !staff) throw new Refusal('not_found');
  if (need === 'walker') throw new Refusal('wrong_role', 'Only the person walking can do this.');
  if (need === 'staff' && !staff) throw new Refusal('wrong_role', 'Only dispatchers and admins can do this.');
  return staff;
}
