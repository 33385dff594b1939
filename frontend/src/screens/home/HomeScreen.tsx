import { isUndeliveredTooLong, isUnseenTooLong } from '@campus/domain/rules/delivery';
import { HOUR, SECOND } from '@campus/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CallButtons } from '@/components/common/CallButtons';
import { Callout } from '@/components/common/Callout';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ActionCard } from '@/components/home/ActionCard';
import { CallAdvice } from '@/components/outbox/CallAdvice';
import { StrandedReports } from '@/components/outbox/StrandedReports';
import { useDeviceNow, useServerNow } from '@/hooks/device/useNow';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { useStrandedReports, useUnsentReports } from '@/hooks/reports/useOutbox';
import { useMyReports, useReportCounts, useUnreadReply } from '@/hooks/reports/useReports';
import type { QueuedReport } from '@/services/outbox/item';
import { countOf } from '@/utils/format';
import { HomeAlertBanner } from '../alerts/HomeAlertBanner';
import { HomeEscortCard } from '../escort/HomeEscortCard';
import { UnsavedWarning } from '../reports/UnsavedWarning';
import { HelpNow } from './HelpNow';

/** The advice to call, when a report has not got through to security or nobody there has opened it. */
function ReportWarning({ unsent }: { unsent: QueuedReport[] }): ReactElement | null {
  const org = useOrg();
  const deviceNow = useDeviceNow(SECOND);
  const now = useServerNow(SECOND);
  const reports = useMyReports().data ?? [];
  // A report that has an answer has arrived, even if its confirmation has not.
  const answered = useUnreadReply()?.clientId;
  if (unsent.some((item) => !item.delivered && item.clientId !== answered && isUndeliveredTooLong(item, deviceNow)))
    return <CallAdvice why="undelivered" org={org} />;
  const unseen = reports.some((report) => now - Date.parse(report.createdAt) < HOUR && isUnseenTooLong(report, now));
  return unseen ? <CallAdvice why="unseen" org={org} /> : null;
}

function UnreadReply(): ReactElement | null {
  const navigation = useNavigation();
  const reply = useUnreadReply();
  if (!reply) return null;
  const onPress = (): void => navigation.navigate('ReportThread', { id: reply.reportId });
  return (
    <Callout icon="mark-chat-unread" text="Staff have answered your report." action={{ label: 'Read', onPress }} />
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const org = useOrg();
  const open = useReportCounts().data?.mineOpen;
  const unsent = useUnsentReports();
  const stranded = useStrandedReports();
  const waiting = unsent.filter((item) => !stranded.includes(item));
  const openMyReports = (): void => navigation.navigate('Tabs', { screen: 'MyReports' });

  return (
    <Screen title="Campus Safety" subtitle={org.name}>
      <HomeEscortCard />
      <HomeAlertBanner />
      <StrandedReports items={stranded} why="leftCampus" onOpen={openMyReports} />
      <UnsavedWarning items={waiting} />
      {(Boolean(open) || waiting.length > 0) && <ReportWarning unsent={waiting} />}
      <UnreadReply />
      <ActionCard
        main
        icon="report"
        title="Report a Problem"
        line="No signal? It sends when you reconnect."
        onPress={() => navigation.navigate('ReportForm')}
      />
      <HelpNow />
      <ActionCard
        icon="directions-walk"
        title="Escort Me"
        line="Security watches while you walk."
        onPress={() => navigation.navigate('Escort')}
      />
      <ActionCard
        icon="where-to-vote"
        tone="safe"
        title="Check-In"
        line="Tell friends where you are."
        onPress={() => navigation.navigate('CheckIn')}
      />
      <CallButtons org={org} />
      <ListRow
        icon="forum"
        tone={unsent.length > 0 ? 'caution' : 'neutral'}
        title={open === undefined ? 'My reports' : open ? countOf(open, 'open report') : 'No open reports'}
        detail={unsent.length > 0 ? `${countOf(unsent.length, 'report')} not fully sent` : undefined}
        onPress={openMyReports}
      />
    </Screen>
  );
}
