import { Refusal } from '@campus/domain/contract/errors';
import { isSecurityStaff, isStaff, type Role } from '@campus/domain/rules/access';
import type { Db } from '../../database/tables';
import { findMemberOrg, lockOrg, type MemberOrg } from '../../repository/orgs';
import type { Caller, Context } from '../context';

const NEEDS = {
  member: { allows: () => true, who: 'members' },
  staff: { allows: isStaff, who: 'staff' },
  security: { allows: isSecurityStaff, who: 'dispatchers and admins' },
  admin: { allows: (role: Role) => role === 'admin', who: 'admins' },
};
type Need = keyof typeof NEEDS;

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new Refusal('not_found');
  return record;
}

function requireRole(role: Role, need: Need): void {
  if (!NEEDS[need].allows(role)) throw new Refusal('wrong_role', `Only ${NEEDS[need].who} can do this.`);
}

/** Gives the organization with the caller's role in it, if that role meets the need. An outsider gets `not_found`. */
export async function requireMembership(
  db: Db,
  caller: Caller,
  orgId: string,
  need: Need = 'member',
): Promise<MemberOrg> {
  const org = found(await findMemberOrg(db, caller.id, orgId));
  requireRole(org.role, need);
  return org;
}

/** Runs a change to an organization, its members, categories or places, one at a time across all servers. */
export function changeOrg<T>(
  { db }: Context,
  caller: Caller,
  orgId: string,
  need: Need,
  change: (tx: Db, org: MemberOrg) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await lockOrg(tx, orgId);
    return change(tx, await requireMembership(tx, caller, orgId, need));
  });
}
