import { MINUTE } from '@campus/domain/rules/time';
import type { Organization } from '@campus/domain/schemas/organization';
import type { Message } from '@campus/domain/schemas/report';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { isRefusal } from '../api/failures';
import { ORGS_KEY } from '../api/keys';
import { failInterrupted, messagesQuery, settleReplies } from '../reports/replies';
import { attemptsOf, replyDraftOf, replyKey, threadsWithDrafts, type ThreadEnd } from '../reports/replyDraft';
import { REPORT_KEYS } from '../reports/reportCache';
import { newsCheck, serverEvents } from '../websocket/realtime';
import { draftsLoaded, dropDraft, dropForbiddenDrafts } from './formDrafts';

const RECHECK_MS = 5 * MINUTE;

/**
 * Keeps drafts true to the server: a reply that its thread lists is sent, and a draft goes with the right to see its
 * subject. It reads the threads that have drafts after a catch-up, since they may not be on any screen.
 */
export function keepDraftsCurrent(client: QueryClient): Unsubscribe {
  const checkedAt = new Map<string, number>();
  let stopped = false;

  async function check(thread: ThreadEnd): Promise<void> {
    const { reportId } = thread;
    const unconfirmed = attemptsOf(replyDraftOf(thread)).length > 0;
    if (!unconfirmed && Date.now() - (checkedAt.get(reportId) ?? 0) < RECHECK_MS) return;
    checkedAt.set(reportId, Date.now());
    await client.fetchQuery(messagesQuery(reportId)).catch(() => undefined);
    if (!stopped) failInterrupted(thread);
  }

  async function review(): Promise<void> {
    const answered = await newsCheck.getState().done;
    const orgs = client.getQueryData<Organization[]>(ORGS_KEY);
    if (stopped || !answered || !orgs) return;
    dropForbiddenDrafts(orgs);
    await Promise.all(threadsWithDrafts().map(check));
  }

  const stops = [
    client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || (event.action.type !== 'success' && event.action.type !== 'error')) return;
      for (const thread of threadsWithDrafts()) {
        const queryKey = REPORT_KEYS.messages(thread.reportId);
        if (!matchQuery({ queryKey }, event.query)) continue;
        if (isRefusal(event.query.state.error, 'not_found', 'report_withdrawn'))
          dropDraft(replyKey(thread.reportId, thread.side));
        else settleReplies(thread, client.getQueryData<Message[]>(queryKey) ?? []);
      }
    }),
    serverEvents.listen(({ name }) => {
      if (name === 'report:handover' || name === 'report:withdrawn' || name === 'membership:changed') checkedAt.clear();
    }),
    newsCheck.subscribe(() => inBackground(review())),
    draftsLoaded.subscribe(() => inBackground(review())),
  ];
  inBackground(review());

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}
