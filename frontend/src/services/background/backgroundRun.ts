import { SECOND } from '@campus/domain/rules/time';
import BackgroundActions from 'react-native-background-actions';
import { light } from '@/theme/colors';
import { after } from '@/utils/after';
import { inBackground } from '@/utils/inBackground';
import { inForeground } from '../device/foreground';
import { exclusive } from '../storage/exclusive';

/** Android gives a service this long to come to the foreground. */
const START_LIMIT_MS = 10 * SECOND;

const OPTIONS: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'stay-reachable',
  // The same whatever the reason: whoever sees the phone must not learn that a report was made.
  taskTitle: 'Staying connected',
  taskDesc: 'The app is running in the background.',
  // The notification library's config plugin makes this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: light.brand.solid,
  // As plugins/withBackgroundService.js declares it.
  foregroundServiceType: ['specialUse'],
};

let wanted = false;
/** The library's own `isRunning` stays true when Android refuses the service, and when iOS takes its time back. */
let running = false;

/** Waits for the task to begin: that alone shows that Android agreed, and a stop before then crashes the app. */
function start(): Promise<void> {
  return new Promise((resolve, reject) => {
    const stopWaiting = after(START_LIMIT_MS, resolve);
    const task = (): Promise<void> => {
      running = true;
      stopWaiting();
      resolve();
      apply();
      return new Promise(() => undefined);
    };
    BackgroundActions.start(task, OPTIONS).catch(reject);
  });
}

function apply(): void {
  inBackground(
    exclusive('backgroundRun', async () => {
      // Android refuses a start from the background, so it waits for the user's return.
      if (wanted && !running && inForeground.getState()) await start();
      else if (!wanted && running) {
        await BackgroundActions.stop();
        running = false;
      }
    }),
  );
}

inForeground.subscribe(apply);
BackgroundActions.on('expiration', () => {
  running = false;
  apply();
});

/** Keeps timers and the network going with the screen off: a foreground service on Android, and about 30 s on iOS. */
export function setBackgroundRun(on: boolean): void {
  if (on === wanted) return;
  wanted = on;
  apply();
}
