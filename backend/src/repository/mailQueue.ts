import { ROLES, worksAt, type Destination } from '@campus/domain/rules/access';
import { sql } from 'kysely';
import type { Db, MailRow } from '../database/tables';

interface Topic {
  id: string;
  orgId: string;
  desk?: Destination;
}

/** An alert goes to every member, a reply to its reporter if they asked for that, and the rest to their desk. */
export async function queueMail(
  tx: Db,
  kind: MailRow['kind'],
  { id, orgId, desk = 'security' }: Topic,
  now: number,
): Promise<void> {
  const members = tx
    .selectFrom('memberships')
    .select([
      sql.lit(kind).as('kind'),
      sql<string>`cast(${id} as text)`.as('topicId'),
      'userId',
      sql.lit(0).as('attempts'),
      sql.lit(now).as('dueAt'),
    ])
    .where('orgId', '=', orgId);
  const askingReporter = tx
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reporterId')
    .select('users.id')
    .where('reports.id', '=', id)
    .where('mailReplies', '=', 1);
  const recipients =
    kind === 'reply'
      ? members.where('userId', 'in', askingReporter)
      : members.where('role', 'in', kind === 'alert' ? ROLES : ROLES.filter((role) => worksAt(role, desk)));
  await tx
    .insertInto('mail_queue')
    .columns(['kind', 'topicId', 'userId', 'attempts', 'dueAt'])
    .expression(recipients)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Each due report, reply or alert is handed to one caller only. */
export function takeDueTopics(tx: Db, kind: Exclude<MailRow['kind'], 'alarm'>, now: number): Promise<Topic[]> {
  if (kind === 'reply')
    return tx
      .updateTable('report_news')
      .set({ mailAt: null })
      .where('mailAt', '<=', now)
      .returning(['reportId as id', 'orgId'])
      .execute();
  return kind === 'report'
    ? tx
        .updateTable('reports')
        .set({ escalateAt: null })
        .where('escalateAt', '<=', now)
        .returning(['id', 'orgId', 'destination as desk'])
        .execute()
    : tx.updateTable('alerts').set({ mailAt: null }).where('mailAt', '<=', now).returning(['id', 'orgId']).execute();
}

/** Hides a batch from other servers until `leaseUntil`. If this one dies, the batch falls due again. */
export function leaseMail(db: Db, kind: MailRow['kind'], now: number, leaseUntil: number): Promise<MailRow[]> {
  const batch = db
    .selectFrom('mail_queue')
    .select(['userId', 'topicId'])
    .where('kind', '=', kind)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(10);
  return db
    .updateTable('mail_queue')
    .set((row) => ({ dueAt: leaseUntil, attempts: row('attempts', '+', 1) }))
    .where(sql<boolean>`("userId", "topicId") in ${batch}`)
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();
}

export async function postponeMail(db: Db, { userId, topicId }: MailRow, dueAt: number): Promise<void> {
  await db
    .updateTable('mail_queue')
    .set({ dueAt })
    .where('userId', '=', userId)
    .where('topicId', '=', topicId)
    .execute();
}

export async function deleteMail(db: Db, { userId, topicId }: MailRow): Promise<void> {
  await db.deleteFrom('mail_queue').where('userId', '=', userId).where('topicId', '=', topicId).execute();
}
