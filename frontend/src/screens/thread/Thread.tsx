import type { Side } from '@campus/domain/rules/access';
import type { Message, Photo, ReportDetail } from '@campus/domain/schemas/report';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Bubble, ChangeLine } from '@/components/chat/Bubble';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Stack } from '@/components/common/Layout';
import { EmptyState, Loaded } from '@/components/common/States';
import { PhotoViewer } from '@/components/photos/late';
import { useIsInView } from '@/hooks/device/useInView';
import { useMessages } from '@/hooks/reports/useMessages';
import { OrgContext, useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { useMarkSeen } from '@/hooks/reports/useMarkSeen';
import { useReport } from '@/hooks/reports/useReports';
import { isRefusal } from '@/services/api/failures';
import { isFromSide, markOf, receiptOf, seenUpTo, settledUpTo } from '@/services/reports/reading';
import { connection } from '@/services/websocket/realtime';
import { space } from '@/theme';
import { OriginalReport } from './OriginalReport';
import { ReplyBox } from './ReplyBox';
import { FullPhoto, Thumbnail } from './ServerPhoto';
import { useThreadScroll } from './useThreadScroll';

interface Props {
  reportId: string;
  side: Side;
  /** Stands between the report and its messages. */
  banner?: ReactNode;
}

interface ConversationProps extends Omit<Props, 'reportId'> {
  report: ReportDetail;
  checkedAt: number;
  messages: UseQueryResult<Message[]>;
}

function Conversation({ report, checkedAt, messages, side, banner }: ConversationProps): ReactElement {
  const [viewing, setViewing] = useState<Photo | null>(null);
  const looking = useIsInView();
  // The strip above already says so.
  const offline = useStore(connection) === 'offline';

  const posted = messages.data ?? [];
  const entries = [...posted, ...report.history].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const photos = [...report.photos, ...posted.flatMap(({ photo }) => photo ?? [])];
  const lastOurs = posted.findLast((message) => isFromSide(message, side));

  const [settledAtOpening] = useState(() => settledUpTo(report, side));
  const readUpTo = Math.max(settledAtOpening, markOf(report, side));
  const fresh = posted.filter((message) => !isFromSide(message, side) && Date.parse(message.createdAt) > readUpTo);
  // Staff start at the report, unless they have read it and a reply waits.
  const [opensAtMessages] = useState(side === 'reporter' || (report.unreadByStaff && markOf(report, side) > 0));
  const scroll = useThreadScroll({
    newIds: fresh.map(({ id }) => id),
    entryCount: messages.data && entries.length,
    ownCount: posted.filter(({ clientId }) => clientId).length,
    opensAtMessages,
    looking,
  });
  const firstUnseen = fresh.find(({ id }) => id === scroll.unseenIds[0]);
  useMarkSeen(report, side, looking ? seenUpTo(report, posted, firstUnseen) : null, checkedAt);

  function bubbleOf(message: Message): ReactElement {
    const { id, photo, authorName } = message;
    const ours = isFromSide(message, side);
    return (
      <Bubble
        key={id}
        ref={fresh.includes(message) ? scroll.refFor(id) : undefined}
        message={message}
        ours={ours}
        named={!ours || side === 'desk'}
        receipt={message === lastOurs ? receiptOf(report, message, side) : undefined}
        ticked={ours && !(side === 'desk' && report.reporterLeft)}
        photo={photo && <Thumbnail photo={photo} label={`Photo from ${authorName}`} height={150} onOpen={setViewing} />}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <View ref={scroll.frame} collapsable={false} onLayout={scroll.onResize} style={styles.fill}>
        <ScrollView
          ref={scroll.scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={scroll.onScroll}
          onContentSizeChange={scroll.onResize}
          contentContainerStyle={styles.content}
        >
          <OriginalReport report={report} side={side} onOpenPhoto={setViewing} />
          {banner}
          <Stack gap="sm" role="log" aria-label="Messages" aria-live="polite">
            {entries.map((entry) => ('kind' in entry ? <ChangeLine key={entry.id} change={entry} /> : bubbleOf(entry)))}
          </Stack>
        </ScrollView>
        {scroll.outOfView && (
          <Button
            label={`${scroll.unseenIds.length} new`}
            icon="mark-chat-unread"
            tone="caution"
            onPress={scroll.showUnseen}
            style={styles.newMessages}
          />
        )}
      </View>
      {messages.error && !offline && (
        <View style={styles.gap}>
          <Callout
            tone="caution"
            icon="cloud-off"
            text="Some messages may be missing."
            action={{ label: 'Try again', onPress: () => void messages.refetch() }}
          />
        </View>
      )}
      <ReplyBox report={report} side={side} />
      {viewing && (
        <PhotoViewer
          photos={photos}
          startAt={photos.findIndex(({ id }) => id === viewing.id)}
          renderPhoto={(photo, size) => <FullPhoto photo={photo} {...size} />}
          onClose={() => setViewing(null)}
        />
      )}
    </View>
  );
}

/** A report and all that followed it, for either side. Fills its parent. */
export function Thread({ reportId, side, banner }: Props): ReactElement {
  const query = useReport(reportId);
  const messages = useMessages(reportId);
  const current = useOrg();
  // A link can lead to a report of another of the user's organizations, whose map it needs.
  const org = useOrgs().data?.find(({ id }) => id === query.data?.orgId) ?? current;

  if (isRefusal(query.error, 'report_withdrawn'))
    return <EmptyState icon="undo" title="Withdrawn" hint="The reporter deleted this report." />;
  if (isRefusal(query.error, 'not_found', 'bad_input')) {
    const hint = side === 'desk' ? 'It may have been handed to the other desk.' : 'It is not one of your reports.';
    return <EmptyState icon="search-off" title="This report is not available" hint={hint} />;
  }
  return (
    <Loaded query={query}>
      {(report) => (
        <OrgContext key={report.id} value={org}>
          <Conversation
            report={report}
            checkedAt={query.dataUpdatedAt}
            messages={messages}
            side={side}
            banner={banner}
          />
        </OrgContext>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  newMessages: { position: 'absolute', alignSelf: 'center', bottom: space.sm },
  gap: { paddingHorizontal: space.md, paddingBottom: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
