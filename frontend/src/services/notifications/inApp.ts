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
