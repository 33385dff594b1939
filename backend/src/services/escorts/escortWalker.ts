import { Refusal } from '@campus/domain/contract/errors';
import { MINUTE } from '@campus/domain/rules/time';
import type { Escort, newEscort, pointBatch } from '@campus/domain/schemas/escort';
import type * as z from 'zod';
import type { EscortRow, PointRow } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { findStartedEscort, insertEscort, insertPoints } from '../../repository/escorts';
import { isWalking } from '../../repository/sessions';
import { lockUser } from '../../repository/users';
import { requireMembership } from '../organizations/access';
import { addressAt } from '../places/addresses';
import type { Caller, Context } from '../context';
import {
  announceEscort,
  editEscort,
  escortView,
  lastPointOf,
  newAlarm,
  requireEscortAccess,
  scheduleOf,
} from './escortState';
import { epochOf } from '../instants';

const REMEMBERED_PRESSES = 50;
const pressesOf = (escort: EscortRow): number[] => JSON.parse(escort.helpPresses) as number[];

export async function startEscort(
  context: Context,
  caller: Caller,
  orgId: string,
  { clientId, ...input }: z.output<typeof newEscort>,
): Promise<Escort> {
  const { db, clock, throttle } = context;
  const org = await requireMembership(db, caller, orgId);
  await throttle.spend('escorts', caller.id);
  const now = clock.now();
  const escort: EscortRow = {
    ...input,
    id: newId(),
    orgId,
    userId: caller.id,
    clientId: clientId ?? null,
    destName: await addressAt(db, org, { lat: input.destLat, lon: input.destLon }),
    startedAt: now,
    deadline: now + input.expectedMinutes * MINUTE,
    status: 'active',
    endedAt: null,
    watchRank: null,
    dueAt: null,
    heardAt: now,
    signalLost: 0,
    lastPoint: null,
    alarmReason: null,
    alarmRaisedAt: null,
    escalateAt: null,
    acknowledgedAt: null,
    acknowledgedById: null,
    walkerSafeAt: null,
    closedAt: null,
    note: null,
    helpPresses: '[]',
    safePressedAt: null,
    trailDiscardAt: null,
  };
  const first = await db.transaction().execute(async (tx) => {
    await lockUser(tx, caller.id);
    const repeated = clientId ? await findStartedEscort(tx, caller.id, clientId) : undefined;
    if (repeated) return repeated;
    if (await isWalking(tx, caller.id)) throw new Refusal('escort_running');
    await insertEscort(tx, { ...escort, ...scheduleOf(escort, context) });
  });
  if (!first) announceEscort(context, escort);
  return escortView(first ?? { ...escort, userName: caller.displayName, acknowledgedBy: null }, now, false);
}

async function asWalker(
  context: Context,
  caller: Caller,
  id: string,
  decide: Parameters<typeof editEscort>[2],
): Promise<Escort> {
  const escort = await editEscort(context, id, async (current, now, tx) => {
    await requireEscortAccess(tx, caller, current, 'walker');
    return decide(current, now, tx);
  });
  return escortView(escort, context.clock.now(), false);
}

/** Corrected times carry each request's delay, so the phone's own order decides unless its clock was reset. */
function isNewer(point: PointRow, than: PointRow): boolean {
  const sameClock = Math.abs(point.at - point.phoneAt - (than.at - than.phoneAt)) < MINUTE;
  return sameClock ? point.phoneAt > than.phoneAt : point.at > than.at;
}

export async function addEscortPoints(
  context: Context,
  caller: Caller,
  id: string,
  { points, sentAt }: z.output<typeof pointBatch>,
): Promise<Escort> {
  await context.throttle.spend('pointBatches', caller.id);
  return asWalker(context, caller, id, async (escort, now, tx) => {
    if (escort.endedAt !== null) return {};
    const shift = sentAt ? now - epochOf(sentAt) : 0;
    const rows = points.map(({ at, batteryPct = null, ...place }): PointRow => {
      const phoneAt = epochOf(at);
      return { ...place, escortId: id, batteryPct, phoneAt, at: Math.max(0, Math.min(now, phoneAt + shift)) };
    });
    await insertPoints(tx, rows);
    const newest = rows.reduce((best, row) => (row.phoneAt > best.phoneAt ? row : best));
    const last = lastPointOf(escort);
    const replaces = !last || (newest.phoneAt !== last.phoneAt && isNewer(newest, last));
    return { heardAt: now, signalLost: 0, ...(replaces && { lastPoint: JSON.stringify(newest) }) };
  });
}

export function callForHelp(
  context: Context,
  caller: Caller,
  id: string,
  pressedAt: string | undefined,
): Promise<Escort> {
  return asWalker(context, caller, id, async (escort, now, tx) => {
    const pressed = pressedAt ? epochOf(pressedAt) : now;
    const presses = pressesOf(escort);
    if (pressedAt && presses.includes(pressed)) return {};
    const sounding = escort.status === 'alarm' && escort.acknowledgedAt === null;
    const alarm = {
      ...(sounding ? { alarmReason: 'help' as const } : newAlarm('help', now)),
      helpPresses: JSON.stringify([...presses, pressed].slice(-REMEMBERED_PRESSES)),
    };
    if (escort.endedAt === null) return alarm;
    // Overtaken by a later "I'm safe": staff still hear of it, marked so.
    if (pressedAt && escort.safePressedAt !== null && pressed < escort.safePressedAt)
      return { ...alarm, walkerSafeAt: escort.walkerSafeAt ?? escort.endedAt };
    await lockUser(tx, caller.id);
    const tracksAgain = !(await isWalking(tx, caller.id));
    return { ...alarm, walkerSafeAt: null, ...(tracksAgain && { endedAt: null, heardAt: now }) };
  });
}

export function declareSafe(
  context: Context,
  caller: Caller,
  id: string,
  pressedAt: string | undefined,
): Promise<Escort> {
  return asWalker(context, caller, id, (escort, now) => {
    const pressed = pressedAt ? epochOf(pressedAt) : now;
    if (pressedAt && pressed < Math.max(...pressesOf(escort))) return {};
    const end = { endedAt: escort.endedAt ?? now, safePressedAt: pressed, signalLost: 0 as const };
    if (escort.status === 'alarm') return { ...end, walkerSafeAt: escort.walkerSafeAt ?? now };
    return escort.endedAt === null ? { ...end, status: 'completed' } : {};
  });
}

export function cancelEscort(context: Context, caller: Caller, id: string): Promise<Escort> {
  return asWalker(context, caller, id, ({ status, endedAt, deadline }, now) => {
    if (status === 'cancelled') return {};
    if (endedAt !== null) throw new Refusal('escort_ended');
    if (status !== 'active' || now >= deadline) {
      throw new Refusal('wrong_status', 'An overdue or alarmed escort cannot be cancelled. Press “I’m safe” instead.');
    }
    return { status: 'cancelled', endedAt: now, signalLost: 0 };
  });
}
