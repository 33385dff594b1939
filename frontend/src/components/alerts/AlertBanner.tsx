import type { Alert } from '@campus/domain/schemas/alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Stack } from '../common/Layout';
import { SEVERITY_LOOKS } from './severity';

interface Props {
  alert: Alert;
  orgName?: string;
  onPress: () => void;
}

/** Kept low, so that Report a Problem stays on a small screen. */
export function AlertBanner({ alert, orgName, onPress }: Props): ReactElement {
  const { label, tone, icon } = SEVERITY_LOOKS[alert.severity];
  return (
    <Card tone={tone} onPress={onPress} style={styles.banner}>
      <Icon name={icon} tone={tone} />
      <Stack fill style={styles.words}>
        <AppText variant="caption" tone={tone} numberOfLines={1}>
          {orgName ? `${label} · ${orgName}` : label}
        </AppText>
        <AppText variant="strong">{alert.title}</AppText>
        {alert.severity === 'emergency' && (
          <AppText variant="small" numberOfLines={2}>
            {alert.body}
          </AppText>
        )}
      </Stack>
      <Icon name="chevron-right" tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md, paddingHorizontal: space.lg },
  words: { gap: 0 },
});
