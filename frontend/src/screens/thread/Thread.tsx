import type { Side } from '@campus/domain/rules/access';
import type { Message, Photo, ReportDetail } from '@campus/domain/schemas/report';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Bubble, ChangeLine } from '@/components/chat/Bubble';
import { ErrorCallout } from '@/components/common/Callout';
import { Stack } from '@/components/common/Layout';
import { EmptyState, Loaded } from '@/components/common/States';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { useIsOnView } from '@/hooks/organizations/useDeskPresence';
import { useMessages } from '@/hooks/reports/useMessages';
import { OrgContext, useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { useMarkSeen } from '@/hooks/reports/useMarkSeen';
import { useReport } from '@/hooks/reports/useReports';
import { isRefusal } from '@/services/api/failures';
import { space } from '@/theme';
import { OriginalReport } from './OriginalReport';
import { ReplyBox } from './ReplyBox';
import { FullPhoto, Thumbnail } from './ServerPhoto';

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
  useMarkSeen(report, side, useIsOnView(), checkedAt);

  const posted = messages.data ?? [];
  const entries = [...posted, ...report.history].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const photos = [...report.photos, ...posted.flatMap(({ photo }) => photo ?? [])];

  // Staff start at the report, unless a reply waits. After that, each new message is brought into view.
  const scroller = useRef<ScrollView>(null);
  const shown = useRef(side === 'reporter' || (report.unreadByStaff && report.seenAt !== null) ? 0 : undefined);
  function showNewMessages(): void {
    if (posted.length > (shown.current ?? Infinity)) scroller.current?.scrollToEnd({ animated: false });
    shown.current = posted.length;
  }
  if (messages.data) shown.current ??= posted.length;

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={messages.data && showNewMessages}
        contentContainerStyle={styles.content}
      >
        <OriginalReport report={report} onOpenPhoto={setViewing} />
        {banner}
        <Stack gap="sm" role="log" aria-label="Messages" aria-live="polite">
          {entries.map((entry) => {
            if ('kind' in entry) return <ChangeLine key={entry.id} change={entry} />;
            const ours = (entry.authorRole === 'reporter') === (side === 'reporter');
            const photo = entry.photo && (
              <Thumbnail
                photo={entry.photo}
                label={`Photo from ${entry.authorName}`}
                height={150}
                onOpen={setViewing}
              />
            );
            return <Bubble key={entry.id} message={entry} ours={ours} named={!ours || side === 'desk'} photo={photo} />;
          })}
        </Stack>
        {!messages.data && <ErrorCallout error={messages.error} onRetry={() => void messages.refetch()} />}
      </ScrollView>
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
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
