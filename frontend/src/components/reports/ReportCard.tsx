import { DESK_NAMES, type Side } from '@campus/domain/rules/access';
import { ESCALATE_AFTER_MS } from '@campus/domain/rules/delivery';
import { isStillUrgent } from '@campus/domain/rules/urgency';
import type { Report } from '@campus/domain/schemas/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { countOf, formatAge, formatSpan } from '@/utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Fact } from './Fact';
import { StatusBadge, UrgentBadge } from './StatusBadge';
import { photosArriving, placeName, waitedOffline } from './wording';

interface Props {
  report: Report;
  side: Side;
  now: number;
  selected?: boolean;
  replyNotSent?: boolean;
  onPress: () => void;
}

export function ReportCard({ report, side, now, selected, replyNotSent, onPress }: Props): ReactElement {
  const { text, photos, destination } = report;
  const waitedMs = now - Date.parse(report.createdAt);
  const waiting = side === 'desk' && report.status === 'submitted';
  const urgent = side === 'desk' && isStillUrgent(report);
  const place = placeName(report);
  return (
    <Card tone={selected ? 'brand' : urgent && waiting ? 'danger' : undefined} onPress={onPress} style={styles.card}>
      <Row wrap>
        <AppText variant="strong" style={styles.title}>
          {report.categoryName}
        </AppText>
        <StatusBadge status={report.status} withdrawn={report.withdrawn} />
      </Row>
      {text !== '' && <AppText numberOfLines={2}>{text}</AppText>}
      <Row wrap style={styles.facts}>
        {urgent && <UrgentBadge />}
        {waiting ? (
          <Fact
            icon="hourglass-top"
            text={`Waiting ${formatSpan(waitedMs)}`}
            tone={waitedMs < ESCALATE_AFTER_MS ? 'caution' : 'danger'}
          />
        ) : (
          <Fact icon="schedule" text={formatAge(report.createdAt, now)} />
        )}
        {(side === 'desk' ? report.unreadByStaff : report.unreadByReporter) && (
          <Fact icon="mark-chat-unread" text="Unread" tone="brand" />
        )}
        {replyNotSent && <Fact icon="error-outline" text="Reply not sent" tone="danger" />}
        {waitedOffline(report) && <Fact icon="history" text={`Written ${formatAge(report.writtenAt, now)}`} />}
        <Fact icon={destination === 'security' ? 'shield' : 'build'} text={DESK_NAMES[destination]} />
        {place !== '' && <Fact icon="place" text={place} />}
        {report.expectedPhotos > 0 && (
          <Fact icon="photo-camera" text={photosArriving(report) ?? countOf(photos.length, 'photo')} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  facts: { columnGap: space.md, rowGap: space.xs },
});
