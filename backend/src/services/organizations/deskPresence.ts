import { worksAt, type Destination } from '@campus/domain/rules/access';
import { DESK_PRESENCE_TTL_MS } from '@campus/domain/rules/delivery';
import type { deskPresence } from '@campus/domain/schemas/organization';
import type * as z from 'zod';
import type { Db } from '../../database/tables';
import { rolesPresent, savePresence } from '../../repository/deskPresence';
import { requireMembership } from './access';
import type { Caller, Context } from '../context';

export async function staffedDesks(db: Db, orgId: string, now: number): Promise<Record<Destination, boolean>> {
  const roles = await rolesPresent(db, orgId, now);
  const staffed = (desk: Destination): boolean => roles.some((role) => worksAt(role, desk));
  return { security: staffed('security'), facilities: staffed('facilities') };
}

export async function getDeskStaffing(
  { db, clock }: Context,
  caller: Caller,
  orgId: string,
): Promise<Record<Destination, boolean>> {
  await requireMembership(db, caller, orgId);
  return staffedDesks(db, orgId, clock.now());
}

export async function setDeskPresence(
  { db, clock }: Context,
  caller: Caller,
  orgId: string,
  { consoleId, visible }: z.output<typeof deskPresence>,
): Promise<void> {
  await requireMembership(db, caller, orgId, 'staff');
  await savePresence(db, {
    orgId,
    sessionId: caller.sessionId,
    consoleId,
    expiresAt: visible ? clock.now() + DESK_PRESENCE_TTL_MS : 0,
  });
}
