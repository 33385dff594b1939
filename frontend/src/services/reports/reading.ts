import type { Side } from '@campus/domain/rules/access';
import type { Message, ReportDetail } from '@campus/domain/schemas/report';

const timeOf = (instant: string | null | undefined): number => (instant ? Date.parse(instant) : 0);

export function isFromSide({ authorRole }: Message, side: Side): boolean {
  return (authorRole === 'reporter') === (side === 'reporter');
}

function isUnread(report: ReportDetail, side: Side): boolean {
  return side === 'desk' ? report.unreadByStaff : report.unreadByReporter;
}

/** The user's own mark, or 0. A copy that release 0.1.0 cached has none. */
export function markOf(report: Partial<ReportDetail>, side: Side): number {
  return timeOf(report.readUpTo?.[side]);
}

/** The time up to which the user need not read, by the server's account. */
export function settledUpTo(report: ReportDetail, side: Side): number {
  return isUnread(report, side) ? markOf(report, side) : timeOf(report.updatedAt);
}

/** How far the thread has been on screen: to just before the first message that is unseen, or that has not loaded. */
export function seenUpTo(report: ReportDetail, messages: readonly Message[], firstUnseen: Message | undefined): number {
  const loaded = timeOf(messages.at(-1)?.createdAt ?? report.createdAt);
  return Math.min(
    timeOf(report.updatedAt),
    timeOf(report.lastMessageAt) > loaded ? loaded : Infinity,
    firstUnseen ? timeOf(firstUnseen.createdAt) - 1 : Infinity,
  );
}

/** Whether moving the mark to `upTo` would tell the server anything. */
export function isMarkDue(report: ReportDetail, side: Side, upTo: number): boolean {
  const mark = markOf(report, side);
  if (side === 'desk' && (report.seenAt === null || mark === 0)) return true;
  const changed = side === 'reporter' && timeOf(report.history.at(-1)?.createdAt) > mark;
  return upTo > mark && (isUnread(report, side) || changed);
}

/** What became of the last message of the user's side, beyond reaching the server. */
export function receiptOf(report: ReportDetail, message: Message, side: Side): 'read' | 'undeliverable' | undefined {
  const known = timeOf(report.updatedAt) >= timeOf(message.createdAt);
  if (known && !isUnread(report, side === 'desk' ? 'reporter' : 'desk')) return 'read';
  return side === 'desk' && report.reporterLeft ? 'undeliverable' : undefined;
}
