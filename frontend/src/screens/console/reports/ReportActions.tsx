import { otherDesk, DESK_NAMES } from '@campus/domain/rules/access';
import { acceptsMessages, nextStatuses, type ReportStatus } from '@campus/domain/rules/status';
import type { Report } from '@campus/domain/schemas/report';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { Row, Stack } from '@/components/common/Layout';
import { ConfirmSheet } from '@/components/common/Sheet';
import { useChangeStatus, useHandOver } from '@/hooks/reports/useReports';
import { useShortcuts } from '@/hooks/device/useShortcuts';
import { space } from '@/theme';

const ADVANCE_LABELS: Record<ReportStatus, string> = {
  submitted: 'Acknowledge',
  acknowledged: 'Mark in progress',
  in_progress: 'Mark resolved',
  resolved: 'Close report',
  closed: '',
};

const SETTLE_MS = 600;

/** The button's meaning changes with the status, so a double click, or one meant for the old status, must not count. */
function useJustChanged(status: ReportStatus): boolean {
  const [settled, setSettled] = useState(status);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(status), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [status]);
  return settled !== status;
}

interface Props {
  report: Report;
  leading: ReactNode;
  onHandedOver: (deskName: string) => void;
}

export function ReportActions({ report, leading, onHandedOver }: Props): ReactElement {
  const [handingTo, setHandingTo] = useState<Report['destination']>();
  const otherName = DESK_NAMES[handingTo ?? otherDesk(report.destination)];
  const change = useChangeStatus(report);
  const handOver = useHandOver(report, () => {
    setHandingTo(undefined);
    onHandedOver(otherName);
  });
  const justChanged = useJustChanged(report.status);
  const [next, back] = nextStatuses(report.status);

  function set(status: ReportStatus | undefined): void {
    if (status && !justChanged && !change.isPending) change.mutate(status);
  }
  useShortcuts({ Enter: () => set(next) });

  return (
    <Stack gap="sm" style={styles.actions}>
      <Row wrap gap="xs">
        {leading}
        {next && (
          <Button
            label={ADVANCE_LABELS[report.status]}
            size="small"
            busy={change.isPending}
            disabled={justChanged}
            onPress={() => set(next)}
            style={styles.next}
          />
        )}
        {back && (
          <Button label="Reopen" size="small" variant="outlined" disabled={justChanged} onPress={() => set(back)} />
        )}
        {acceptsMessages(report.status) && (
          <Button
            label={`Hand to ${otherName}`}
            size="small"
            variant="bare"
            onPress={() => setHandingTo(otherDesk(report.destination))}
          />
        )}
      </Row>
      <ErrorCallout error={change.error} />
      <ConfirmSheet
        visible={handingTo !== undefined}
        title={`Hand to ${otherName}?`}
        text={`The report and its thread move to ${otherName}. Staff who work only at this desk will no longer see it.`}
        confirmLabel="Hand over"
        tone="brand"
        busy={handOver.isPending}
        error={handOver.error}
        onConfirm={() => handingTo && handOver.mutate(handingTo)}
        onClose={() => setHandingTo(undefined)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.md, paddingVertical: space.xs },
  next: { flexGrow: 1, maxWidth: 240 },
});
