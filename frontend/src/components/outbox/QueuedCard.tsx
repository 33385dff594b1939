import type { Report } from '@campus/domain/schemas/report';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasFailed, refusalOf, type QueuedReport } from '@/services/outbox/item';
import { countOf, formatAge } from '@/utils/format';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Fact } from '../reports/Fact';
import { StatusBadge } from '../reports/StatusBadge';

interface Props {
  item: QueuedReport;
  /** The server's copy, while photos are still to go. */
  report?: Report;
  campus: string | undefined;
  offline: boolean;
  now: number;
  /** Makes it a short entry of a list. */
  onPress?: () => void;
  children?: ReactNode;
}

function StateBadge({ item, report, offline }: Pick<Props, 'item' | 'report' | 'offline'>): ReactElement {
  if (report) return <StatusBadge status={report.status} withdrawn={report.withdrawn} />;
  if (item.delivered) return <Badge tone="safe" label="Delivered" />;
  if (refusalOf(item)) return <Badge tone="danger" label="Not sent" />;
  return <Badge tone="caution" label={offline || hasFailed(item) ? 'Will send when online' : 'Sending…'} />;
}

/** A report that the server has not confirmed in full. */
export function QueuedCard({ item, report, campus, offline, now, onPress, children }: Props): ReactElement {
  const facts = [
    campus,
    `Written ${formatAge(item.writtenAt, now)}`,
    item.photos.length > 0 && countOf(item.photos.length, 'photo'),
    item.locationOff && 'Location off',
    item.anonymous && 'Name hidden',
  ];
  return (
    <Card onPress={onPress}>
      <Row wrap style={styles.head}>
        <AppText variant="heading">{item.categoryName}</AppText>
        <StateBadge item={item} report={report} offline={offline} />
      </Row>
      {item.text.trim() !== '' && <AppText numberOfLines={onPress && 2}>{item.text}</AppText>}
      <AppText variant="small" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {report?.unreadByReporter && <Fact icon="mark-chat-unread" text="Unread" tone="brand" />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
