import { allPages } from '@campus/domain/contract/pages';
import { desksOf, isSecurityStaff, isStaff } from '@campus/domain/rules/access';
import { LIMITS } from '@campus/domain/rules/limits';
import type { News, ReportNews, UrgentReport } from '@campus/domain/schemas/news';
import type { Organization } from '@campus/domain/schemas/organization';
import type { Db } from '../../database/tables';
import { runningEscortsOf } from '../../repository/escorts';
import { waitingUrgentReports } from '../../repository/reportLists';
import { listUnreadNews, type NamedNews } from '../../repository/reportNews';
import { alertsOf } from '../alerts/alerts';
import type { Caller, Context } from '../context';
import { listAlarms } from '../escorts/escortReads';
import { iso } from '../instants';
import { listOrgs } from '../organizations/orgs';
import { userView } from './sessions';

const startOf = (text: string): string => Array.from(text).slice(0, LIMITS.newsText).join('');

function newsView({ kind, text, replyText, status, destination, at, ...rest }: NamedNews): ReportNews[] {
  const clientId = rest.side === 'reporter' ? rest.clientId : null;
  const news = { ...rest, clientId, at: iso(at), text: startOf(replyText ?? text) };
  if (status === 'withdrawn') return [];
  if (kind === 'reply') return [{ ...news, kind }];
  return [kind === 'status' ? { ...news, kind, status } : { ...news, kind, destination }];
}

async function reportNewsOf(
  db: Db,
  userId: string,
  orgs: Organization[],
): Promise<Pick<News, 'reports' | 'omittedUpTo'>> {
  if (orgs.length === 0) return { reports: [], omittedUpTo: null };
  const limit = LIMITS.newsItems;
  const own = await listUnreadNews(db, userId, { orgIds: orgs.map(({ id }) => id) }, limit);
  const atDesks: NamedNews[] = [];
  for (const { id, role } of orgs.filter(({ role }) => isStaff(role)))
    atDesks.push(...(await listUnreadNews(db, userId, { orgId: id, desks: desksOf(role) }, limit + 1)));
  atDesks.sort((a, b) => b.at - a.at);
  return {
    reports: [...own, ...atDesks.slice(0, limit)].flatMap(newsView),
    omittedUpTo: iso(atDesks[limit]?.at ?? null),
  };
}

async function urgentReportsOf(db: Db, userId: string, orgs: Organization[]): Promise<UrgentReport[]> {
  const waiting = [];
  for (const { id, role } of orgs.filter(({ role }) => isStaff(role)))
    waiting.push(...(await waitingUrgentReports(db, id, desksOf(role), LIMITS.newsItems)));
  return waiting
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ reporterId, ...report }) => ({
      ...report,
      mine: reporterId === userId,
      text: startOf(report.text),
      createdAt: iso(report.createdAt),
    }));
}

/** One answer with all that a device compares with what it has announced. */
export async function getNews(context: Context, caller: Caller): Promise<News> {
  const orgs = await allPages((page) => listOrgs(context, caller, page));
  const orgIds = orgs.map(({ id }) => id);
  const guards = orgs.some(({ role }) => isSecurityStaff(role));
  return {
    user: userView(caller),
    orgs,
    alerts: await allPages((page) => alertsOf(context, orgIds, { ...page, active: true })),
    escortId: (await runningEscortsOf(context.db, caller.id))[0]?.id ?? null,
    alarms: guards ? await allPages((page) => listAlarms(context, caller, page)) : [],
    urgent: await urgentReportsOf(context.db, caller.id, orgs),
    ...(await reportNewsOf(context.db, caller.id, orgs)),
    serverTime: iso(context.clock.now()),
  };
}
