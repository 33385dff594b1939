import type { Side } from '@campus/domain/rules/access';
import { allPages } from '@campus/domain/contract/pages';
import type { Message, Report } from '@campus/domain/schemas/report';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { api } from '@/services/api/api';
import { NetworkFailure } from '@/services/api/failures';
import { pickFromGallery } from '@/services/media/gallery';
import { attachToDraft, changeDraft, postReply, replyDrafts, type Reply } from '@/services/reports/replies';
import { refresh, refreshReport, REPORT_KEYS } from '@/services/reports/reportCache';
import { messageOf } from '@/utils/format';
import { useChangeStatus } from './useReports';

export function useMessages(id: string): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: REPORT_KEYS.messages(id),
    queryFn: () => allPages((query) => api('listMessages', { params: { id }, query })),
  });
}

interface Replying {
  draft: Reply;
  busy: boolean;
  problem: string | undefined;
  /** A ready reply would also acknowledge the report. */
  acknowledges: boolean;
  type: (text: string) => void;
  /** Without a URI, it opens the gallery. */
  attach: (uri?: string) => void;
  detach: () => void;
  sendDraft: () => void;
  sendReady: (text: string) => void;
}

const DOUBLE_TAP_MS = 1500;
const NO_DRAFT: Reply = { text: '' };

function whyNotSent(error: Error): string {
  return error instanceof NetworkFailure
    ? 'Not sent: the server did not answer. Check your connection and send it again.'
    : `Not sent. ${error.message}`;
}

export function useReplying(report: Report, side: Side): Replying {
  const queryClient = useQueryClient();
  const key = `${side}/${report.id}`;
  const draft = useStore(replyDrafts)[key] ?? NO_DRAFT;
  const acknowledges = side === 'desk' && report.status === 'submitted';
  const statusChange = useChangeStatus(report);

  const sending = useMutation({
    mutationFn: async ({ reply, ready }: { reply: Reply; ready: boolean }) => {
      if (ready && acknowledges) await statusChange.mutateAsync('acknowledged');
      return postReply(report, reply, side === 'desk');
    },
    onSuccess: (message, { reply, ready }) => {
      queryClient.setQueryData<Message[]>(REPORT_KEYS.messages(report.id), (known = []) => [
        ...known.filter(({ id }) => id !== message.id),
        message,
      ]);
      refresh(queryClient, REPORT_KEYS.messages(report.id));
      if (ready) return;
      // Whatever was added while this was on its way stays in the box.
      changeDraft(key, ({ text, photo }) => ({
        text: text.startsWith(reply.text) ? text.slice(reply.text.length).trimStart() : text,
        photo: photo === reply.photo ? undefined : photo,
      }));
    },
    onError: () => refreshReport(queryClient, report),
  });

  const attaching = useMutation({
    mutationFn: async (given: string | undefined) => {
      const uri = given ?? (await pickFromGallery(1))[0];
      if (uri) await attachToDraft(key, uri);
    },
  });

  const busy = sending.isPending || attaching.isPending;
  function send(reply: Reply, ready: boolean): void {
    if (busy) return;
    attaching.reset();
    sending.mutate({ reply, ready });
  }

  const isDoubleTap = (text: string): boolean =>
    sending.data?.text === text && Date.now() - sending.submittedAt < DOUBLE_TAP_MS;

  return {
    draft,
    busy,
    acknowledges,
    problem: attaching.error ? messageOf(attaching.error) : sending.error ? whyNotSent(sending.error) : undefined,
    type: (text) => changeDraft(key, () => ({ text })),
    attach: (uri) => attaching.mutate(uri),
    detach: () => changeDraft(key, () => ({ photo: undefined })),
    sendDraft: () => send(draft, false),
    sendReady: (text) => !isDoubleTap(text) && send({ text }, true),
  };
}
