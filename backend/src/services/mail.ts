import { worksAt, type Destination } from '@campus/domain/rules/access';
import { retryDelayMs } from '@campus/domain/rules/delivery';
import { MINUTE } from '@campus/domain/rules/time';
import type { MailRow } from '../database/tables';
import { isRefusedForGood, type Letter, type Mailer } from '../gateways/mailer';
import { findAlert } from '../repository/alerts';
import { findEscort } from '../repository/escorts';
import { deleteMail, leaseMail, postponeMail, queueMail, takeDueTopics } from '../repository/mailQueue';
import { findMember } from '../repository/members';
import { findOrgBy } from '../repository/orgs';
import { findReports } from '../repository/reports';
import type { Context } from './context';
import { needsEscalation } from './reports/escalation';
import { readStateOf } from './reports/readState';

const LEASE_MS = 2 * MINUTE;
/** About a day of retries. */
const MAX_ATTEMPTS = 150;

interface Words {
  orgId: string;
  /** Only those who work there get it. */
  desk?: Destination;
  subject: string;
  text: string;
  path: string;
}

/** Nothing, once the matter is dealt with. Only an alert's mail holds more than a link. */
async function wordsFor({ db, clock }: Context, { kind, topicId }: MailRow): Promise<Words | undefined> {
  if (kind === 'report') {
    const [report] = await findReports(db, [topicId]);
    if (!report || !needsEscalation(report)) return undefined;
    return {
      orgId: report.orgId,
      desk: report.destination,
      subject: report.urgent ? 'An urgent report is waiting' : 'A security report is waiting',
      text: 'Nobody has acknowledged it yet.',
      path: `/console/reports/${topicId}`,
    };
  }
  if (kind === 'reply') {
    const unread = (await readStateOf(db, [topicId])).unread(topicId, 'reporter').find((news) => news.kind === 'reply');
    const text = 'Open the app, or this link, to read it.';
    return unread && { orgId: unread.orgId, subject: 'You have a new reply', text, path: `/reports/${topicId}` };
  }
  if (kind === 'alarm') {
    const escort = await findEscort(db, topicId);
    if (escort?.status !== 'alarm' || escort.acknowledgedAt !== null) return undefined;
    return {
      orgId: escort.orgId,
      desk: 'security',
      subject: 'An escort alarm needs a response',
      text: 'Nobody has acknowledged it yet.',
      path: '/console/escorts',
    };
  }
  const alert = await findAlert(db, topicId);
  if (!alert || alert.expiresAt <= clock.now()) return undefined;
  return {
    orgId: alert.orgId,
    subject: `Emergency: ${alert.title}`,
    text: `${alert.title}\n\n${alert.body}`,
    path: '/alerts',
  };
}

async function letterFor(context: Context, mail: MailRow): Promise<Letter | undefined> {
  const words = await wordsFor(context, mail);
  const member = words && (await findMember(context.db, words.orgId, mail.userId));
  const org = member && (await findOrgBy(context.db, 'id', member.orgId));
  if (!org || (words.desk && !worksAt(member.role, words.desk))) return undefined;
  return {
    to: member.email,
    subject: `${words.subject} (${org.name})`,
    text: `${words.text}\n\n${context.publicUrl()}${words.path}\n`,
  };
}

async function deliver(context: Context, mailer: Mailer, mail: MailRow): Promise<void> {
  const letter = await letterFor(context, mail);
  try {
    if (letter) await (mail.kind === 'alert' ? mailer.sendBulk(letter) : mailer.send(letter));
  } catch (err) {
    const again = !isRefusedForGood(err) && mail.attempts < MAX_ATTEMPTS;
    context.log.warn({ err, kind: mail.kind, again }, 'mail not sent');
    if (again) return postponeMail(context.db, mail, context.clock.now() + retryDelayMs(mail.attempts));
  }
  await deleteMail(context.db, mail);
}

/** Queues what has fallen due, sends one batch, and says whether there was any. */
export async function sendDueMail(context: Context, kind: MailRow['kind']): Promise<boolean> {
  const { db, clock, mailer } = context;
  const now = clock.now();
  if (kind !== 'alarm') {
    await db.transaction().execute(async (tx) => {
      for (const topic of await takeDueTopics(tx, kind, now)) if (mailer) await queueMail(tx, kind, topic, now);
    });
  }
  if (!mailer) return false;
  const batch = await leaseMail(db, kind, now, now + LEASE_MS);
  await Promise.all(batch.map((mail) => deliver(context, mailer, mail)));
  return batch.length > 0;
}
