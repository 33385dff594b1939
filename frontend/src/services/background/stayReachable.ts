import { isStaff } from '@campus/domain/rules/access';
import { runInBackgroundUntil } from '@campus/domain/rules/reachability';
import type { Organization } from '@campus/domain/schemas/organization';
import type { QueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import * as z from 'zod';
import { after } from '@/utils/after';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { ORGS_KEY } from '../api/keys';
import { serverClock } from '../device/deviceServerClock';
import { inForeground } from '../device/foreground';
import { isBeingSent } from '../outbox/item';
import type { Outbox } from '../outbox/outbox';
import { repliesUnderWay } from '../reports/replies';
import { REPORT_KEYS, type CachedNews } from '../reports/reportCache';
import { onPreferencesChange, readPreferences } from '../session/preferences';
import { keyValue } from '../storage/keyValue';
import { accountRecords } from '../storage/records';
import { setBackgroundRun } from './backgroundRun';
import { setPeriodicWake } from './periodicWake';
import { keepUnsentNotice } from './unsentNotice';

const RECORD = 'last';

/** Keeps a pocketed phone sending and listening for as long as there is a reason, and tells of what has not gone. */
export function stayReachable(outbox: Outbox, queryClient: QueryClient): Unsubscribe {
  const exchanges = accountRecords(keyValue, outbox.userId, 'exchange', z.number());
  let exchangedAt: number | null = null;
  let onDuty: boolean | undefined;
  let cancelEnd: Unsubscribe | undefined;
  let stopped = false;

  function decide(): void {
    if (stopped) return;
    const until = runInBackgroundUntil(Platform.OS === 'ios' ? 'ios' : 'android', {
      sending: repliesUnderWay.getState().length > 0 || (outbox.items.getState()?.some(isBeingSent) ?? false),
      exchangedAt,
      onDuty: onDuty ?? false,
      isStaff: queryClient.getQueryData<Organization[]>(ORGS_KEY)?.some(({ role }) => isStaff(role)) ?? false,
    });
    const leftMs = until - serverClock.now();
    setBackgroundRun(leftMs > 0);
    cancelEnd?.();
    cancelEnd = leftMs > 0 && leftMs < Infinity ? after(leftMs, decide) : undefined;
  }

  function noteExchange(at = serverClock.now()): void {
    if (at > (exchangedAt ?? 0)) inBackground(exchanges.set(RECORD, (exchangedAt = at)));
    decide();
  }

  function readCache(): void {
    const news = queryClient.getQueryData<CachedNews>(REPORT_KEYS.news)?.reports ?? [];
    const replies = news.filter(({ side, kind }) => side === 'reporter' && kind === 'reply');
    noteExchange(Math.max(0, ...replies.map(({ at }) => Date.parse(at))));
  }

  async function restore(): Promise<void> {
    const [stored, preferences] = await Promise.all([exchanges.get(RECORD), readPreferences()]);
    onDuty ??= preferences.onDuty;
    exchangedAt = Math.max(exchangedAt ?? 0, stored ?? 0) || null;
    decide();
  }

  const stops = [
    keepUnsentNotice(outbox),
    outbox.items.subscribe(decide),
    // A delivery is known here before the queue lets go, so the service runs on with no gap in which it could not restart.
    outbox.deliveredAs.subscribe((ids) => {
      if (outbox.items.getState()?.some(({ clientId, delivered }) => !delivered && ids[clientId])) noteExchange();
    }),
    repliesUnderWay.subscribe(() => noteExchange()),
    onPreferencesChange((change) => {
      onDuty = change.onDuty ?? onDuty;
      decide();
    }),
    queryClient.getQueryCache().subscribe(({ type }) => (type === 'added' || type === 'updated') && readCache()),
    // The time may have run out while timers were frozen.
    inForeground.subscribe(decide),
  ];
  inBackground(restore());
  inBackground(setPeriodicWake(true));

  return () => {
    stopped = true;
    for (const stop of [...stops, cancelEnd]) stop?.();
    setBackgroundRun(false);
  };
}
