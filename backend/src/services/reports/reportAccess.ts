import { Refusal } from '@campus/domain/contract/errors';
import type { EventPayloads } from '@campus/domain/contract/events';
import { isSecurityStaff, worksAt, type Destination, type Role, type Side } from '@campus/domain/rules/access';
import type { Db } from '../../database/tables';
import { findMember } from '../../repository/members';
import type { MemberOrg } from '../../repository/orgs';
import { findReports, lockReport, type NamedReport, type ReportFields } from '../../repository/reports';
import { requireMembership, found } from '../organizations/access';
import { rooms, type Caller, type Context } from '../context';

/** A report, with the sides from which one caller may see it. Staff who wrote it are on both. */
export interface ReportAccess {
  report: NamedReport;
  callerId: string;
  mine: boolean;
  atDesk: boolean;
  /** At its desk, and security staff. */
  responds: boolean;
}

export interface OpenReport extends ReportAccess {
  org: MemberOrg;
}

export function accessTo(report: NamedReport, caller: Caller, role: Role): ReportAccess {
  return {
    report,
    callerId: caller.id,
    mine: report.reporterId === caller.id,
    atDesk: worksAt(role, report.destination),
    responds: worksAt(role, report.destination) && isSecurityStaff(role),
  };
}

export async function openReport(db: Db, caller: Caller, id: string): Promise<OpenReport> {
  const report = found((await findReports(db, [id]))[0]);
  const org = await requireMembership(db, caller, report.orgId);
  const access = accessTo(report, caller, org.role);
  if (!access.mine && !access.atDesk) throw new Refusal('not_found');
  if (report.status === 'withdrawn') throw new Refusal('report_withdrawn');
  return { ...access, org };
}

/** Staff act as the reporter on a report of their own, unless they say that they are at the desk. */
export function sideOf({ mine, atDesk }: ReportAccess, fromDesk: boolean | undefined): Side {
  return atDesk && (fromDesk || !mine) ? 'desk' : 'reporter';
}

type ReportEvent = Extract<keyof EventPayloads, `report:${string}` | 'message:new'>;
type Announce = <Name extends ReportEvent>(
  name: Name,
  detail: Omit<EventPayloads[Name], 'orgId' | 'reportId' | 'audience'>,
  desks?: readonly Destination[],
) => void;

/** Gives the function that sends this report's events to its desk and, if named, to its reporter. */
export function reportAnnouncer({ realtime }: Context, report: ReportFields, reporterId: string | null): Announce {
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
  announce: Announce;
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
    const send = reportAnnouncer(context, open.report, reporter?.userId ?? null);
    const announce: Announce = (...event) => void pending.push(() => send(...event));
    return edit({ ...open, tx, now: Math.max(context.clock.now(), updatedAt + 1), announce });
  });
  for (const send of pending) send();
  return result;
}
