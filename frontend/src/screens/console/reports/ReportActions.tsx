import { otherDesk, DESK_NAMES } from '@campus/domain/rules/access';
import { acceptsMessages, nextStatuses, STATUS_LABELS, type ReportStatus } from '@campus/domain/rules/status';
import { SECOND } from '@campus/domain/rules/time';
import type { Report, ReportDetail } from '@campus/domain/schemas/report';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { Row, Stack } from '@/components/common/Layout';
import { ConfirmSheet } from '@/components/common/Sheet';
import { useAccount } from '@/hooks/account/useAccount';
import { useJustChanged } from '@/hooks/device/useJustChanged';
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

/** For this long after a colleague's change, a press was probably meant for the button that was there before. */
const OVERTAKEN_MS = 3 * SECOND;

interface Question {
  from: ReportStatus;
  to: ReportStatus;
  label: string;
  text: string;
}

interface Props {
  report: ReportDetail;
  leading: ReactNode;
  onHandedOver: (deskName: string) => void;
}

export function ReportActions({ report, leading, onHandedOver }: Props): ReactElement {
  const [handingTo, setHandingTo] = useState<Report['destination']>();
  const otherName = DESK_NAMES[handingTo ?? otherDesk(report.destination)];
  const [question, setQuestion] = useState<Question>();
  const change = useChangeStatus({ ...report, status: question?.from ?? report.status });
  const handOver = useHandOver(report, () => {
    setHandingTo(undefined);
    onHandedOver(otherName);
  });
  const { displayName } = useAccount().user;
  const latest = report.history.findLast(({ kind }) => kind === 'status');
  const colleague = latest?.byName === displayName ? undefined : latest?.byName;
  const overtaken = useJustChanged(latest?.id, OVERTAKEN_MS) && colleague !== undefined;
  const [next, back] = nextStatuses(report.status);

  function set(to: ReportStatus | undefined, label: string): void {
    if (!to || change.isPending) return;
    if (to !== 'closed' && !overtaken) return change.mutate(to);
    const lines = [
      colleague && `${colleague} ${overtaken ? 'has just set' : 'set'} this report to ${STATUS_LABELS[report.status]}.`,
      to === 'closed' && 'A closed report takes no more messages, and cannot be reopened.',
    ];
    setQuestion({ from: report.status, to, label, text: lines.filter(Boolean).join(' ') });
  }
  const advance = (): void => set(next, ADVANCE_LABELS[report.status]);
  const dismiss = (): void => setQuestion(undefined);
  useShortcuts({ Enter: advance });

  return (
    <Stack gap="sm" style={styles.actions}>
      <Row wrap gap="xs">
        {leading}
        {next && (
          <Button
            label={ADVANCE_LABELS[report.status]}
            size="small"
            busy={change.isPending}
            onPress={advance}
            style={styles.next}
          />
        )}
        {back && <Button label="Reopen" size="small" variant="outlined" onPress={() => set(back, 'Reopen')} />}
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
      {question && (
        <ConfirmSheet
          visible
          title={`${question.label}?`}
          text={question.text}
          confirmLabel={question.to === 'closed' ? 'Close for good' : `Set to ${STATUS_LABELS[question.to]}`}
          tone={question.to === 'closed' ? 'danger' : 'brand'}
          busy={change.isPending}
          onConfirm={() => change.mutate(question.to, { onSettled: dismiss })}
          onClose={dismiss}
        />
      )}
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
