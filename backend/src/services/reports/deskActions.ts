import { Refusal } from '@campus/domain/contract/errors';
import { DESTINATIONS, type Destination } from '@campus/domain/rules/access';
import { acceptsMessages, nextStatuses, STATUS_LABELS, type ReportStatus } from '@campus/domain/rules/status';
import type { ReportDetail, statusChange } from '@campus/domain/schemas/report';
import type * as z from 'zod';
import { newId } from '../../gateways/secrets';
import { deleteNews, deleteReadNews } from '../../repository/reportNews';
import { changesOf, insertChange, saveReport } from '../../repository/reports';
import type { Caller, Context } from '../context';
import { addNews } from './readMarks';
import { editReport } from './reportAccess';
import { escalationTime } from './reportIntake';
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
    const waiting = report.status === 'submitted';
    await insertChange(tx, { id: newId(), reportId: id, byId: caller.id, status: null, destination, createdAt: now });
    // Nobody at the new desk has seen it.
    await saveReport(tx, report, {
      destination,
      seenAt: null,
      escalateAt: waiting ? escalationTime(destination, now) : null,
      updatedAt: now,
    });
    await deleteNews(tx, { reportId: id, side: 'desk', kind: 'new' });
    await addNews(tx, report, 'desk', 'handover', now);
    announce('report:handover', { destination }, DESTINATIONS);
  });
}
