import { desksOf, isStaff, worksAt } from '@campus/domain/rules/access';
import type { Escort } from '@campus/domain/schemas/escort';
import type { News } from '@campus/domain/schemas/news';
import type { Organization } from '@campus/domain/schemas/organization';
import { ALERT_KEYS } from '../alerts/alertCache';
import { ORGS_KEY } from '../api/keys';
import { unacknowledged } from '../escort/deskList';
import { ESCORT_KEYS } from '../escort/escortCache';
import { REPORT_KEYS, type CachedNews } from '../reports/reportCache';
import type { LiveSetup } from './types';

export interface NewsCheck {
  /** Reads the news into the cache. Calls that come meanwhile share one more read after this one. */
  run: () => Promise<News>;
  /** Gives up a read that may be hanging on a dead connection, and makes it again. */
  restart: () => void;
  isStaff: () => boolean;
}

function lostAccess(before: Organization[], after: Organization[]): boolean {
  return before.some(({ id, role }) => {
    const now = after.find((org) => org.id === id);
    return !now || desksOf(role).some((desk) => !worksAt(now.role, desk));
  });
}

export function createNewsCheck({ api, queryClient, clock, session, saveUser, userId }: LiveSetup): NewsCheck {
  const orgs = (): Organization[] | undefined => queryClient.getQueryData(ORGS_KEY);
  const staff = (): boolean => orgs()?.some(({ role }) => isStaff(role)) ?? false;
  let request = new AbortController();
  let running: Promise<News> | undefined;
  let next: Promise<News> | undefined;

  /** What an event or the user can change while a read is on its way, which makes that read the older. */
  const localState = (): unknown[] => [
    session()?.user,
    orgs(),
    queryClient.getQueryData(ALERT_KEYS.active),
    unacknowledged(queryClient.getQueryData<Escort[]>(ESCORT_KEYS.alarms) ?? []).length,
    queryClient.getQueryData<CachedNews>(REPORT_KEYS.news)?.urgent.length,
  ];

  function store({ user, reports, omittedUpTo, urgent, ...news }: News): void {
    if (JSON.stringify(user) !== JSON.stringify(session()?.user)) saveUser(user);
    const revoked = lostAccess(orgs() ?? [], news.orgs);
    queryClient.setQueryData(ORGS_KEY, news.orgs);
    // What the user may no longer see must not stay on this device.
    if (revoked)
      for (const key of ['reports', 'report', 'photo', 'members']) void queryClient.resetQueries({ queryKey: [key] });
    queryClient.setQueryData(ESCORT_KEYS.alarms, news.alarms);
    queryClient.setQueryData<CachedNews>(REPORT_KEYS.news, { reports, omittedUpTo, urgent });
    queryClient.setQueryData(ALERT_KEYS.active, news.alerts);
  }

  async function read(): Promise<News> {
    const before = localState();
    const { signal } = (request = new AbortController());
    const query = staff() ? { staff: 'true' } : {};
    const news = await api('getNews', { query, signal, asUser: userId }).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
    if (!news || localState().some((part, index) => part !== before[index])) return read();
    clock.set(news.serverTime);
    store(news);
    return news;
  }

  function run(): Promise<News> {
    if (!running) return (running = read().finally(() => (running = undefined)));
    const again = (): Promise<News> => {
      next = undefined;
      return run();
    };
    return (next ??= running.then(again, again));
  }

  return { run, restart: () => request.abort(), isStaff: staff };
}
