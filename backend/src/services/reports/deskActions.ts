import { Refusal } from '@campus/domain/contract/errors';
import { DESTINATIONS, type Destination } from '@campus/domain/rules/access';
import { acceptsMessages, nextStatuses, STATUS_LABELS, type ReportStatus } from '@campus/domain/rules/status';
import type { ReportDetail, statusChange } from '@campus/domain/schemas/report';
import type * as z from 'zod';
import { flag } from '../../database/tables';
import { newId } from '../../gateways/secrets';
import { deleteNews, deleteReadNews } from '../../repository/reportNews';
import { changesOf, insertChange, saveReport } from '../../repository/reports';
import type { Caller, Context } from '../context';
import { escalationTime, needsEscalation } from './escalation';
import { addNews } from './readMarks';
import { editReport } from './reportAccess';
import { reportDetail } from './reportViews';

function requireDesk(atDesk: boolean): void {
  if (!atDesk) throw new Refusal('wrong_role', 'Only staff at this report’s desk can do this.');
}

export function changeStatus(
  context: Context,
  caller: Caller,
  id: string,
  { status, from }: z.output<typeof statusChange>,
): Promise<ReportDetail> {
  return editReport(context, caller, id, async (open) => {
    const { tx, report, atDesk, now, announce } = open;
    requireDesk(atDesk);
    const current = report.status as ReportStatus;
    const overtaken = from !== undefined && from !== current;
    if (overtaken || (status === current && current !== 'submitted')) {
      const winner = (await changesOf(tx, id)).findLast((change) => change.status)?.byName ?? 'Someone else';
      const reason = `${winner} already set this report to ${STATUS_LABELS[current]}.`;
      throw new Refusal(overtaken ? 'conflict' : 'wrong_status', reason);
    }
    if (!nextStatuses(current).includes(status)) {
      throw new Refusal(
        'wrong_status',
        `A report cannot go from ${STATUS_LABELS[current]} to ${STATUS_LABELS[status]}.`,
      );
    }
    await insertChange(tx, { id: newId(), reportId: id, byId: caller.id, status, destination: null, createdAt: now });
    const changed = await saveReport(tx, report, { status, escalateAt: null, updatedAt: now });
    await addNews(tx, report, 'reporter', 'status', now);
    await deleteNews(tx, { reportId: id, side: 'desk', kind: 'new' });
    await deleteReadNews(tx, 'desk', { reportId: id });
    announce('report:status', { status });
    return reportDetail(tx, { ...open, report: changed });
  });
}

export function handOverReport(context: Context, caller: Caller, id: string, destination: Destination): Promise<void> {
  return editReport(context, caller, id, async ({ tx, report, atDesk, now, announce }) => {
    requireDesk(atDesk);
    if (report.destination === destination) return;
    if (!acceptsMessages(report.status as ReportStatus))
      throw new Refusal('wrong_status', 'A closed report cannot be handed over.');
    await insertChange(tx, { id: newId(), reportId: id, byId: caller.id, status: null, destination, createdAt: now });
    // Nobody at the new desk has seen it.
    await saveReport(tx, report, {
      destination,
      seenAt: null,
      escalateAt: await escalationTime(tx, { ...report, destination }, now),
      updatedAt: now,
    });
    await deleteNews(tx, { reportId: id, side: 'desk', kind: 'new' });
    await addNews(tx, report, 'desk', 'handover', now);
    announce('report:handover', { destination }, DESTINATIONS);
  });
}

export function setUrgency(context: Context, caller: Caller, id: string, raised: boolean): Promise<ReportDetail> {
  return editReport(context, caller, id, async (open) => {
    const { tx, report, atDesk, now, announce } = open;
    requireDesk(atDesk);
    const urgent = flag(raised);
    if (report.urgent === urgent) return reportDetail(tx, open);
    if (!acceptsMessages(report.status as ReportStatus))
      throw new Refusal('wrong_status', 'A closed report cannot be changed.');
    // Whoever raises it is looking at it. So a mail that is planned stays as it is, and only a first one is added.
    const escalateAt = needsEscalation(report)
      ? report.escalateAt
      : await escalationTime(tx, { ...report, urgent }, now);
    const changed = await saveReport(tx, report, { urgent, escalateAt, updatedAt: now });
    announce('report:updated', {});
    return reportDetail(tx, { ...open, report: changed });
  });
}
