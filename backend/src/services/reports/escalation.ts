import { ESCALATE_AFTER_MS } from '@campus/domain/rules/delivery';
import type { Db, ReportRow } from '../../database/tables';
import { staffedDesks } from '../organizations/deskPresence';

type Standing = Pick<ReportRow, 'orgId' | 'destination' | 'status' | 'urgent'>;

/** Staff are mailed about a waiting report if it is for security, or urgent. */
export function needsEscalation({ status, destination, urgent }: Standing): boolean {
  return status === 'submitted' && (destination === 'security' || urgent === 1);
}

/** When staff are mailed about a report that stands so from now: at once if it is urgent and its desk is empty. */
export async function escalationTime(db: Db, report: Standing, now: number): Promise<number | null> {
  if (!needsEscalation(report)) return null;
  const unwatched = report.urgent && !(await staffedDesks(db, report.orgId, now))[report.destination];
  return unwatched ? now : now + ESCALATE_AFTER_MS;
}
