import { Refusal } from '@campus/domain/contract/errors';
import { startingState } from '@campus/domain/rules/escortState';
import type { Escort, newEscort, pointBatch } from '@campus/domain/schemas/escort';
import type * as z from 'zod';
import type { EscortRow } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { dueEscorts, findStartedEscort, insertEscort } from '../../repository/escorts';
import { isWalking } from '../../repository/sessions';
import { lockUser } from '../../repository/users';
import type { Caller, Context } from '../context';
import { epochOf } from '../instants';
import { requireMembership } from '../organizations/access';
import { addressAt } from '../places/addresses';
import { announceEscort } from './announceEscort';
import { applyEscortEvent, type EventSource } from './applyEscortEvent';
import { requireEscortAccess } from './escortAccess';
import { stateToRow } from './escortRow';
import { escortView } from './escortView';

const phoneTime = (instant: string | undefined): number | null => (instant ? epochOf(instant) : null);

export async function startEscort(
  context: Context,
  caller: Caller,
  orgId: string,
  { clientId, ...input }: z.output<typeof newEscort>,
): Promise<Escort> {
  const { db, clock, throttle, settings } = context;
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
    ...stateToRow(startingState(input.expectedMinutes, now), settings),
  };
  const first = await db.transaction().execute(async (tx) => {
    await lockUser(tx, caller.id);
    const repeated = clientId ? await findStartedEscort(tx, caller.id, clientId) : undefined;
    if (repeated) return repeated;
    if (await isWalking(tx, caller.id)) throw new Refusal('escort_running');
    await insertEscort(tx, escort);
  });
  if (!first) announceEscort(context, escort, [{ type: 'status', status: escort.status }]);
  return escortView(first ?? { ...escort, userName: caller.displayName, acknowledgedBy: null }, now, false);
}

/** Applies an event that only the walker, or only staff, may cause, and gives the escort as they see it. */
async function actAs(
  side: 'walker' | 'staff',
  context: Context,
  caller: Caller,
  id: string,
  eventFor: EventSource,
): Promise<Escort> {
  const escort = await applyEscortEvent(context, id, async (current, tx) => {
    await requireEscortAccess(tx, caller, current, side);
    return eventFor(current, tx);
  });
  return escortView(escort, context.clock.now(), side === 'staff');
}

export async function addEscortPoints(
  context: Context,
  caller: Caller,
  id: string,
  { points, sentAt }: z.output<typeof pointBatch>,
): Promise<Escort> {
  await context.throttle.spend('pointBatches', caller.id);
  return actAs('walker', context, caller, id, () => ({
    type: 'points',
    points: points.map(({ at, batteryPct = null, ...place }) => ({ ...place, batteryPct, phoneAt: epochOf(at) })),
    sentAt: phoneTime(sentAt),
  }));
}

export function callForHelp(context: Context, caller: Caller, id: string, pressedAt?: string): Promise<Escort> {
  return actAs('walker', context, caller, id, async ({ endedAt }, tx) => {
    const help = { type: 'help', pressedAt: phoneTime(pressedAt) } as const;
    if (endedAt === null) return { ...help, onAnotherEscort: false };
    // Help can restart an ended escort, so no other may start meanwhile.
    await lockUser(tx, caller.id);
    return { ...help, onAnotherEscort: await isWalking(tx, caller.id) };
  });
}

export function declareSafe(context: Context, caller: Caller, id: string, pressedAt?: string): Promise<Escort> {
  return actAs('walker', context, caller, id, () => ({ type: 'safe', pressedAt: phoneTime(pressedAt) }));
}

export function cancelEscort(context: Context, caller: Caller, id: string): Promise<Escort> {
  return actAs('walker', context, caller, id, () => ({ type: 'cancel' }));
}

export function acknowledgeAlarm(context: Context, caller: Caller, id: string): Promise<Escort> {
  return actAs('staff', context, caller, id, () => ({ type: 'acknowledge', by: caller.id }));
}

export function closeAlarm(context: Context, caller: Caller, id: string, note: string): Promise<Escort> {
  return actAs('staff', context, caller, id, () => ({ type: 'close', note }));
}

/** Raises overdue, alarm, signal lost and the alarm's mail. Says whether anything was due. */
export async function advanceEscorts(context: Context): Promise<boolean> {
  const due = await dueEscorts(context.db, context.clock.now());
  for (const { id } of due) await applyEscortEvent(context, id, () => ({ type: 'tick' }));
  return due.length > 0;
}
