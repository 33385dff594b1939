import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { closeEscortClient } from '../escort/deviceEscortClient';
import { goLive } from '../live/deviceLive';
import { shownNotices, showNoticesInApp } from '../notifications/inApp';
import { notifier } from '../notifications/notifier';
import { closeOutbox } from '../outbox/deviceOutbox';
import { discardReplies } from '../reports/replies';
import { sharing } from '../sharing/sharing';
import { cacheStore } from '../storage/cacheStore';
import { currentSession } from './credentials';

/** All of sign-out's clean-up. The next user of this device must find nothing of the last one's. */
function cleanUp(userId: string | undefined): void {
  closeOutbox();
  inBackground(closeEscortClient());
  inBackground(cacheStore.clear());
  shownNotices.setState([], true);
  inBackground(notifier.cancelAll());
  inBackground(sharing.discardImage());
  if (userId) inBackground(discardReplies(userId));
}

/** Keeps each session live, and cleans up when it ends, by sign-out or by the server's refusal. The entry file starts it. */
export function followSessions(): Unsubscribe {
  let stopLive: Unsubscribe | undefined;
  const stopFollowing = currentSession.subscribe((session, before) => {
    if (session && session.token === before?.token) return;
    stopLive?.();
    stopLive = session ? goLive(session) : undefined;
    if (!session) cleanUp(before?.user.id);
    // Reply photos that the last run left behind.
    else if (!before) inBackground(discardReplies(session.user.id));
  });
  const stopShowing = showNoticesInApp();
  return () => {
    stopShowing();
    stopFollowing();
    stopLive?.();
  };
}
