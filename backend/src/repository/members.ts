import { isStaff, type Role } from '@campus/domain/rules/access';
import { foldForSearch } from '@campus/domain/rules/text';
import type { Page } from '@campus/domain/schemas/common';
import type { Member } from '@campus/domain/schemas/organization';
import type { Db, UserRow } from '../database/tables';
import { contains, fetchPage, mapPage, searchWords, TEXT_THEN_ID, type Order, type PageRequest } from './paging';

export interface Membership {
  orgId: string;
  role: Role;
}

const STAFF_FIRST: Order = { by: ['memberships.sortKey', 'memberships.userId'], cursor: TEXT_THEN_ID };
const SORTED_LETTERS = 40;

function listing(role: Role, { displayName, email }: Pick<UserRow, 'displayName' | 'email'>) {
  const name = Array.from(foldForSearch(displayName).replace(/\p{Cc}/gu, ''));
  return {
    sortKey: `${isStaff(role) ? 0 : 1}${name.slice(0, SORTED_LETTERS).join('')}`,
    search: `${name.join('')} ${email}`,
  };
}

function membersOf(db: Db, orgId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'orgId', 'role', 'displayName', 'email'])
    .where('orgId', '=', orgId);
}

export function findMember(db: Db, orgId: string, userId: string): Promise<Member | undefined> {
  return membersOf(db, orgId).where('userId', '=', userId).executeTakeFirst();
}

export async function pageMembers(db: Db, orgId: string, request: PageRequest & { q?: string }): Promise<Page<Member>> {
  let query = membersOf(db, orgId).select('sortKey');
  for (const word of searchWords(request.q)) query = query.where(contains('search', word));
  const page = await fetchPage(query, STAFF_FIRST, request);
  return mapPage(page, ({ userId, role, displayName, email }) => ({ userId, orgId, role, displayName, email }));
}

export function membershipsOf(db: Db, userId: string): Promise<Membership[]> {
  return db.selectFrom('memberships').select(['orgId', 'role']).where('userId', '=', userId).orderBy('orgId').execute();
}

/** Someone who is already a member keeps their role. */
export async function insertMember(
  db: Db,
  user: UserRow,
  { orgId, role }: Membership,
  createdAt: number,
): Promise<void> {
  await db
    .insertInto('memberships')
    .values({ orgId, userId: user.id, role, createdAt, ...listing(role, user) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function saveMember(db: Db, member: Member): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ role: member.role, ...listing(member.role, member) })
    .where('orgId', '=', member.orgId)
    .where('userId', '=', member.userId)
    .execute();
}

export async function deleteMember(db: Db, orgId: string, userId: string): Promise<void> {
  await db.deleteFrom('memberships').where('orgId', '=', orgId).where('userId', '=', userId).execute();
}

export async function hasOtherMember(db: Db, orgId: string, userId: string, role?: Role): Promise<boolean> {
  const others = db.selectFrom('memberships').select('userId').where('orgId', '=', orgId).where('userId', '!=', userId);
  return (await (role ? others.where('role', '=', role) : others).limit(1).executeTakeFirst()) !== undefined;
}

export async function countMembers(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('memberships')
    .select(db.fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return count;
}

export async function savePushToken(db: Db, userId: string, pushToken: string): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ pushToken })
    .where('userId', '=', userId)
    .where('pushToken', 'is distinct from', pushToken)
    .execute();
}
