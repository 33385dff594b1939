import { FALLBACK_POLL_MS, STAFF_POLL_MS } from '@campus/domain/rules/delivery';
import { MINUTE, SECOND } from '@campus/domain/rules/time';
import type { News } from '@campus/domain/schemas/news';
import type { Query } from '@tanstack/react-query';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { NetworkFailure, ServerFailure } from '../api/failures';
import { ESCORT_KEYS } from '../escort/escortCache';
import { startAnnouncer } from './announcer';
import { followEvent } from './followEvent';
import { createNewsCheck } from './newsCheck';
import type { LiveSetup } from './types';

const FIRST_RETRY_MS = 3 * SECOND;

export interface Live {
  /** Announces or takes back whatever has changed, and reads the open screens again. Never rejects. */
  catchUp: () => Promise<void>;
  /** For when the network may have changed unnoticed: catches up, and tests the socket. */
  wake: () => void;
  /** For when the network is known to be gone. */
  dropSocket: () => void;
  stop: () => void;
}

const isSettled = (query: Query): boolean => query.meta?.settled === true;
/** Spread over a quarter either way, so that a campus does not ask all at once. */
const jittered = (ms: number): number => ms * (0.75 + Math.random() / 2);

/** Keeps one account's device in step with the server. Events make that quick, and the catch-up makes it certain. */
export async function startLive(setup: LiveSetup): Promise<Live> {
  const { queryClient, walk, after } = setup;
  queryClient.setQueryDefaults(ESCORT_KEYS.alarms, { meta: { persist: false } });
  const stopAnnouncing = await startAnnouncer(setup);
  const newsCheck = createNewsCheck(setup);
  let socketIs: 'connecting' | 'up' | 'down' = 'connecting';
  let answered: boolean | undefined;
  let stopped = false;
  let retryMs = FIRST_RETRY_MS;
  let cancelPoll: Unsubscribe | undefined;
  let cancelRetry: Unsubscribe | undefined;
  let cancelSettled: Unsubscribe | undefined;

  function publish(): void {
    if (stopped) return;
    if (socketIs === 'up') setup.onConnection('online');
    else if (answered === false) setup.onConnection('offline');
    else setup.onConnection(answered && socketIs === 'down' ? 'polling' : 'connecting');
  }

  function planPoll(): void {
    const staff = newsCheck.isStaff();
    if (stopped || cancelPoll || (socketIs === 'up' && !staff)) return;
    cancelPoll = after(staff ? STAFF_POLL_MS : jittered(FALLBACK_POLL_MS), () => {
      cancelPoll = undefined;
      if (socketIs === 'up' && !newsCheck.isStaff()) return;
      if (socketIs === 'up') socket.check();
      planPoll();
      void catchUp();
    });
  }

  /** Plans a catch-up after a failure, later for each one in a row. */
  function planRetry(): void {
    if (stopped || cancelRetry) return;
    cancelRetry = after(jittered(retryMs), () => {
      cancelRetry = undefined;
      retryMs = Math.min(2 * retryMs, FALLBACK_POLL_MS);
      void catchUp();
    });
  }

  function checkNews(): Promise<News | undefined> {
    const checked = newsCheck.run().catch(() => undefined);
    setup.onNewsCheck(checked);
    return checked.then((news) => {
      answered = news !== undefined;
      publish();
      planPoll();
      // While the socket is down the poll is the retry, once the quick ones have failed.
      if (!news && (socketIs === 'up' || retryMs < FALLBACK_POLL_MS)) planRetry();
      return news;
    });
  }

  const refetch = (predicate?: (query: Query) => boolean): Promise<void> =>
    queryClient.invalidateQueries({ predicate });

  async function catchUp({ screens = true } = {}): Promise<void> {
    const news = await checkNews();
    if (!news || stopped) return;
    const walking = news.escortId ?? walk.id();
    // What seldom changes is spread out, since after a restart the whole campus is here at once.
    cancelSettled ??= after(Math.random() * MINUTE, () => {
      cancelSettled = undefined;
      void refetch(isSettled);
    });
    await Promise.all([
      walking && walk.resume().catch(planRetry),
      screens &&
        (setup.inForeground() || newsCheck.isStaff()) &&
        refetch((query) => !isSettled(query) || query.state.status === 'error'),
    ]);
    if (!cancelRetry) retryMs = FIRST_RETRY_MS;
  }

  const socket = setup.openSocket({
    onUp: () => {
      socketIs = 'up';
      publish();
      newsCheck.restart();
      void catchUp();
    },
    onDown: (refused) => {
      // Until a request shows otherwise, the socket went because the network did.
      if (socketIs === 'up') {
        answered = false;
        planRetry();
      }
      socketIs = 'down';
      publish();
      planPoll();
      // If the session is over, the refusal of this request ends it here too.
      if (refused) void checkNews();
    },
    onEvent: (event) => {
      const needed = followEvent(setup, event);
      if (needed) void (needed === 'all' ? catchUp() : checkNews());
      setup.onEvent(event);
    },
  });

  const stopWatchingReads = queryClient.getQueryCache().subscribe((event) => {
    const error: unknown = event.type === 'updated' && event.action.type === 'error' && event.action.error;
    if (error instanceof NetworkFailure || error instanceof ServerFailure) planRetry();
  });

  // The screens are making their own first reads. A walk goes on from the disk, with or without a signal.
  void checkNews();
  inBackground(walk.resume());

  return {
    catchUp,
    wake: () => {
      socket.check();
      newsCheck.restart();
      // Not after the news: some of these are facts about the device, which need no signal.
      void refetch();
      void catchUp({ screens: false });
    },
    dropSocket: socket.drop,
    stop: () => {
      stopped = true;
      for (const stop of [socket.close, stopAnnouncing, stopWatchingReads, cancelPoll, cancelRetry, cancelSettled])
        stop?.();
    },
  };
}
