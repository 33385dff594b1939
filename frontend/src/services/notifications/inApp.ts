import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '@/utils/signal';
import { onNoticeWithdrawn, pushGateway } from './pushGateway';
import type { Notice } from './types';

/** The notices that the app itself is to show, oldest first. They wait here, since one can come before any screen. */
export const shownNotices = createStore<Notice[]>(() => []);

export function dismissNotice(id: string): void {
  shownNotices.setState((notices) => notices.filter((notice) => notice.id !== id), true);
}

export function showNoticesInApp(): Unsubscribe {
  const stops = [
    pushGateway.onReceive((notice) => {
      if (!notice.trayOnly)
        shownNotices.setState((notices) => [...notices.filter(({ id }) => id !== notice.id), notice], true);
    }),
    onNoticeWithdrawn(dismissNotice),
  ];
  return () => stops.forEach((stop) => stop());
}

export function dismissNoticesOf(link: string): void {
  for (const notice of shownNotices.getState()) if (notice.link === link) dismissNotice(notice.id);
}

/** A lasting notice stays until it is read, dismissed or taken back. The others pass by, one at a time. */
export function isLasting({ channel }: Notice): boolean {
  return channel === 'emergency' || channel.startsWith('escort');
}

/** The links of what the screen in front shows, whose notices would only say it twice. */
export const linksOnScreen = createStore<string[]>(() => []);

export function markOnScreen(link: string): Unsubscribe {
  linksOnScreen.setState((links) => [...links, link], true);
  return () => linksOnScreen.setState((links) => links.filter((_, at) => at !== links.indexOf(link)), true);
}
