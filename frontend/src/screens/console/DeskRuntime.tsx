import { useChimeForMissedReports, useReportEvents } from '@/hooks/reports/useReportEvents';

/** Mounted for as long as anyone is signed in, staff or not. */
export function DeskRuntime(): null {
  useReportEvents();
  useChimeForMissedReports();
  return null;
}
