import { Refusal } from '@campus/domain/contract/errors';
import { DELETED_USER_NAME } from '@campus/domain/rules/access';
import type { Alert, alertQuery, newAlert } from '@campus/domain/schemas/alert';
import type { Page } from '@campus/domain/schemas/common';
import type * as z from 'zod';
import { newId } from '../../gateways/secrets';
import {
  expireAlert,
  findAlert,
  findSentAlert,
  insertAlert,
  pageAlerts,
  type NamedAlert,
} from '../../repository/alerts';
import { countMembers, membershipsOf } from '../../repository/members';
import { mapPage } from '../../repository/paging';
import { changeOrg, requireMembership, found } from '../organizations/access';
import { rooms, type Caller, type Context } from '../context';
import { epochOf, iso } from '../instants';

type AlertQuery = z.output<typeof alertQuery>;

function alertView({
  id,
  orgId,
  authorId,
  authorName,
  title,
  body,
  severity,
  expiresAt,
  createdAt,
}: NamedAlert): Alert {
  return {
    id,
    orgId,
    authorId,
    authorName: authorName ?? DELETED_USER_NAME,
    title,
    body,
    severity,
    expiresAt: iso(expiresAt),
    createdAt: iso(createdAt),
  };
}

export async function alertsOf({ db, clock }: Context, orgIds: string[], query: AlertQuery): Promise<Page<Alert>> {
  if (orgIds.length === 0) return { items: [], nextCursor: null };
  return mapPage(await pageAlerts(db, orgIds, query, clock.now()), alertView);
}

/** Of one organization, or of all the caller's. */
export async function listAlerts(
  context: Context,
  caller: Caller,
  query: AlertQuery,
  orgId?: string,
): Promise<Page<Alert>> {
  const { db } = context;
  const orgIds = orgId
    ? [(await requireMembership(db, caller, orgId)).id]
    : (await membershipsOf(db, caller.id)).map((membership) => membership.orgId);
  return alertsOf(context, orgIds, query);
}

export async function sendAlert(
  context: Context,
  caller: Caller,
  orgId: string,
  { clientId, ...input }: z.output<typeof newAlert>,
): Promise<Alert> {
  await context.throttle.spend('alerts', caller.id);
  const { alert, isNew } = await changeOrg(context, caller, orgId, 'security', async (tx) => {
    const first = clientId && (await findSentAlert(tx, orgId, caller.id, clientId));
    if (first) return { alert: alertView(first), isNew: false };
    const now = context.clock.now();
    const expiresAt = epochOf(input.expiresAt);
    if (expiresAt <= now) throw new Refusal('bad_input', 'The expiry time must be in the future.');
    const mailAt = input.severity === 'emergency' ? now : null;
    const row = {
      ...input,
      id: newId(),
      orgId,
      authorId: caller.id,
      clientId: clientId ?? null,
      mailAt,
      expiresAt,
      createdAt: now,
    };
    await insertAlert(tx, row);
    return { alert: alertView({ ...row, authorName: caller.displayName }), isNew: true };
  });
  if (isNew) context.realtime.emit(rooms.org(orgId), 'alert:new', { ...alert, alertId: alert.id });
  return alert;
}

export async function countAudience({ db }: Context, caller: Caller, orgId: string): Promise<{ members: number }> {
  await requireMembership(db, caller, orgId, 'security');
  return { members: await countMembers(db, orgId) };
}

export async function endAlert({ db, clock, realtime }: Context, caller: Caller, id: string): Promise<Alert> {
  await requireMembership(db, caller, found(await findAlert(db, id)).orgId, 'security');
  const ended = await expireAlert(db, id, clock.now());
  const alert = alertView(found(await findAlert(db, id)));
  if (ended) realtime.emit(rooms.org(alert.orgId), 'alert:ended', { ...alert, alertId: id });
  return alert;
}
