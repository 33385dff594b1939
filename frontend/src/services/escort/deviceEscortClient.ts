import { inBackground } from '@/utils/inBackground';
import { api } from '../api/api';
import { logWalk, readDrainRate } from '../battery/batteryLog';
import { readBattery } from '../battery/batteryStatus';
import { inForeground } from '../device/foreground';
import { currentSession } from '../session/credentials';
import { exclusive } from '../storage/exclusive';
import { keyValue } from '../storage/keyValue';
import { createEscortClient, type EscortClient } from './escortClient';
import { escortNotices } from './notices';
import { tracker } from './tracker';
import { stopTracker } from './trackerSwitch';
import { askForTracking, isLocationApproximate } from './trackingAccess';

let open: { userId: string; client: EscortClient } | undefined;

inForeground.subscribe((visible) => visible && open && inBackground(open.client.restartTracking()));

/** The one client that the screens and the background task share. */
export function escortClientOf(userId: string): EscortClient {
  if (open?.userId === userId) return open.client;
  if (open) inBackground(closeEscortClient());
  const client: EscortClient = createEscortClient({
    userId,
    isActive: () => open?.client === client && currentSession.getState()?.user.id === userId,
    api,
    store: keyValue,
    exclusive,
    tracker,
    askForTracking,
    isLocationApproximate,
    inForeground: inForeground.getState,
    battery: {
      read: readBattery,
      drainRate: () => readDrainRate(userId),
      logWalk: (escortId, use) => logWalk(userId, escortId, use),
    },
    notices: escortNotices,
    now: Date.now,
  });
  open = { userId, client };
  return client;
}

/** Stops tracking, even with no client open, since tracking outlives the app. The walk stays on disk for its owner. */
export function closeEscortClient(): Promise<void> {
  open = undefined;
  return stopTracker({ tracker, exclusive });
}
