import { DESK_NAMES } from '@campus/domain/rules/access';
import { STATUS_LABELS } from '@campus/domain/rules/status';
import type { Alert } from '@campus/domain/schemas/alert';
import type { Escort } from '@campus/domain/schemas/escort';
import type { ReportNews, UrgentReport } from '@campus/domain/schemas/news';
import type { Notice } from '../notifications/types';

// A title and a body can show on a lock screen, so only `preview` holds a word of a report or a message.

export function alertNotice({ id, severity, title, body }: Alert, source: string | undefined): Notice {
  const emergency = severity === 'emergency';
  return {
    id: `alert/${id}`,
    title: emergency ? `Emergency: ${title}` : title,
    body,
    source,
    channel: emergency ? 'emergency' : 'alerts',
    link: `/alerts/${id}`,
  };
}

export function alarmNotice({ id }: Escort): Notice {
  return {
    id: `alarm-${id}`,
    title: 'Escort alarm',
    body: 'A walker needs security now.',
    trayOnly: true,
    channel: 'desk-alarm',
    link: `/console/escorts/${id}`,
  };
}

/** One for all that are waiting. It sounds again with each new one. */
export function urgentNotice([first, ...others]: UrgentReport[]): Notice {
  return {
    id: 'desk/urgent',
    title: 'An urgent report is waiting',
    body: 'Open it in the Console.',
    trayOnly: true,
    channel: 'desk-alarm',
    link: first && others.length === 0 ? `/console/reports/${first.reportId}` : '/console/reports',
  };
}

function titleOf(news: ReportNews): string {
  if (news.kind === 'status') return 'Your report was updated';
  if (news.kind === 'reply') return news.side === 'desk' ? 'New reply from a reporter' : 'New reply to your report';
  return `${news.kind === 'new' ? 'New report for' : 'Report handed to'} ${DESK_NAMES[news.destination]}`;
}

export function reporterNotice(news: ReportNews, source: string | undefined): Notice {
  const { reportId, kind, text } = news;
  return {
    id: `report/${reportId}/${kind}`,
    title: titleOf(news),
    ...(kind === 'status'
      ? { body: `Its status is now ${STATUS_LABELS[news.status]}.` }
      : { body: 'Open the app to read it.', preview: text || 'A photo' }),
    source,
    channel: 'updates',
    link: `/reports/${reportId}`,
  };
}

export function deskNotice(news: ReportNews, source: string | undefined): Notice {
  const { reportId, kind, categoryName, text } = news;
  return {
    id: `desk/${reportId}/${kind}`,
    title: titleOf(news),
    body: `Open it in the Console of ${source ?? 'your organization'}.`,
    preview: `${categoryName}: ${text || 'a photo'}`,
    source,
    channel: 'alerts',
    link: `/console/reports/${reportId}`,
  };
}

export function backlogNotice(count: number): Notice {
  return {
    id: 'desk/backlog',
    title: `${count} new reports and replies`,
    body: 'They are waiting in the Console.',
    channel: 'alerts',
    link: '/console/reports',
  };
}
