import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { refusalOf, type QueuedReport } from '@/services/outbox/item';
import { countOf, formatAge } from '@/utils/format';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';

interface Props {
  item: QueuedReport;
  offline: boolean;
  now: number;
  /** Makes it a short entry of a list. */
  onPress?: () => void;
  children?: ReactNode;
}

function StateBadge({ item, offline }: Pick<Props, 'item' | 'offline'>): ReactElement {
  if (refusalOf(item)) return <Badge tone="danger" label="Not sent" />;
  const failed = [item, ...item.photos].some(({ failures }) => failures > 0);
  return <Badge tone="caution" label={offline || failed ? 'Will send when online' : 'Sending…'} />;
}

/** A report that the server has not confirmed. */
export function QueuedCard({ item, offline, now, onPress, children }: Props): ReactElement {
  const facts = [
    `Written ${formatAge(item.writtenAt, now)}`,
    item.photos.length > 0 && countOf(item.photos.length, 'photo'),
    item.locationOff && 'Location off',
    item.anonymous && 'Name hidden',
  ];
  return (
    <Card onPress={onPress}>
      <Row wrap style={styles.head}>
        <AppText variant="heading">{item.categoryName}</AppText>
        <StateBadge item={item} offline={offline} />
      </Row>
      {item.text.trim() !== '' && <AppText numberOfLines={onPress && 2}>{item.text}</AppText>}
      <AppText variant="small" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
