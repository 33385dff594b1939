import type { User } from '@campus/domain/schemas/account';
import { saveMember, savePushToken, membershipsOf } from '../../repository/members';
import { lockOrg } from '../../repository/orgs';
import { renameUser } from '../../repository/users';
import type { Db } from '../../database/tables';
import { found } from '../organizations/access';
import type { Caller, Context } from '../context';
import { userView } from './sessions';

/** Locks in the order of their ids, so that two such transactions cannot wait for each other. */
export async function lockOrgsOf(tx: Db, userId: string): Promise<void> {
  for (const { orgId } of await membershipsOf(tx, userId)) await lockOrg(tx, orgId);
}

export function rename({ db }: Context, caller: Caller, displayName: string): Promise<User> {
  return db.transaction().execute(async (tx) => {
    await lockOrgsOf(tx, caller.id);
    const user = found(await renameUser(tx, caller.id, displayName));
    for (const membership of await membershipsOf(tx, user.id))
      await saveMember(tx, { ...membership, userId: user.id, displayName, email: user.email });
    return userView(user);
  });
}

export function setPushToken({ db }: Context, caller: Caller, pushToken: string): Promise<void> {
  return savePushToken(db, caller.id, pushToken);
}
