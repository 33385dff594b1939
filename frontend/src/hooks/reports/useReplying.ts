import type { Side } from '@campus/domain/rules/access';
import type { Report } from '@campus/domain/schemas/report';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PendingReply } from '@/components/chat/PendingReplies';
import { formDrafts } from '@/services/drafts/formDrafts';
import { pickFromGallery } from '@/services/media/gallery';
import { NO_ANSWER, noteThreadOnView, repliesUnderWay, sendReady, sendTyped } from '@/services/reports/replies';
import {
  attachToReply,
  attemptsOf,
  changeReply,
  replyDraftOf,
  replyKey,
  type Attempt,
  type ReplyDraft,
} from '@/services/reports/replyDraft';
import { messageOf } from '@/utils/format';
import { useAccount } from '../account/useAccount';
import { useIsInFront } from '../device/useInView';
import { useLocalPhotos } from './useLocalPhotos';

interface Replying {
  text: string;
  photo: { uri: string | undefined } | undefined;
  busy: boolean;
  problem: string | undefined;
  pending: PendingReply[];
  type: (text: string) => void;
  /** Without a URI, it opens the gallery. */
  attach: (uri?: string) => void;
  detach: () => void;
  sendTyped: () => void;
  discardTyped: () => void;
  sendReady: (text: string) => void;
  discardReady: (text: string) => void;
}

function useReplyDraft(report: Report, side: Side): [ReplyDraft, problemOf: (attempt: Attempt) => string | undefined] {
  useStore(formDrafts, (drafts) => drafts[replyKey(report.id, side)]);
  const underWay = useStore(repliesUnderWay);
  return [
    replyDraftOf({ reportId: report.id, orgId: report.orgId, side }),
    ({ clientId, problem }) => (underWay.includes(clientId) ? undefined : (problem ?? NO_ANSWER)),
  ];
}

export function useHasUnsentReply(report: Report, side: Side): boolean {
  const [draft, problemOf] = useReplyDraft(report, side);
  return attemptsOf(draft).some(problemOf);
}

export function useReplying(report: Report, side: Side): Replying {
  const client = useQueryClient();
  const userId = useAccount().user.id;
  const [draft, problemOf] = useReplyDraft(report, side);
  const { thread, text, photoName, typed } = draft;
  const [photo] = useLocalPhotos(photoName ? [photoName] : []);

  const onView = useIsInFront();
  const { id: reportId, orgId } = report;
  useEffect(() => (onView ? noteThreadOnView({ reportId, orgId, side }) : undefined), [onView, reportId, orgId, side]);

  const attaching = useMutation({
    mutationFn: async (given: string | undefined) => {
      const uri = given ?? (await pickFromGallery(1))[0];
      if (uri) await attachToReply(userId, thread, uri);
    },
  });
  const whyNotSent = typed && attemptsOf(draft).includes(typed) ? problemOf(typed) : undefined;

  return {
    text,
    photo: photo && { uri: photo.uri },
    busy: attaching.isPending || (typed !== undefined && !problemOf(typed)),
    problem: attaching.error
      ? messageOf(attaching.error)
      : (photo?.problem ?? (whyNotSent && `Not sent. ${whyNotSent}`)),
    pending: draft.ready.map((attempt) => ({ text: attempt.text, problem: problemOf(attempt) })),
    type: (text) => changeReply(thread, () => ({ text })),
    attach: (uri) => attaching.mutate(uri),
    detach: () => changeReply(thread, () => ({ photoName: undefined })),
    sendTyped: () => {
      if (attaching.isPending) return;
      attaching.reset();
      sendTyped(client, thread);
    },
    discardTyped: () => changeReply(thread, () => ({ text: '', photoName: undefined, typed: undefined })),
    sendReady: (text) => sendReady(client, thread, text),
    discardReady: (text) => changeReply(thread, ({ ready }) => ({ ready: ready.filter((one) => one.text !== text) })),
  };
}
