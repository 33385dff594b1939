import type { Side } from '@campus/domain/rules/access';
import { MAIL_REPLY_AFTER_MS } from '@campus/domain/rules/delivery';
import { DAY } from '@campus/domain/rules/time';
import type { seenRequest } from '@campus/domain/schemas/report';
import type * as z from 'zod';
import type { Db, NewsRow } from '../../database/tables';
import { deleteReadNews, deleteStatusNews, saveMark, saveNews } from '../../repository/reportNews';
import { saveReport, type ReportFields } from '../../repository/reports';
import type { Caller, Context } from '../context';
import { epochOf } from '../instants';
import { editReport, sideOf } from './reportAccess';
import { readStateOf } from './readState';

/** How long a reply to a resolved report stays unread for the colleagues of someone who has read it. */
const READ_NEWS_MS = DAY;
const STATUS_NEWS_MS = 7 * DAY;

/** Gives one side of a report something to read. */
export function addNews(tx: Db, report: ReportFields, side: Side, kind: NewsRow['kind'], at: number): Promise<void> {
  const mailAt = side === 'reporter' && kind === 'reply' ? at + MAIL_REPLY_AFTER_MS : null;
  return saveNews(tx, { reportId: report.id, orgId: report.orgId, side, kind, at, mailAt });
}

/** Moves the caller's own mark. It announces only what others can notice, since each announcement makes them read again. */
export function markReportSeen(
  context: Context,
  caller: Caller,
  id: string,
  { fromDesk, upTo: asked }: NonNullable<z.output<typeof seenRequest>>,
): Promise<void> {
  return editReport(context, caller, id, async (open) => {
    const { tx, report, now, announce } = open;
    const side = sideOf(open, fromDesk);
    const firstSight = side === 'desk' && report.seenAt === null;
    if (firstSight) await saveReport(tx, report, { seenAt: now });

    const read = await readStateOf(tx, [id]);
    const upTo = Math.min(report.updatedAt, asked ? epochOf(asked) : Infinity);
    if (upTo > (read.markOf(id, side, caller.id) ?? 0))
      await saveMark(tx, { reportId: id, side, userId: caller.id, upTo });
    const anyRead = read.unread(id, side, caller.id).some(({ at }) => at <= upTo);
    // The reporter is one person, and nobody has anything left to do on a closed report.
    if (anyRead && (side === 'reporter' || report.status === 'closed'))
      await deleteReadNews(tx, side, { reportId: id });
    if (firstSight || anyRead) announce('report:updated', {});
  });
}

export async function forgetOldNews(db: Db, now: number): Promise<void> {
  await deleteReadNews(db, 'desk', { before: now - READ_NEWS_MS });
  await deleteStatusNews(db, now - STATUS_NEWS_MS);
}
