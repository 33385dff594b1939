import { Refusal } from '@campus/domain/contract/errors';
import { isSecurityStaff } from '@campus/domain/rules/access';
import { OVERDUE_GRACE_MS, SIGNAL_LOST_AFTER_MS } from '@campus/domain/rules/escortTiming';
import type { Page } from '@campus/domain/schemas/common';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';
import * as store from '../../repository/escorts';
import { queueMail } from '../../repository/mailQueue';
import { membershipsOf } from '../../repository/members';
import { mapPage, type PageRequest } from '../../repository/paging';
import { requireMembership, found } from '../organizations/access';
import type { Caller, Context } from '../context';
import { editEscort, escortView, newAlarm, pointView, requireEscortAccess, type EscortChange } from './escortState';

const NOTE_BREAK = '\n\n';

export async function listEscorts(
  { db, clock }: Context,
  caller: Caller,
  orgId: string,
  request: PageRequest,
): Promise<Page<Escort>> {
  const staff = isSecurityStaff((await requireMembership(db, caller, orgId)).role);
  const page = await (staff
    ? store.pageWatched(db, orgId, request)
    : store.pageOwnEscorts(db, orgId, caller.id, request));
  return mapPage(page, (escort) => escortView(escort, clock.now(), staff));
}

export async function listMyEscorts({ db, clock }: Context, caller: Caller): Promise<Page<Escort>> {
  const running = await store.runningEscortsOf(db, caller.id);
  return { items: running.map((escort) => escortView(escort, clock.now(), false)), nextCursor: null };
}

export async function listAlarms({ db, clock }: Context, caller: Caller, request: PageRequest): Promise<Page<Escort>> {
  const orgIds = (await membershipsOf(db, caller.id))
    .filter(({ role }) => isSecurityStaff(role))
    .map(({ orgId }) => orgId);
  if (orgIds.length === 0) return { items: [], nextCursor: null };
  return mapPage(await store.pageAlarms(db, orgIds, request), (escort) => escortView(escort, clock.now(), true));
}

export async function getEscort({ db, clock }: Context, caller: Caller, id: string): Promise<Escort> {
  const escort = found(await store.findEscort(db, id));
  return escortView(escort, clock.now(), await requireEscortAccess(db, caller, escort, 'either'));
}

export async function listEscortPoints(
  { db }: Context,
  caller: Caller,
  id: string,
  request: PageRequest,
): Promise<Page<EscortPoint>> {
  await requireEscortAccess(db, caller, found(await store.findEscort(db, id)), 'either');
  return mapPage(await store.pagePoints(db, id, request), pointView);
}

async function onAlarm(
  context: Context,
  caller: Caller,
  id: string,
  decide: (escort: store.NamedEscort, now: number) => EscortChange,
): Promise<Escort> {
  const escort = await editEscort(context, id, async (current, now, tx) => {
    await requireEscortAccess(tx, caller, current, 'staff');
    if (!current.alarmReason) throw new Refusal('wrong_status', 'This escort has no alarm.');
    return decide(current, now);
  });
  return escortView(escort, context.clock.now(), true);
}

export function acknowledgeAlarm(context: Context, caller: Caller, id: string): Promise<Escort> {
  return onAlarm(context, caller, id, ({ acknowledgedAt }, now) =>
    acknowledgedAt === null ? { acknowledgedAt: now, acknowledgedById: caller.id, escalateAt: null } : {},
  );
}

export function closeAlarm(context: Context, caller: Caller, id: string, note: string): Promise<Escort> {
  return onAlarm(context, caller, id, (escort, now) => {
    if (escort.acknowledgedAt === null) throw new Refusal('wrong_status', 'Acknowledge the alarm before closing it.');
    if (escort.closedAt !== null) {
      if (`${NOTE_BREAK}${escort.note}`.endsWith(NOTE_BREAK + note)) return {};
      throw new Refusal('conflict', 'Someone else already closed this alarm.');
    }
    // Help can reopen a closed alarm, and what staff wrote the first time must stay.
    const notes = escort.note === null ? note : escort.note + NOTE_BREAK + note;
    return { status: 'completed', closedAt: now, endedAt: escort.endedAt ?? now, signalLost: 0, note: notes };
  });
}

/** Raises overdue, alarm, signal lost and the alarm's mail. Says whether anything was due. */
export async function advanceEscorts(context: Context): Promise<boolean> {
  const due = await store.dueEscorts(context.db, context.clock.now());
  for (const { id } of due) {
    await editEscort(context, id, async ({ status, deadline, endedAt, heardAt, escalateAt, orgId }, now, tx) => {
      const change: EscortChange = { signalLost: endedAt === null && now >= heardAt + SIGNAL_LOST_AFTER_MS ? 1 : 0 };
      if (status === 'active' && now >= deadline) return { ...change, status: 'overdue' };
      if (status === 'overdue' && now >= deadline + OVERDUE_GRACE_MS) return { ...change, ...newAlarm('overdue', now) };
      if (escalateAt === null || now < escalateAt) return change;
      if (context.mailer) await queueMail(tx, 'alarm', { id, orgId }, now);
      return { ...change, escalateAt: null };
    });
  }
  return due.length > 0;
}
