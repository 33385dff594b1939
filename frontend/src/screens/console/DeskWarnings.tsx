import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Row, Stack } from '@/components/common/Layout';
import { Fact } from '@/components/reports/Fact';
import { useNotificationAccess } from '@/hooks/device/useNotificationAccess';
import { useServerConfig } from '@/hooks/server/useServerConfig';
import { browser } from '@/services/device/browser';
import { deskSound } from '@/services/device/deskSound';
import { settingsAdvice } from '@/services/device/settingsAdvice';
import { shift, startShift } from '@/services/device/shift';
import { space, useColors } from '@/theme';

const LINES = {
  noMail: {
    icon: 'unsubscribe',
    text: 'Email is not set up: no mail goes out for waiting reports, alarms or emergency alerts.',
  },
  blocked: { icon: 'volume-off', tone: 'danger', text: 'The browser has blocked sound. Click anywhere to turn it on.' },
  untested: { icon: 'volume-up', text: 'Test the siren and notifications before you look away.' },
  testing: {
    icon: 'volume-up',
    text: 'This is the siren. If you hear nothing, turn up the volume and unmute this tab.',
  },
  noNotifications: { icon: 'notifications-off', text: `Notifications are off. ${settingsAdvice('notifications')}` },
} satisfies Record<string, ComponentProps<typeof Fact>>;

/** The ways in which a report could go unnoticed, and in a browser the step that mends them. Nothing when all is well. */
export function DeskWarnings(): ReactElement | null {
  const soundBlocked = useStore(deskSound.blocked);
  const step = useStore(shift);
  const notifications = useNotificationAccess();
  const noMail = useServerConfig()?.mailEnabled === false;
  const backgroundColor = useColors().caution.tint;

  const offered = browser !== null && step === 'notStarted';
  const lines = [
    noMail && LINES.noMail,
    soundBlocked ? LINES.blocked : offered ? LINES.untested : step === 'testing' && LINES.testing,
    step === 'started' && notifications.access && notifications.access !== 'granted' && LINES.noNotifications,
  ].filter((line) => !!line);
  if (lines.length === 0) return null;

  const start = (): void => {
    startShift();
    notifications.ask();
  };
  return (
    <Row gap="md" style={[styles.strip, { backgroundColor }]}>
      <Stack gap="xs" role="status" style={styles.lines}>
        {lines.map((line) => (
          <Fact key={line.text} tone="caution" {...line} />
        ))}
      </Stack>
      {offered && <Button label="Start shift" size="small" onPress={start} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  lines: { flex: 1 },
});
