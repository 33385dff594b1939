import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import { Screen } from './Screen';

interface Props {
  icon: IconName;
  title: string;
  line: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of each step on the way in. */
export function Welcome({ icon, title, line, footer, children }: Props): ReactElement {
  return (
    <Screen footer={footer}>
      <Stack gap="lg" style={styles.column}>
        <Stack gap="sm" style={styles.head}>
          <IconDisc name={icon} size={80} />
          <AppText variant="title" centered>
            {title}
          </AppText>
          <AppText tone="muted" centered>
            {line}
          </AppText>
        </Stack>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingTop: space.lg,
  },
  head: { alignItems: 'center' },
});
