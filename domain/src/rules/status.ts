export const REPORT_STATUSES = ['submitted', 'acknowledged', 'in_progress', 'resolved', 'closed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const OPEN_STATUSES: readonly ReportStatus[] = ['submitted', 'acknowledged', 'in_progress'];

export const STATUS_LABELS: Record<ReportStatus, string> = {
  submitted: 'Submitted',
  acknowledged: 'Acknowledged',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

const NEXT: Record<ReportStatus, readonly ReportStatus[]> = {
  submitted: ['acknowledged'],
  acknowledged: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['closed', 'in_progress'],
  closed: [],
};

/** The statuses that staff may set next, the usual one first. */
export function nextStatuses(status: ReportStatus): readonly ReportStatus[] {
  return NEXT[status];
}

export function canWithdraw(status: ReportStatus): boolean {
  return status === 'submitted';
}

export function acceptsMessages(status: ReportStatus): boolean {
  return status !== 'closed';
}
