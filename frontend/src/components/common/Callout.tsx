import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors, type Tone } from '@/theme';
import { messageOf } from '@/utils/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void } | null;
  children?: ReactNode;
}

/** A tinted line of news within a page. */
export function Callout({ text, tone = 'brand', icon = 'info-outline', action, children }: Props): ReactElement {
  const backgroundColor = useColors()[tone].tint;
  return (
    <Stack gap="sm" role={tone === 'danger' ? 'alert' : undefined} style={[styles.callout, { backgroundColor }]}>
      <Row wrap>
        <Icon name={icon} size={20} tone={tone} />
        <AppText variant="small" tone={tone} style={styles.text}>
          {text}
        </AppText>
        {action && <Button {...action} size="small" variant="outlined" tone={tone} />}
      </Row>
      {children}
    </Stack>
  );
}

/** Shows nothing when there is no error. */
export function ErrorCallout({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement | null {
  if (!error) return null;
  return (
    <Callout
      tone="danger"
      icon="error-outline"
      text={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: radius.inner },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
