import { LIMITS } from '@campus/domain/rules/limits';
import { DAY, SECOND } from '@campus/domain/rules/time';
import { alarmClosure, type Escort } from '@campus/domain/schemas/escort';
import type { Place } from '@campus/domain/schemas/place';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button, IconButton } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { Row } from '@/components/common/Layout';
import { EscortBadges } from '@/components/escort/EscortBadges';
import { EscortFacts } from '@/components/escort/EscortFacts';
import { alarmReason } from '@/components/escort/wording';
import { useDraftForm } from '@/hooks/drafts/useDraftForm';
import { useAcknowledgeAlarm, useCloseAlarm } from '@/hooks/escorts/useEscortDesk';
import { useServerNow } from '@/hooks/device/useNow';
import { space } from '@/theme';
import { formatTime } from '@/utils/format';

function AlarmCard({ escort, onClosed }: { escort: Escort; onClosed: () => void }): ReactElement | null {
  const acknowledge = useAcknowledgeAlarm();
  const close = useCloseAlarm(escort.id);
  const { form, discard } = useDraftForm({
    key: `alarmNote/${escort.id}`,
    keepMs: DAY,
    needs: { orgId: escort.orgId, right: 'security' },
    resolver: zodResolver(alarmClosure),
    saved: { note: '' },
  });
  const { control, handleSubmit } = form;
  const { alarm } = escort;
  if (!alarm) return null;

  // Closing takes this card off the screen, so a callback given to `mutate` would never run.
  const submit = handleSubmit((note) =>
    close
      .mutateAsync(note)
      .then(discard)
      .then(onClosed, () => undefined),
  );
  return (
    <Card tone="danger" style={styles.alarm}>
      <AppText variant="strong" tone="danger">{`${alarmReason(escort)} at ${formatTime(alarm.raisedAt)}`}</AppText>
      {alarm.walkerSafeAt && (
        <AppText variant="small">{`Pressed “I’m safe” at ${formatTime(alarm.walkerSafeAt)}. Tracking has stopped.`}</AppText>
      )}
      <ErrorCallout error={close.error ?? acknowledge.error} />
      {alarm.acknowledgedAt ? (
        <>
          <AppText variant="small">{`Acknowledged by ${alarm.acknowledgedBy} at ${formatTime(alarm.acknowledgedAt)}.`}</AppText>
          <FormField
            control={control}
            name="note"
            label="What happened?"
            hint={escort.endedAt ? undefined : 'Closing the alarm ends the escort and its tracking.'}
            limit={LIMITS.alarmNote}
            multiline
          />
          <Button label="Close alarm" busy={close.isPending} onPress={() => void submit()} />
        </>
      ) : (
        <Button
          label="Acknowledge"
          tone="danger"
          busy={acknowledge.isPending}
          onPress={() => acknowledge.mutate(escort.id)}
        />
      )}
    </Card>
  );
}

interface Props {
  escort: Escort;
  places: Place[];
  onBack: () => void;
}

export function EscortDetail({ escort, places, onBack }: Props): ReactElement {
  const now = useServerNow(SECOND);
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Row gap="xs" style={styles.bar}>
        <IconButton label="All escorts" icon="arrow-back" onPress={onBack} />
        <AppText variant="subtitle" style={styles.name}>
          {escort.userName}
        </AppText>
      </Row>
      <EscortBadges escort={escort} />
      <EscortFacts escort={escort} places={places} now={now} />
      <AlarmCard escort={escort} onClosed={onBack} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, padding: space.gutter, paddingTop: space.sm },
  bar: { marginLeft: -space.md },
  name: { flex: 1 },
  alarm: { gap: space.sm, padding: space.lg },
});
