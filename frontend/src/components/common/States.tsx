import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space, useColors } from '@/theme';
import { messageOf } from '@/utils/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';

export function Spinner(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useColors().brand.text} style={styles.state} />;
}

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.state}>
      <Icon name={icon} size={56} color={useColors().outline} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {hint && (
        <AppText tone="muted" centered>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} variant="outlined" style={styles.action} />}
    </Stack>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** What is known, even if it is stale; else why it is not; else a spinner. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-off"
      title="This could not be loaded"
      hint={messageOf(query.error)}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', padding: space.xxl },
  action: { marginTop: space.sm },
});
