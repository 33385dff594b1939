import { isUnseenTooLong } from '@campus/domain/rules/delivery';
import { canWithdraw } from '@campus/domain/rules/status';
import { SECOND } from '@campus/domain/rules/time';
import { isStillUrgent } from '@campus/domain/rules/urgency';
import { clientIdSchema } from '@campus/domain/schemas/common';
import type { Report } from '@campus/domain/schemas/report';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Screen } from '@/components/common/Screen';
import { ConfirmSheet } from '@/components/common/Sheet';
import { EmptyState, Loaded } from '@/components/common/States';
import { CallAdvice } from '@/components/outbox/CallAdvice';
import { DeliverySteps } from '@/components/outbox/DeliverySteps';
import type { ScreenProps, StackParams } from '@/config/screens';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useServerNow } from '@/hooks/device/useNow';
import { useCampusLabel, useOrgs } from '@/hooks/organizations/useOrgs';
import { useOutbox, useStrandedReports } from '@/hooks/reports/useOutbox';
import { useDeleteReport, useMyReports, useReport } from '@/hooks/reports/useReports';
import type { QueuedReport } from '@/services/outbox/item';
import { unsaved } from '@/services/storage/unsaved';
import { space } from '@/theme';
import { inBackground } from '@/utils/inBackground';
import { Thread } from '../thread/Thread';
import { QueuedPhotos } from './QueuedPhotos';
import { QueuedThread } from './QueuedThread';
import { UnsavedWarning } from './UnsavedWarning';

function DeliveryStatus({ report, item }: { report: Report; item: QueuedReport | undefined }): ReactElement {
  const org = useOrgs().data?.find(({ id }) => id === report.orgId);
  const overdue = isUnseenTooLong(report, useServerNow(SECOND));
  const storageWorks = useStore(unsaved, ({ size }) => size === 0);
  return (
    <ScrollView tabIndex={0} style={styles.delivery} contentContainerStyle={styles.deliveryContent}>
      <DeliverySteps report={report} saved={storageWorks} />
      {item && <UnsavedWarning items={[item]} />}
      {org && (overdue ? <CallAdvice why="unseen" org={org} /> : isStillUrgent(report) && <CallButtons org={org} />)}
    </ScrollView>
  );
}

function DeliveredThread({ reportId, item }: { reportId: string; item: QueuedReport | undefined }): ReactElement {
  const goBack = useGoBack();
  const outbox = useOutbox();
  const report = useReport(reportId).data;
  const campus = useCampusLabel(report);
  const deletion = useDeleteReport();
  const [deleting, setDeleting] = useState(false);

  function onDeleted(): void {
    if (item) inBackground(outbox.change(item.clientId, () => null));
    goBack();
  }

  return (
    <Screen
      title="Your report"
      subtitle={campus}
      layout="fill"
      onBack={goBack}
      actions={
        report?.mine &&
        canWithdraw(report.status) && (
          <IconButton label="Delete report" icon="delete-outline" onPress={() => setDeleting(true)} />
        )
      }
    >
      {report && <DeliveryStatus report={report} item={item} />}
      <View style={styles.thread}>
        <Thread reportId={reportId} side="reporter" banner={item && <QueuedPhotos item={item} />} />
      </View>
      <ConfirmSheet
        visible={deleting}
        title="Delete this report?"
        text="Its text, photos and messages are deleted for good. Staff will see only that it was withdrawn."
        confirmLabel="Delete"
        busy={deletion.isPending}
        error={deletion.error}
        onClose={() => setDeleting(false)}
        onConfirm={() => deletion.mutate(reportId, { onSuccess: onDeleted })}
      />
    </Screen>
  );
}

/** An old link to a report that has since left the queue. */
function LeftTheQueue({ clientId }: { clientId: string }): ReactElement {
  const mine = useMyReports();
  const goBack = useGoBack();
  const report = mine.data?.find((one) => one.clientId === clientId);
  if (report) return <DeliveredThread reportId={report.id} item={undefined} />;
  return (
    <Screen title="Your report" onBack={goBack}>
      <Loaded query={mine}>
        {() => (
          <EmptyState icon="search-off" title="This report is not on this phone" hint="Look for it in My Reports." />
        )}
      </Loaded>
    </Screen>
  );
}

export function ReportThreadScreen({ route }: ScreenProps<'ReportThread'>): ReactElement | null {
  const navigation = useNavigation<StackNavigationProp<StackParams, 'ReportThread'>>();
  const { id } = route.params;
  const outbox = useOutbox();
  const items = useStore(outbox.items);
  const item = items?.find(({ clientId, delivered }) => clientId === id || delivered?.reportId === id);
  const stranded = useStrandedReports();
  const deliveredAs = useStore(outbox.deliveredAs)[id] ?? item?.delivered?.reportId;
  const reportId = clientIdSchema.safeParse(id).success ? deliveredAs : id;

  useEffect(() => {
    if (reportId && reportId !== id) navigation.setParams({ id: reportId });
  }, [navigation, id, reportId]);

  if (item && stranded.includes(item)) return <QueuedThread item={item} />;
  if (reportId) return <DeliveredThread key={reportId} reportId={reportId} item={item} />;
  if (item) return <QueuedThread item={item} />;
  return items ? <LeftTheQueue clientId={id} /> : null;
}

// Over a keyboard on a small phone, the advice gives way to the reply box.
const styles = StyleSheet.create({
  delivery: { flexGrow: 0, flexShrink: 1 },
  deliveryContent: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  thread: { flex: 1, minHeight: 200 },
});
