import { isSecurityStaff } from '@campus/domain/rules/access';
import type { Page } from '@campus/domain/schemas/common';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';
import * as store from '../../repository/escorts';
import { membershipsOf } from '../../repository/members';
import { mapPage, type PageRequest } from '../../repository/paging';
import type { Caller, Context } from '../context';
import { found, requireMembership } from '../organizations/access';
import { requireEscortAccess } from './escortAccess';
import { escortView, pointView } from './escortView';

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
