import { restoreSession } from '../session/credentials';
import { retryPresses } from './delivery';
import { recordFixes } from './recordFixes';
import { tracker } from './tracker';
import { syncTracking } from './walkState';
import { currentWalk } from './walkStore';

// This may run in a fresh process with no screen, so everything comes from storage.
tracker.onFixes(async (fixes) => {
  await restoreSession();
  await Promise.all([retryPresses(), recordFixes(fixes)]);
  // A registration outlives the app, and may outlive its escort.
  if (!currentWalk.getState()?.meter) await syncTracking();
});
