import type { Role } from '@campus/domain/rules/access';
import type { Page } from '@campus/domain/schemas/common';
import type { Db, OrgRow } from '../database/tables';
import { fetchPage, NUMBER_THEN_ID, type Order, type PageRequest } from './paging';

export type MemberOrg = OrgRow & { role: Role };

const OLDEST_FIRST: Order = { by: ['orgs.createdAt', 'orgs.id'], cursor: NUMBER_THEN_ID };

function orgsOf(db: Db, userId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('orgs', 'orgs.id', 'memberships.orgId')
    .selectAll('orgs')
    .select('memberships.role')
    .where('memberships.userId', '=', userId);
}

export function findMemberOrg(db: Db, userId: string, orgId: string): Promise<MemberOrg | undefined> {
  return orgsOf(db, userId).where('memberships.orgId', '=', orgId).executeTakeFirst();
}

export function pageMemberOrgs(db: Db, userId: string, page: PageRequest): Promise<Page<MemberOrg>> {
  return fetchPage(orgsOf(db, userId), OLDEST_FIRST, page);
}

export function findOrgBy(db: Db, column: 'id' | 'joinCode', value: string): Promise<OrgRow | undefined> {
  return db.selectFrom('orgs').selectAll().where(column, '=', value).executeTakeFirst();
}

export async function insertOrg(db: Db, org: OrgRow): Promise<void> {
  await db.insertInto('orgs').values(org).execute();
}

export async function saveOrg(db: Db, { id, ...fields }: OrgRow): Promise<void> {
  await db.updateTable('orgs').set(fields).where('id', '=', id).execute();
}

/** Holds off other transactions that lock this organization until this one ends. */
export async function lockOrg(tx: Db, id: string): Promise<void> {
  await tx
    .updateTable('orgs')
    .set((row) => ({ name: row.ref('name') }))
    .where('id', '=', id)
    .execute();
}
