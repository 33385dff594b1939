import { isStaff } from '@campus/domain/rules/access';
import { STAFF_POLL_MS } from '@campus/domain/rules/delivery';
import { SECOND } from '@campus/domain/rules/time';
import type { UrgentReport } from '@campus/domain/schemas/news';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { Strip, type StripProps } from '@/components/common/Strip';
import { joinFacts } from '@/components/reports/wording';
import { useWaitingNotices } from '@/hooks/notices/useNotices';
import { useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { useUrgentReports } from '@/hooks/reports/useReports';
import { upgrade } from '@/services/device/upgrade';
import { running } from '@/services/live/deviceLive';
import { dismissNotice, isLasting, linksOnScreen } from '@/services/notifications/inApp';
import { connection } from '@/services/websocket/realtime';
import { countOf } from '@/utils/format';
import { openLink } from './openLink';

/** The newest emergency. The others follow it as it is read or dismissed. */
function useEmergencyStrip(): StripProps | undefined {
  const [notice, ...older] = useWaitingNotices()
    .filter(({ channel }) => channel === 'emergency')
    .reverse();
  return (
    notice && {
      icon: 'campaign',
      tone: 'danger',
      urgent: true,
      heading: joinFacts(older.length > 0 ? `1 of ${older.length + 1}` : undefined, notice.source),
      text: notice.title,
      lines: 2,
      onOpen: () => openLink(notice.link),
      onDismiss: () => dismissNotice(notice.id),
    }
  );
}

const linkTo = ({ reportId }: UrgentReport): string => `/console/reports/${reportId}`;

/** Stays until each is acknowledged. It leads to the longest wait that is not already on screen. */
function useUrgentStrip(): StripProps | undefined {
  const waiting = useUrgentReports();
  const onScreen = useStore(linksOnScreen);
  const orgs = useOrgs().data ?? [];
  const report = waiting.find((each) => !onScreen.includes(linkTo(each))) ?? waiting[0];
  return (
    report && {
      icon: 'priority-high',
      tone: 'danger',
      urgent: true,
      heading: joinFacts(
        `${countOf(waiting.length, 'urgent report')} not acknowledged`,
        orgs.length > 1 ? orgs.find(({ id }) => id === report.orgId)?.name : undefined,
      ),
      text: joinFacts(report.text || report.categoryName, report.address ?? undefined),
      lines: 1,
      onOpen: () => openLink(linkTo(report)),
    }
  );
}

function useEscortStrip(): StripProps | undefined {
  const notice = useWaitingNotices().findLast((each) => isLasting(each) && each.channel !== 'emergency');
  return (
    notice && {
      icon: 'directions-walk',
      tone: 'caution',
      text: `${notice.title}. ${notice.body}`,
      onDismiss: () => dismissNotice(notice.id),
    }
  );
}

function useConnectionStrip(): StripProps | undefined {
  const state = useStore(connection);
  const staff = isStaff(useOrg().role);
  if (state === 'polling' && staff)
    return {
      icon: 'sync',
      tone: 'neutral',
      text: `Live updates are blocked on this network. Checking every ${STAFF_POLL_MS / SECOND} seconds.`,
    };
  if (state !== 'offline') return undefined;
  return {
    icon: 'cloud-off',
    tone: 'danger',
    urgent: true,
    text: `No connection. ${staff ? 'New reports and alarms cannot reach you.' : 'You can still write a report.'}`,
    action: { label: 'Retry', onPress: () => running.getState()?.live.wake() },
  };
}

function useUpgradeStrip(mayReload: boolean): StripProps | undefined {
  const ready = useStore(upgrade);
  if (!ready || !mayReload) return undefined;
  return {
    icon: 'upgrade',
    tone: 'brand',
    text: 'A new version is ready.',
    action: { label: 'Reload', onPress: ready.reload },
  };
}

function Strips({ mayReload }: { mayReload: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  const strips = [
    useConnectionStrip(),
    useUpgradeStrip(mayReload),
    useEscortStrip(),
    useEmergencyStrip(),
    useUrgentStrip(),
  ];
  return strips
    .filter((strip) => strip !== undefined)
    .map((strip, at) => <Strip key={strip.icon} {...strip} topInset={at === 0 ? top : 0} />);
}

interface Props {
  /** False while a reload would cost the user what they are doing. */
  mayReload?: boolean;
  children: ReactNode;
}

/** Puts whatever lasts above its children, each in a strip of its own. */
export function UnderStrips({ mayReload = false, children }: Props): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      <CrashBoundary>
        <Strips mayReload={mayReload} />
      </CrashBoundary>
      {/* Measures again below the strips, which have already cleared the status bar. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}
