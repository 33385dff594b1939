import { WALKER_CATCH_UP_MS } from '@campus/domain/rules/reachability';
import { catchUpNow } from '../live/deviceLive';
import { restoreSession } from '../session/credentials';
import { closeEscortClient, escortClientOf } from './deviceEscortClient';
import { tracker } from './tracker';

let caughtUpAt = -Infinity;

/** A pocketed phone's socket can be dead with no timer to notice, and a walker must hear of an emergency. */
async function catchUpIfDue(): Promise<void> {
  if (!tracker.worksInBackground || Math.abs(Date.now() - caughtUpAt) < WALKER_CATCH_UP_MS) return;
  caughtUpAt = Date.now();
  await catchUpNow();
}

// This may run in a fresh process with no screen, so everything comes from storage.
tracker.onFixes(async (fixes) => {
  const session = await restoreSession();
  if (!session) return closeEscortClient();
  await Promise.all([escortClientOf(session.user.id).takeFixes(fixes), catchUpIfDue()]);
});
