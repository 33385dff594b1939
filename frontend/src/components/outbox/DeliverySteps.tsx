import { STATUS_LABELS } from '@campus/domain/rules/status';
import type { Report } from '@campus/domain/schemas/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

/** Each tick stands for something that happened. `report` is the server's copy, if there is one. */
export function DeliverySteps({ report, saved }: { report?: Report; saved: boolean }): ReactElement {
  const handled = report !== undefined && report.status !== 'submitted';
  const steps = [
    ...(saved || !report ? [{ label: 'Saved on this phone', done: saved }] : []),
    { label: 'Delivered', done: report !== undefined },
    { label: 'Seen by staff', done: Boolean(report?.seenAt) },
    ...(handled ? [{ label: STATUS_LABELS[report.status], done: true }] : []),
  ];
  return (
    <Row wrap role="list" aria-live="polite" style={styles.steps}>
      {steps.map(({ label, done }) => (
        <Row key={label} gap="xs" role="listitem" accessible aria-label={`${label}: ${done ? 'yes' : 'not yet'}`}>
          <Icon name={done ? 'check-circle' : 'radio-button-unchecked'} size={18} tone={done ? 'safe' : undefined} />
          <AppText variant={done ? 'label' : 'small'} tone={done ? 'safe' : 'muted'}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ steps: { columnGap: space.md, rowGap: space.xs } });
