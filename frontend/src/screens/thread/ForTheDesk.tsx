import { OPEN_STATUSES } from '@campus/domain/rules/status';
import type { Report } from '@campus/domain/schemas/report';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { CallerDetails } from '@/components/console/CallerDetails';
import { useSetUrgency } from '@/hooks/reports/useReports';

/** What staff get at the foot of a report. */
export function ForTheDesk({ report }: { report: Report }): ReactElement {
  const urgency = useSetUrgency(report);
  return (
    <>
      <CallerDetails phone={report.reporterPhone} note={report.responderNote}>
        {OPEN_STATUSES.includes(report.status) && (
          <Button
            label={report.urgent ? 'Mark not urgent' : 'Mark urgent'}
            size="small"
            variant="outlined"
            busy={urgency.isPending}
            onPress={() => urgency.mutate(!report.urgent)}
          />
        )}
      </CallerDetails>
      <ErrorCallout error={urgency.error} />
    </>
  );
}
