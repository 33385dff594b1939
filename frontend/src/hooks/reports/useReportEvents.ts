import type { EventPayloads } from '@campus/domain/contract/events';
import { worksAt } from '@campus/domain/rules/access';
import { STATUS_LABELS } from '@campus/domain/rules/status';
import { SECOND } from '@campus/domain/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { DESK_NAMES } from '@/components/reports/wording';
import { deskSound } from '@/services/device/deskSound';
import { deliverNotice } from '@/services/notifications/pushGateway';
import { refresh, refreshReport, REPORT_KEYS } from '@/services/reports/reportCache';
import { useOrg, useOrgs } from '../organizations/useOrgs';
import { useReportCounts } from './useReports';
import { useServerEvent } from '../server/useServerEvent';

type Hint = EventPayloads['report:updated'];

const CHIME_GAP_MS = 2 * SECOND;
let chimedAt = -Infinity;

function chime(): void {
  if (performance.now() - chimedAt < CHIME_GAP_MS) return;
  chimedAt = performance.now();
  deskSound.chime();
}

/** Notices can show on a lock screen, so none carries a word of a report or a message. */
function tellReporter({ reportId }: Hint, title: string, body: string): void {
  deliverNotice({ id: `report/${reportId}`, title, body, channel: 'updates', link: `/reports/${reportId}` });
}

/** Keeps reports current, and tells each side what the other has done. */
export function useReportEvents(): void {
  const queryClient = useQueryClient();
  const orgs = useOrgs().data ?? [];
  const orgOf = ({ orgId }: Hint): (typeof orgs)[number] | undefined => orgs.find(({ id }) => id === orgId);
  const follow = ({ reportId, orgId }: Hint): void => refreshReport(queryClient, { id: reportId, orgId });

  function tellDesk(hint: Hint, title: string): void {
    chime();
    deliverNotice({
      id: `desk/${hint.reportId}`,
      title,
      body: `Open it in the Console of ${orgOf(hint)?.name ?? 'your organization'}.`,
      channel: 'alerts',
      link: `/console/reports/${hint.reportId}`,
    });
  }

  useServerEvent('report:updated', follow);
  useServerEvent('report:withdrawn', follow);
  useServerEvent('report:new', (event) => {
    follow(event);
    if (event.audience === 'desk') tellDesk(event, `New report for ${DESK_NAMES[event.destination]}`);
  });
  useServerEvent('report:status', (event) => {
    follow(event);
    if (event.audience === 'reporter')
      tellReporter(event, 'Your report was updated', `Its status is now ${STATUS_LABELS[event.status]}.`);
  });
  useServerEvent('report:handover', (event) => {
    follow(event);
    if (event.audience === 'desk' && worksAt(orgOf(event)?.role ?? 'reporter', event.destination))
      tellDesk(event, `Report handed to ${DESK_NAMES[event.destination]}`);
  });
  useServerEvent('message:new', (event) => {
    refresh(queryClient, REPORT_KEYS.messages(event.reportId));
    follow(event);
    if (event.audience === event.from) return;
    if (event.audience === 'desk') tellDesk(event, 'New reply from a reporter');
    else tellReporter(event, 'New reply to your report', 'Open the app to read it.');
  });
}

/** A report that came while the connection was down raises no event, only the count. */
export function useChimeForMissedReports(): void {
  const orgId = useOrg().id;
  const waiting = useReportCounts().data?.waiting ?? Infinity;
  const last = useRef({ orgId, waiting });
  useEffect(() => {
    if (last.current.orgId === orgId && waiting > last.current.waiting) chime();
    last.current = { orgId, waiting };
  }, [orgId, waiting]);
}
