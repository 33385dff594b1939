import { allPages } from '@campus/domain/contract/pages';
import { SECOND } from '@campus/domain/rules/time';
import type { Message, ReportDetail } from '@campus/domain/schemas/report';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { messageOf } from '@/utils/format';
import { newClientId } from '@/utils/ids';
import type { Unsubscribe } from '@/utils/signal';
import { api } from '../api/api';
import { isRefusal, NetworkFailure } from '../api/failures';
import { againOnNewNetwork } from '../api/newNetwork';
import { photoFiles } from '../media/photoFiles';
import { deliverNotice, recallNotice } from '../notifications/pushGateway';
import { currentSession } from '../session/credentials';
import { createTurns } from '../storage/turns';
import { attemptsOf, changeReply, replyDraftOf, replyKey, type Attempt, type ThreadEnd } from './replyDraft';
import { refresh, refreshReport, rememberReport, REPORT_KEYS } from './reportCache';

export const NO_ANSWER = 'The server did not answer. Check your connection and send it again.';

/** The same ready reply so soon after it arrived is a second tap. */
const SECOND_TAP_MS = 3 * SECOND;

/** The `clientId` of each reply that is on its way or waiting its turn. */
export const repliesUnderWay = createStore<string[]>(() => []);

const inTurn = createTurns();
const threadsOnView = new Set<string>();
const justSent = new Set<string>();

const keyOf = ({ reportId, side }: ThreadEnd): string => replyKey(reportId, side);
const isUnderWay = ({ clientId }: Attempt): boolean => repliesUnderWay.getState().includes(clientId);

export function messagesQuery(id: string): { queryKey: QueryKey; queryFn: () => Promise<Message[]> } {
  return {
    queryKey: REPORT_KEYS.messages(id),
    queryFn: () => allPages((query) => api('listMessages', { params: { id }, query })),
  };
}

/** While a thread is on screen it shows its own failures, so they need no notice. */
export function noteThreadOnView(thread: ThreadEnd): Unsubscribe {
  threadsOnView.add(keyOf(thread));
  if (attemptsOf(replyDraftOf(thread)).length > 0) recallNotice(keyOf(thread));
  return () => threadsOnView.delete(keyOf(thread));
}

function markFailed(thread: ThreadEnd, { clientId, text }: Attempt, problem: string): void {
  const mark = (one: Attempt): Attempt => (one.clientId === clientId ? { ...one, problem } : one);
  changeReply(thread, ({ typed, ready }) => ({ typed: typed && mark(typed), ready: ready.map(mark) }));
  if (threadsOnView.has(keyOf(thread))) return;
  deliverNotice({
    id: keyOf(thread),
    title: 'Your reply was not sent',
    body: 'Open the report to see why.',
    preview: `${text ? `“${text}”` : 'A photo'}. Open its report to see why.`,
    failure: true,
    channel: thread.side === 'desk' ? 'alerts' : 'updates',
    link: `${thread.side === 'desk' ? '/console' : ''}/reports/${thread.reportId}`,
  });
}

/** Tells of replies that were on their way when the app last stopped. */
export function failInterrupted(thread: ThreadEnd): void {
  for (const attempt of attemptsOf(replyDraftOf(thread)))
    if (!attempt.problem && !isUnderWay(attempt)) markFailed(thread, attempt, NO_ANSWER);
}

/** Lets go of each reply that is among these messages, whatever became of its own request. */
export function settleReplies(thread: ThreadEnd, messages: Message[]): void {
  const arrived = ({ clientId }: Attempt): boolean => messages.some((message) => message.clientId === clientId);
  const { typed, ready } = replyDraftOf(thread);
  const settled = [...ready, ...(typed ? [typed] : [])].filter(arrived);
  if (settled.length === 0) return;

  changeReply(thread, ({ text, photoName }) => ({
    ready: ready.filter((one) => !arrived(one)),
    // Whatever was added while it was on its way stays in the box.
    ...(typed &&
      arrived(typed) && {
        typed: undefined,
        text: text.startsWith(typed.text) ? text.slice(typed.text.length).trimStart() : text,
        photoName: photoName === typed.photoName ? undefined : photoName,
      }),
  }));
  for (const { text } of ready.filter(arrived)) {
    const press = `${keyOf(thread)}/${text}`;
    justSent.add(press);
    setTimeout(() => justSent.delete(press), SECOND_TAP_MS);
  }
  if (!attemptsOf(replyDraftOf(thread)).some(({ problem }) => problem)) recallNotice(keyOf(thread));
}

