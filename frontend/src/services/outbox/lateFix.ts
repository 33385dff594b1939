import { LATE_FIX_WINDOW_MS } from '@campus/domain/rules/delivery';
import { isApproximate } from '@campus/domain/rules/geo';
import { MINUTE } from '@campus/domain/rules/time';
import { inBackground } from '@/utils/inBackground';
import { locationAccess, watchPosition, type Fix } from '../location/position';
import { withLateFix } from './item';
import type { Outbox } from './outbox';

/** A watcher's first answer can be a position that the system remembers from somewhere else. */
export function isCurrent({ at }: Fix): boolean {
  return Date.now() - at < 2 * MINUTE;
}

export async function followWithLateFix(outbox: Outbox, clientId: string): Promise<void> {
  if ((await locationAccess()) !== 'granted') return;
  const stop = watchPosition((fix) => {
    if (!isCurrent(fix)) return;
    inBackground(outbox.change(clientId, (item) => withLateFix(item, { ...fix, source: 'gps' }, Date.now())));
    if (!isApproximate(fix.accuracyM)) stop();
  });
  setTimeout(stop, LATE_FIX_WINDOW_MS);
}
