import { Refusal } from '@campus/domain/contract/errors';
import { isSecurityStaff } from '@campus/domain/rules/access';
import type { Db, EscortRow } from '../../database/tables';
import { findMember } from '../../repository/members';
import type { Caller } from '../context';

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
