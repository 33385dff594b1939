import { Refusal } from '@campus/domain/contract/errors';
import type { EventPayloads } from '@campus/domain/contract/events';
import { worksAt, type Destination, type Role } from '@campus/domain/rules/access';
import type { Db } from '../database/tables';
import { findMember } from '../repository/members';
import type { MemberOrg } from '../repository/orgs';
import { findReports, lockReport, type NamedReport, type ReportFields } from '../repository/reports';
import { enterOrg, found } from './access';
import { rooms, type Caller, type Context } from './context';

/** How one caller stands to one report. Staff who wrote it are on both sides. */
export interface Standing {
  report: NamedReport;
  mine: boolean;
  atDesk: boolean;
}

export interface OpenReport extends Standing {
  org: MemberOrg;
}

export function standingOf(report: NamedReport, caller: Caller, role: Role): Standing {
  return { report, mine: report.reporterId === caller.id, atDesk: worksAt(role, report.destination) };
}

export async function openReport(db: Db, caller: Caller, id: string): Promise<OpenReport> {
  const report = found((await findReports(db, [id]))[0]);
  const org = await enterOrg(db, caller, report.orgId);
  const standing = standingOf(report, caller, org.role);
  if (!standing.mine && !standing.atDesk) throw new Refusal('not_found');
  if (report.status === 'withdrawn') throw new Refusal('report_withdrawn');
  return { ...standing, org };
}

/** Staff act as the reporter on a report of their own, unless they say that they are at the desk. */
export function sideOf({ mine, atDesk }: Standing, fromDesk: boolean | undefined): 'reporter' | 'desk' {
  return atDesk && (fromDesk || !mine) ? 'desk' : 'reporter';
}

type ReportEvent = Extract<keyof EventPayloads, `report:${string}` | 'message:new'>;
type Tell = <Name extends ReportEvent>(
  name: Name,
  detail: Omit<EventPayloads[Name], 'orgId' | 'reportId' | 'audience'>,
  desks?: readonly Destination[],
) => void;

export function tellerFor({ realtime }: Context, report: ReportFields, reporterId: string | null): Tell {
  return (name, detail, desks = [report.destination]) => {
    const copy = (audience: string) =>
      ({ ...detail, orgId: report.orgId, reportId: report.id, audience }) as EventPayloads[typeof name];
    realtime.emit(
      desks.map((desk) => rooms.desk(report.orgId, desk)),
      name,
      copy('desk'),
    );
    if (reporterId) realtime.emit(rooms.user(reporterId), name, copy('reporter'));
  };
}

interface ReportEdit extends OpenReport {
  tx: Db;
  /** Later than the report's last change, so that a thread has one order whatever the servers' clocks say. */
  now: number;
  /** Sent after the commit. */
  tell: Tell;
}

/** Runs a change to a report, one at a time across all servers. */
export async function editReport<T>(
  context: Context,
  caller: Caller,
  id: string,
  edit: (open: ReportEdit) => Promise<T>,
): Promise<T> {
  const pending: (() => void)[] = [];
  const result = await context.db.transaction().execute(async (tx) => {
    await lockReport(tx, id);
    const open = await openReport(tx, caller, id);
    const { reporterId, orgId, updatedAt } = open.report;
    const reporter = reporterId ? await findMember(tx, orgId, reporterId) : undefined;
    const send = tellerFor(context, open.report, reporter?.userId ?? null);
    const tell: Tell = (...event) => void pending.push(() => send(...event));
    return edit({ ...open, tx, now: Math.max(context.clock.now(), updatedAt + 1), tell });
  });
  for (const send of pending) send();
  return result;
}
