import type { Message, Report } from '@campus/domain/schemas/report';
import { createStore } from 'zustand/vanilla';
import { newClientId } from '@/utils/ids';
import { inBackground } from '@/utils/inBackground';
import { api } from '../api/api';
import { photoFiles } from '../media/photoFiles';
import type { PhotoFiles } from '../media/types';
import { currentSession } from '../session/credentials';

export interface Reply {
  text: string;
  photo?: { name: string; uri: string };
}

/** What is in each thread's box, kept while the user looks at other threads. */
export const replyDrafts = createStore<Record<string, Reply | undefined>>(() => ({}));

/** Replies that the server has not confirmed. A retry carries the same `clientId`, so it posts once. */
const unconfirmed = new Map<string, string>();

/** Apart from the photos of unsent reports, which outlive a restart and a sign-out. */
const replyPhotos = (userId = currentSession.getState()?.user.id): PhotoFiles => photoFiles(`${userId}-replies`);

/** Empties every reply box, and erases this user's attached photos. */
export function discardReplies(userId: string): Promise<void> {
  replyDrafts.setState({}, true);
  unconfirmed.clear();
  return replyPhotos(userId).erase();
}

export function changeDraft(key: string, change: (draft: Reply) => Partial<Reply>): void {
  const before = replyDrafts.getState()[key] ?? { text: '' };
  const after = { ...before, ...change(before) };
  replyDrafts.setState({ [key]: after });
  if (before.photo && before.photo !== after.photo) inBackground(replyPhotos().remove(before.photo.name));
}

export async function attachToDraft(key: string, sourceUri: string): Promise<void> {
  const files = replyPhotos();
  const name = newClientId();
  try {
    await files.keep(name, sourceUri);
    const { uri } = await files.prepare(name);
    changeDraft(key, () => ({ photo: { name, uri } }));
  } catch (error) {
    inBackground(files.remove(name));
    throw error;
  }
}

export async function postReply(report: Report, { text, photo }: Reply, fromDesk: boolean): Promise<Message> {
  const attempt = JSON.stringify([report.id, fromDesk, text, photo?.name]);
  const clientId = unconfirmed.get(attempt) ?? newClientId();
  unconfirmed.set(attempt, clientId);

  const file = photo && (await replyPhotos().prepare(photo.name)).part;
  const upload = file && (await api('uploadPhoto', { params: { id: report.orgId }, file }));
  const body = { text, fileRef: upload?.fileRef, clientId, fromDesk };
  const message = await api('postMessage', { params: { id: report.id }, body });
  unconfirmed.delete(attempt);
  return message;
}
