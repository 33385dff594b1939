import type { Destination, Side } from '@campus/domain/rules/access';
import { acceptsMessages } from '@campus/domain/rules/status';
import type { Report } from '@campus/domain/schemas/report';
import { useState, type ReactElement } from 'react';
import { Composer } from '@/components/chat/Composer';
import { ReplyPills } from '@/components/chat/ReplyPills';
import { AppText } from '@/components/common/AppText';
import { Stack } from '@/components/common/Layout';
import { CameraModal } from '@/components/photos/CameraModal';
import { useReplying } from '@/hooks/reports/useMessages';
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

export function ReplyBox({ report, side }: { report: Report; side: Side }): ReactElement {
  const styles = useStyles();
  const [cameraOpen, setCameraOpen] = useState(false);
  const { draft, ...replying } = useReplying(report, side);
  const open = acceptsMessages(report.status);
  const replies = READY_REPLIES[side][report.destination];

  usePhotoDrop(([uri]) => uri && replying.attach(uri), open);
  const shortcuts = replies.map((text, index) => [`Digit${index + 1}`, () => replying.sendReady(text)] as const);
  useShortcuts(open && side === 'desk' ? Object.fromEntries(shortcuts) : {});

  if (!open)
    return (
      <Stack gap="xs" style={[styles.box, styles.closed]}>
        <AppText variant="small" tone="muted" centered>
          This report is closed, so it takes no more messages.
        </AppText>
        {draft.text !== '' && (
          <AppText variant="small" selectable centered numberOfLines={4}>
            Not sent: {draft.text}
          </AppText>
        )}
      </Stack>
    );

  return (
    <Stack gap="sm" style={styles.box}>
      <ReplyPills
        replies={replies}
        caption={replying.acknowledges ? 'Acknowledge and reply' : undefined}
        onSend={replying.sendReady}
      />
      <Composer
        text={draft.text}
        photoUri={draft.photo?.uri}
        busy={replying.busy}
        problem={replying.problem}
        onType={replying.type}
        onCamera={() => setCameraOpen(true)}
        onGallery={() => replying.attach()}
        onRemovePhoto={replying.detach}
        onSend={replying.sendDraft}
      />
      <CameraModal visible={cameraOpen} remaining={1} onShot={replying.attach} onClose={() => setCameraOpen(false)} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  closed: { paddingHorizontal: space.lg, paddingVertical: space.lg },
}));
