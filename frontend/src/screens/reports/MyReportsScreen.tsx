import type { Report } from '@campus/domain/schemas/report';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { Stack } from '@/components/common/Layout';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { QueuedCard } from '@/components/outbox/QueuedCard';
import { UnsentPhotos } from '@/components/outbox/UnsentPhotos';
import { ReportCard } from '@/components/reports/ReportCard';
import { joinFacts } from '@/components/reports/wording';
import { useDeviceNow, useServerNow } from '@/hooks/device/useNow';
import { useCampusLabel, useOrg } from '@/hooks/organizations/useOrgs';
import { useUnsentReports } from '@/hooks/reports/useOutbox';
import { useHasUnsentReply } from '@/hooks/reports/useReplying';
import { useMyReports, useReportCounts } from '@/hooks/reports/useReports';
import { connection } from '@/services/websocket/realtime';
import { UnsavedWarning } from './UnsavedWarning';

function OwnCard(props: { report: Report; now: number; onPress: () => void }): ReactElement {
  return <ReportCard {...props} side="reporter" replyNotSent={useHasUnsentReply(props.report, 'reporter')} />;
}

function UnsentCard(props: Omit<ComponentProps<typeof QueuedCard>, 'campus'>): ReactElement {
  return <QueuedCard {...props} campus={useCampusLabel(props.item)} />;
}

export function MyReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const reports = useMyReports();
  const open = useReportCounts().data?.mineOpen;
  const campus = useCampusLabel({ orgId: useOrg().id });
  const now = useServerNow();
  const deviceNow = useDeviceNow();
  const offline = useStore(connection) === 'offline';
  const queued = useUnsentReports();
  const whole = reports.data?.filter((report) => queued.every(({ clientId }) => clientId !== report.clientId));
  const show = (id: string): void => navigation.navigate('ReportThread', { id });

  return (
    <Screen title="My Reports" subtitle={joinFacts(campus, Boolean(open) && `${open} open`) || undefined} layout="fill">
      <PagedList
        query={{ ...reports, data: whole ?? (queued.length > 0 && offline ? [] : undefined) }}
        keyOf={({ id }) => id}
        renderItem={(report) => <OwnCard report={report} now={now} onPress={() => show(report.id)} />}
        header={
          queued.length === 0 ? null : (
            <Stack>
              <UnsavedWarning items={queued} />
              {queued.map((item) => (
                <UnsentCard
                  key={item.clientId}
                  item={item}
                  report={reports.data?.find(({ clientId }) => clientId === item.clientId)}
                  offline={offline}
                  now={deviceNow}
                  onPress={() => show(item.clientId)}
                >
                  {item.delivered && <UnsentPhotos item={item} />}
                </UnsentCard>
              ))}
            </Stack>
          )
        }
        empty={
          queued.length > 0 ? null : (
            <EmptyState
              icon="forum"
              title="No reports yet"
              hint="What you report, and the replies, will be here."
              action={{ label: 'Report a Problem', onPress: () => navigation.navigate('ReportForm') }}
            />
          )
        }
      />
    </Screen>
  );
}
