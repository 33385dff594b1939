import type { Side } from '@campus/domain/rules/access';
import type { Db, NewsRow } from '../../database/tables';
import { marksOfReports, newsOfReports } from '../../repository/reportNews';

/** Who has read what of some reports. With no `userId`, each answers for whoever on that side has read furthest. */
export interface ReadState {
  markOf: (reportId: string, side: Side, userId?: string) => number | null;
  unread: (reportId: string, side: Side, userId?: string) => NewsRow[];
}

export const NOTHING_READ: ReadState = { markOf: () => null, unread: () => [] };

export async function readStateOf(db: Db, reportIds: string[]): Promise<ReadState> {
  const news = await newsOfReports(db, reportIds);
  const marks = await marksOfReports(db, reportIds);

  const markOf: ReadState['markOf'] = (reportId, side, userId) => {
    const own = marks.filter(
      (mark) => mark.reportId === reportId && mark.side === side && (userId ?? mark.userId) === mark.userId,
    );
    return own.length > 0 ? Math.max(...own.map(({ upTo }) => upTo)) : null;
  };
  return {
    markOf,
    unread: (reportId, side, userId) =>
      news.filter(
        (row) => row.reportId === reportId && row.side === side && row.at > (markOf(reportId, side, userId) ?? 0),
      ),
  };
}
