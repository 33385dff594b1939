import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { closeDrafts, openDrafts } from '../drafts/formDrafts';
import { keepDraftsCurrent } from '../drafts/keepCurrent';
import { closeEscortClient } from '../escort/deviceEscortClient';
import { goLive, running } from '../live/deviceLive';
import { photoFiles } from '../media/photoFiles';
import { shownNotices, showNoticesInApp } from '../notifications/inApp';
import { notifier } from '../notifications/notifier';
import { closeOutbox } from '../outbox/deviceOutbox';
import { sharing } from '../sharing/sharing';
import { cacheStore } from '../storage/cacheStore';
import { currentSession } from './credentials';

/** All of sign-out's clean-up. The next user of this device must find nothing of the last one's. */
function cleanUp(): void {
  closeDrafts();
  closeOutbox();
  inBackground(closeEscortClient());
  inBackground(cacheStore.clear());
  shownNotices.setState([], true);
  inBackground(notifier.cancelAll());
  inBackground(sharing.discardImage());
}

/** Keeps each session live, and cleans up when it ends, by sign-out or by the server's refusal. The entry file starts it. */
export function followSessions(): Unsubscribe {
  let stopLive: Unsubscribe | undefined;
  const stopFollowing = currentSession.subscribe((session, before) => {
    if (session && session.token === before?.token) return;
    stopLive?.();
    stopLive = session ? goLive(session) : undefined;
    if (!session) return cleanUp();
    inBackground(openDrafts(session.user.id));
    // Release 0.1.0 could leave a reply's photo here, where "Also erase" does not look.
    inBackground(photoFiles(`${session.user.id}-replies`).erase());
  });
  let stopDrafts: Unsubscribe | undefined;
  const stopAwaiting = running.subscribe((ready) => {
    stopDrafts?.();
    stopDrafts = ready ? keepDraftsCurrent(ready.queryClient) : undefined;
  });
  const stopShowing = showNoticesInApp();
  return () => {
    stopShowing();
    stopFollowing();
    stopLive?.();
    stopAwaiting();
  };
}
