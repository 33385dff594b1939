import { isExpired } from '@campus/domain/rules/alertLife';
import type { Alert } from '@campus/domain/schemas/alert';
import type { ReactElement, ReactNode } from 'react';
import { themedStyles } from '@/theme';
import { formatAge, formatTime } from '@/utils/format';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { LinkedText } from '../common/LinkedText';
import { joinFacts } from '../reports/wording';
import { SEVERITY_LOOKS } from './severity';

interface Props {
  alert: Alert;
  now: number;
  /** For someone who is in several organizations. */
  orgName?: string;
  children?: ReactNode;
}

export function AlertCard({ alert, now, orgName, children }: Props): ReactElement {
  const styles = useStyles();
  const expired = isExpired(alert, now);
  const { label, tone } = SEVERITY_LOOKS[alert.severity];
  const ink = expired ? 'muted' : undefined;
  return (
    <Stack role="article" aria-label={alert.title}>
      <Card tone={alert.severity === 'emergency' && !expired ? tone : undefined} style={expired && styles.expired}>
        <Row wrap style={styles.head}>
          <Badge label={expired ? `${label} · Expired` : label} tone={expired ? 'neutral' : tone} />
          <AppText variant="small" tone="muted">
            {formatAge(alert.createdAt, now)}
          </AppText>
        </Row>
        <Stack gap="xs">
          <AppText variant="heading" tone={ink}>
            {alert.title}
          </AppText>
          <LinkedText text={alert.body} tone={ink} />
        </Stack>
        <Row>
          <Icon name="schedule" size={16} />
          <AppText variant="small" tone="muted" style={styles.fact}>
            {joinFacts(`${expired ? 'Ended' : 'Until'} ${formatTime(alert.expiresAt, now)}`, orgName)}
          </AppText>
        </Row>
        {children}
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  expired: { backgroundColor: colors.fill },
  head: { justifyContent: 'space-between' },
  fact: { flex: 1 },
}));
