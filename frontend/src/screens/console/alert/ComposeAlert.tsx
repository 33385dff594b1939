import { isExpired } from '@campus/domain/rules/alertLife';
import { LIMITS } from '@campus/domain/rules/limits';
import { severitySchema } from '@campus/domain/schemas/alert';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SEVERITY_LOOKS } from '@/components/alerts/severity';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Chip';
import { FormField } from '@/components/common/Field';
import { SectionLabel } from '@/components/common/ListRow';
import { DraftNote } from '@/components/drafts/DraftNote';
import { useAlertClock, useRecentAlerts } from '@/hooks/alerts/useAlerts';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { COLUMN_WIDTH, space } from '@/theme';
import { formatTime } from '@/utils/format';
import { AlertItem } from '../../alerts/AlertItem';
import { expiryOf, UNITS, type AlertForm } from './alertForm';
import { ConfirmAlert } from './ConfirmAlert';
import { useAlertDraft } from './useAlertDraft';

const SEVERITIES = severitySchema.options.map((value) => ({
  value,
  label: SEVERITY_LOOKS[value].label,
  tone: SEVERITY_LOOKS[value].tone,
}));

function Composer({ now }: { now: number }): ReactElement {
  const { form, clientIdFor, leftAt, discard } = useAlertDraft();
  const { control, handleSubmit, setValue, watch, trigger, formState } = form;
  const [review, setReview] = useState<{ alert: AlertForm; clientId: string } | null>(null);
  const [sentTitle, setSentTitle] = useState<string | null>(null);
  const values = watch();
  const expiry = expiryOf(values, now);

  const openReview = handleSubmit((alert) => {
    setSentTitle(null);
    setReview({ alert, clientId: clientIdFor(alert) });
  });

  return (
    <Card>
      <AppText variant="subtitle">Compose Alert</AppText>
      <DraftNote leftAt={leftAt} onDiscard={discard} />
      <Choices
        label="Severity"
        options={SEVERITIES}
        value={values.severity}
        onChange={(to) => setValue('severity', to)}
      />
      <FormField control={control} name="title" label="Title" limit={LIMITS.alertTitle} />
      <FormField control={control} name="body" label="Message" multiline numberOfLines={4} limit={LIMITS.alertBody} />
      <FormField
        control={control}
        name="amount"
        label="Expires after"
        inputMode="decimal"
        hint={expiry ? `${values.amount} ${values.unit}: until ${formatTime(expiry, now)}` : undefined}
      />
      <Choices
        label="Unit of time"
        options={UNITS.map((unit) => ({ value: unit, label: unit }))}
        value={values.unit}
        onChange={(unit) => {
          setValue('unit', unit);
          if (formState.errors.amount) void trigger('amount');
        }}
      />
      {sentTitle && !values.title && <Callout tone="safe" icon="check-circle" text={`“${sentTitle}” was sent.`} />}
      <Button label="Review and send" size="large" icon="campaign" onPress={() => void openReview()} />
      {review && (
        <ConfirmAlert
          {...review}
          onClose={() => setReview(null)}
          onSent={() => {
            setSentTitle(review.alert.title);
            setReview(null);
            discard();
          }}
        />
      )}
    </Card>
  );
}

export function ComposeAlert(): ReactElement {
  const { id } = useOrg();
  const recent = useRecentAlerts();
  const now = useAlertClock(recent);
  const active = recent.filter((alert) => alert.orgId === id && !isExpired(alert, now));
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      <Composer key={id} now={now} />
      {active.length > 0 && <SectionLabel>Active now</SectionLabel>}
      {active.map((alert) => (
        <AlertItem key={alert.id} alert={alert} now={now} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
