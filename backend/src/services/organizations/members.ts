import { Refusal } from '@campus/domain/contract/errors';
import type { Role } from '@campus/domain/rules/access';
import type { Page } from '@campus/domain/schemas/common';
import type { Member, memberParams, memberQuery } from '@campus/domain/schemas/organization';
import type * as z from 'zod';
import type { Db } from '../../database/tables';
import {
  deleteMember,
  findMember,
  hasOtherMember,
  pageMembers,
  saveMember,
  type Membership,
} from '../../repository/members';
import { changeOrg, requireMembership, found } from './access';
import type { Caller, Context } from '../context';

type Target = z.output<typeof memberParams>;

export async function listMembers(
  { db }: Context,
  caller: Caller,
  orgId: string,
  query: z.output<typeof memberQuery>,
): Promise<Page<Member>> {
  await requireMembership(db, caller, orgId, 'admin');
  return pageMembers(db, orgId, query);
}

export async function changeRole(
  context: Context,
  caller: Caller,
  { id: orgId, userId }: Target,
  role: Role,
): Promise<Member> {
  const changed = await changeOrg(context, caller, orgId, 'admin', async (tx) => {
    const member = found(await findMember(tx, orgId, userId));
    if (role !== 'admin' && !(await hasOtherMember(tx, orgId, userId, 'admin'))) throw new Refusal('last_admin');
    await saveMember(tx, { ...member, role });
    return { ...member, role };
  });
  await context.realtime.refreshAccess(userId, orgId);
  return changed;
}

/** The last admin may go only when nobody else is left. The organization must be locked. */
export async function requireFreeToLeave(tx: Db, userId: string, { orgId, role }: Membership): Promise<void> {
  if (role !== 'admin' || (await hasOtherMember(tx, orgId, userId, 'admin'))) return;
  if (await hasOtherMember(tx, orgId, userId)) throw new Refusal('last_admin');
}

export async function removeMember(context: Context, caller: Caller, { id: orgId, userId }: Target): Promise<void> {
  await changeOrg(context, caller, orgId, userId === caller.id ? 'member' : 'admin', async (tx) => {
    await requireFreeToLeave(tx, userId, found(await findMember(tx, orgId, userId)));
    await deleteMember(tx, orgId, userId);
  });
  await context.realtime.refreshAccess(userId, orgId);
}