async function acknowledgeIfWaiting(client: QueryClient, id: string, asUser: string): Promise<void> {
  if (client.getQueryData<ReportDetail>(REPORT_KEYS.detail(id))?.status !== 'submitted') return;
  const body = { status: 'acknowledged', from: 'submitted' } as const;
  rememberReport(client, await api('changeStatus', { params: { id }, body, asUser }));
}

async function post({ reportId, orgId, side }: ThreadEnd, attempt: Attempt, asUser: string): Promise<Message> {
  const { text, photoName, clientId } = attempt;
  const file = photoName ? (await photoFiles(asUser).prepare(photoName)).part : undefined;
  const upload =
    file && (await againOnNewNetwork((signal) => api('uploadPhoto', { params: { id: orgId }, file, asUser, signal })));
  const body = { text, fileRef: upload?.fileRef, clientId, fromDesk: side === 'desk' };
  return againOnNewNetwork((signal) => api('postMessage', { params: { id: reportId }, body, asUser, signal }));
}

/** A thread's replies go one at a time, in the order pressed. */
function send(client: QueryClient, thread: ThreadEnd, attempt: Attempt, { acknowledges = false } = {}): void {
  const userId = currentSession.getState()?.user.id;
  if (!userId) return;
  const { reportId: id, orgId } = thread;
  repliesUnderWay.setState((ids) => [...ids, attempt.clientId], true);

  void inTurn(keyOf(thread), async () => {
    try {
      if (acknowledges) await acknowledgeIfWaiting(client, id, userId);
      const message = await post(thread, attempt, userId);
      client.setQueryData<Message[]>(REPORT_KEYS.messages(id), (known = []) =>
        known.some((one) => one.id === message.id) ? known : [...known, message],
      );
      settleReplies(thread, [{ ...message, clientId: attempt.clientId }]);
    } catch (error) {
      // The thread may have listed it meanwhile. A refusal is told even if the draft has gone with its report.
      const wanted = attemptsOf(replyDraftOf(thread)).some(({ clientId }) => clientId === attempt.clientId);
      if (wanted || isRefusal(error, 'not_found', 'report_withdrawn'))
        markFailed(thread, attempt, error instanceof NetworkFailure ? NO_ANSWER : messageOf(error));
      refreshReport(client, { id, orgId });
    }
    repliesUnderWay.setState((ids) => ids.filter((other) => other !== attempt.clientId), true);
    refresh(client, REPORT_KEYS.messages(id));
  });
}

/** Sends what is in the box, which stays there until the server has it. */
export function sendTyped(client: QueryClient, thread: ThreadEnd): void {
  const { text, photoName, typed: last } = replyDraftOf(thread);
  if ((!text && !photoName) || (last && isUnderWay(last))) return;
  const isRetry = last?.text.trim() === text.trim() && last.photoName === photoName;
  const typed = { text, photoName, clientId: isRetry ? last.clientId : newClientId() };
  changeReply(thread, () => ({ typed }));
  send(client, thread, typed);
}

/** Sends a ready reply, or tries it again. At the desk it first acknowledges a waiting report. */
export function sendReady(client: QueryClient, thread: ThreadEnd, text: string): void {
  const last = replyDraftOf(thread).ready.find((one) => one.text === text);
  if (last ? isUnderWay(last) : justSent.has(`${keyOf(thread)}/${text}`)) return;
  const attempt = { text, clientId: last?.clientId ?? newClientId() };
  changeReply(thread, ({ ready }) => ({
    ready: last ? ready.map((one) => (one.text === text ? attempt : one)) : [...ready, attempt],
  }));
  send(client, thread, attempt, { acknowledges: thread.side === 'desk' });
}
