import { DESTINATIONS } from '@campus/domain/rules/access';
import { DAY } from '@campus/domain/rules/time';
import type { profileChange, User } from '@campus/domain/schemas/account';
import type * as z from 'zod';
import { saveMember, savePushToken, membershipsOf } from '../../repository/members';
import { lockOrg } from '../../repository/orgs';
import { reportersAnsweredBy } from '../../repository/reports';
import { saveUser } from '../../repository/users';
import { flag, type Db, type UserRow } from '../../database/tables';
import { found } from '../organizations/access';
import { rooms, type Caller, type Context } from '../context';
import { userView } from './sessions';

/** An older thread is not taken to be on anyone's screen. It shows the new name when it is next opened. */
const THREAD_OPEN_MS = DAY;

/** Locks in the order of their ids, so that two such transactions cannot wait for each other. */
export async function lockOrgsOf(tx: Db, userId: string): Promise<void> {
  for (const { orgId } of await membershipsOf(tx, userId)) await lockOrg(tx, orgId);
}

/** Gives the function that, after the commit, tells the screens that may be showing this user's name. */
export async function nameAnnouncer({ clock, realtime }: Context, tx: Db, userId: string): Promise<() => void> {
  const memberships = await membershipsOf(tx, userId);
  const answered = await reportersAnsweredBy(tx, userId, clock.now() - THREAD_OPEN_MS);
  return () => {
    for (const { orgId } of memberships) {
      const reporters = answered.flatMap((report) => (report.orgId === orgId && report.reporterId) || []);
      const desks = DESTINATIONS.map((desk) => rooms.desk(orgId, desk));
      realtime.emit([...desks, ...[userId, ...reporters].map(rooms.user)], 'names:changed', { orgId });
    }
  };
}

export async function updateProfile(
  context: Context,
  caller: Caller,
  { displayName, mailReplies, phone, responderNote }: z.output<typeof profileChange>,
): Promise<User> {
  const change: Partial<UserRow> = {
    ...(displayName !== undefined && { displayName, named: 1 }),
    ...(mailReplies !== undefined && { mailReplies: flag(mailReplies) }),
    ...(phone !== undefined && { phone: phone || null }),
    ...(responderNote !== undefined && { responderNote: responderNote || null }),
  };
  const shownToOthers = [displayName, phone, responderNote].some((field) => field !== undefined);
  const { user, announce } = await context.db.transaction().execute(async (tx) => {
    await lockOrgsOf(tx, caller.id);
    const user = found(await saveUser(tx, caller.id, change));
    for (const membership of await membershipsOf(tx, user.id))
      await saveMember(tx, { ...membership, userId: user.id, displayName: user.displayName, email: user.email });
    return { user, announce: shownToOthers ? await nameAnnouncer(context, tx, user.id) : undefined };
  });
  announce?.();
  return userView(user);
}

export function setPushToken({ db }: Context, caller: Caller, pushToken: string): Promise<void> {
  return savePushToken(db, caller.id, pushToken);
}
