import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import type { Page } from '@campus/domain/schemas/common';
import type { Organization, organizationChange } from '@campus/domain/schemas/organization';
import type * as z from 'zod';
import { flag, type Db, type OrgRow } from '../../database/tables';
import { newId, randomText } from '../../gateways/secrets';
import { hasOtherMember, insertMember } from '../../repository/members';
import {
  findMemberOrg,
  findOrgBy,
  insertOrg,
  lockOrg,
  pageMemberOrgs,
  saveOrg,
  type MemberOrg,
} from '../../repository/orgs';
import { mapPage, type PageRequest } from '../../repository/paging';
import { changeOrg } from './access';
import { rooms, type Caller, type Context } from '../context';
import { iso } from '../instants';

/** Without 0, O, 1, I and L. */
const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function orgView({ joinCode, allowAnonymous, createdAt, ...org }: MemberOrg): Organization {
  return {
    ...org,
    ...(org.role === 'admin' && { joinCode }),
    allowAnonymous: allowAnonymous === 1,
    createdAt: iso(createdAt),
  };
}

async function unusedJoinCode(db: Db): Promise<string> {
  const code = randomText(JOIN_CODE_ALPHABET, LIMITS.joinCode);
  return (await findOrgBy(db, 'joinCode', code)) ? unusedJoinCode(db) : code;
}

export function announceOrgChange({ realtime }: Context, orgId: string): void {
  realtime.emit(rooms.org(orgId), 'org:updated', { orgId });
}

export async function listOrgs({ db }: Context, caller: Caller, page: PageRequest): Promise<Page<Organization>> {
  return mapPage(await pageMemberOrgs(db, caller.id, page), orgView);
}

export async function createOrg(
  { db, clock, throttle, realtime }: Context,
  caller: Caller,
  name: string,
): Promise<Organization> {
  await throttle.spend('organizations', caller.id);
  const org: OrgRow = {
    id: newId(),
    name,
    joinCode: await unusedJoinCode(db),
    securityPhone: null,
    emergencyPhone: null,
    allowAnonymous: 1,
    placesVersion: 0,
    createdAt: clock.now(),
  };
  await db.transaction().execute(async (tx) => {
    await insertOrg(tx, org);
    await insertMember(tx, caller, { orgId: org.id, role: 'admin' }, org.createdAt);
  });
  await realtime.refreshAccess(caller.id, org.id);
  return orgView({ ...org, role: 'admin' });
}

export async function joinOrg(
  { db, clock, throttle, realtime }: Context,
  caller: Caller,
  joinCode: string,
): Promise<Organization> {
  await throttle.spend('joinGuesses', caller.id);
  const joined = await db.transaction().execute(async (tx): Promise<MemberOrg> => {
    const org = await findOrgBy(tx, 'joinCode', joinCode);
    if (!org) throw new Refusal('unknown_join_code');
    await lockOrg(tx, org.id);
    const already = await findMemberOrg(tx, caller.id, org.id);
    if (already) return already;
    // Once its last admin has left, nobody would ever read a report sent there.
    if (!(await hasOtherMember(tx, org.id, caller.id, 'admin'))) throw new Refusal('unknown_join_code');
    await insertMember(tx, caller, { orgId: org.id, role: 'reporter' }, clock.now());
    return { ...org, role: 'reporter' };
  });
  await realtime.refreshAccess(caller.id, joined.id);
  return orgView(joined);
}

async function reviseOrg(
  context: Context,
  caller: Caller,
  orgId: string,
  change: Partial<OrgRow>,
): Promise<Organization> {
  const revised = await changeOrg(context, caller, orgId, 'admin', async (tx, { role, ...org }) => {
    await saveOrg(tx, { ...org, ...change });
    return { ...org, ...change, role };
  });
  announceOrgChange(context, orgId);
  return orgView(revised);
}

export function updateOrg(
  context: Context,
  caller: Caller,
  orgId: string,
  { allowAnonymous, ...change }: z.output<typeof organizationChange>,
): Promise<Organization> {
  return reviseOrg(
    context,
    caller,
    orgId,
    allowAnonymous === undefined ? change : { ...change, allowAnonymous: flag(allowAnonymous) },
  );
}

export async function replaceJoinCode(context: Context, caller: Caller, orgId: string): Promise<Organization> {
  return reviseOrg(context, caller, orgId, { joinCode: await unusedJoinCode(context.db) });
}
