import type { Destination, Side } from '@campus/domain/rules/access';
import { acceptsMessages } from '@campus/domain/rules/status';
import type { ReportDetail } from '@campus/domain/schemas/report';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Composer } from '@/components/chat/Composer';
import { PendingReplies } from '@/components/chat/PendingReplies';
import { ReplyPills } from '@/components/chat/ReplyPills';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Stack } from '@/components/common/Layout';
import { CameraModal } from '@/components/photos/late';
import { useReplying } from '@/hooks/reports/useReplying';
import { usePhotoDrop } from '@/hooks/reports/usePhotoDrop';
import { useShortcuts } from '@/hooks/device/useShortcuts';
import { space, themedStyles } from '@/theme';

const READY_REPLIES: Record<Side, Record<Destination, string[]>> = {
  desk: {
    security: ['Officer en route', 'Are you safe right now?', 'Where exactly are you?', 'We are looking into it'],
    facilities: ['We are on our way', 'A repair is scheduled', 'Which floor or room?', 'Please send a photo'],
  },
  reporter: {
    security: ['It is still happening', 'I cannot talk', 'I am safe now', 'Thank you'],
    facilities: ['It is still a problem', 'It is fixed now', 'Thank you'],
  },
};

const REPORTER_LEFT = 'This reporter has left the organization. Replies do not reach them.';

export function ReplyBox({ report, side }: { report: ReportDetail; side: Side }): ReactElement {
  const styles = useStyles();
  const [cameraOpen, setCameraOpen] = useState(false);
  const replying = useReplying(report, side);
  const open = acceptsMessages(report.status);
  const replies = READY_REPLIES[side][report.destination];

  usePhotoDrop(([uri]) => uri && replying.attach(uri), open);
  const shortcuts = replies.map((text, index) => [`Digit${index + 1}`, () => replying.sendReady(text)] as const);
  useShortcuts(open && side === 'desk' ? Object.fromEntries(shortcuts) : {});

  const pending = (
    <PendingReplies
      replies={replying.pending}
      onRetry={open ? replying.sendReady : undefined}
      onDiscard={replying.discardReady}
    />
  );

  if (!open)
    return (
      <Stack gap="xs" style={[styles.box, styles.closed]}>
        {pending}
        <AppText variant="small" tone="muted" centered>
          This report is closed, so it takes no more messages.
        </AppText>
        {(replying.text !== '' || replying.photo) && (
          <>
            <AppText variant="small" selectable centered numberOfLines={4}>
              Not sent: {replying.text || 'a photo'}
            </AppText>
            <Button label="Discard" size="small" variant="bare" onPress={replying.discardTyped} />
          </>
        )}
      </Stack>
    );

  return (
    <Stack gap="sm" style={styles.box}>
      {side === 'desk' && report.reporterLeft && (
        <View style={styles.inset}>
          <Callout tone="caution" icon="person-off" text={REPORTER_LEFT} />
        </View>
      )}
      {pending}
      <View style={side === 'reporter' && styles.clearOfSend}>
        <ReplyPills
          replies={replies}
          caption={side === 'desk' && report.status === 'submitted' ? 'Acknowledge and reply' : undefined}
          onSend={replying.sendReady}
        />
      </View>
      <Composer
        text={replying.text}
        photo={replying.photo}
        busy={replying.busy}
        problem={replying.problem}
        onType={replying.type}
        onCamera={() => setCameraOpen(true)}
        onGallery={() => replying.attach()}
        onRemovePhoto={replying.detach}
        onSend={replying.sendTyped}
      />
      <CameraModal visible={cameraOpen} remaining={1} onShot={replying.attach} onClose={() => setCameraOpen(false)} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  inset: { paddingHorizontal: space.sm },
  // The thread opens under the thumb that pressed the form's Send, so no ready reply may lie where that was.
  clearOfSend: { marginBottom: space.lg },
  closed: { paddingHorizontal: space.lg, paddingVertical: space.lg },
}));
