import { isGoodFix, LATE_FIX_WINDOW_MS } from '@campus/domain/rules/delivery';
import { inBackground } from '@/utils/inBackground';
import { locationAccess, watchPosition } from '../location/position';
import { withLateFix } from './item';
import type { Outbox } from './outbox';

/** Send never waits for GPS, so GPS follows the report for a short while. */
export async function followWithLateFix(outbox: Outbox, clientId: string): Promise<void> {
  if ((await locationAccess()) !== 'granted') return;
  const stop = watchPosition((fix) => {
    inBackground(outbox.change(clientId, (item) => withLateFix(item, { ...fix, source: 'gps' }, Date.now())));
    if (!isGoodFix(fix, Date.now())) return;
    clearTimeout(timer);
    stop();
  });
  const timer = setTimeout(stop, LATE_FIX_WINDOW_MS);
}
