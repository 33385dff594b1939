import { LIMITS } from '@campus/domain/rules/limits';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { draftsOf, emptyDraft, isFresh, isWorthResuming, type Draft } from '@/services/drafts/draft';
import { recoverPicked } from '@/services/media/gallery';
import { photoFiles } from '@/services/media/photoFiles';
import { exclusive } from '@/services/storage/exclusive';
import { goOnUnsaved } from '@/services/storage/failures';
import { newClientId } from '@/utils/ids';
import { inBackground } from '@/utils/inBackground';
import { useAccount } from '../account/useAccount';
import { useOrg, useOrgs } from '../organizations/useOrgs';

export interface ReportDraft {
  draft: Draft;
  /** An abandoned draft, which never fills the form unasked. */
  offered: Draft | undefined;
  problem: string | undefined;
  edit: (change: Partial<Draft>) => void;
  addPhotos: (uris: string[]) => void;
  removePhoto: (name: string) => void;
  resume: (older: Draft) => void;
  discard: (older: Draft) => void;
  /** Removes the stored draft and leaves its photos, which the queue now holds. */
  forgetSent: () => void;
}

const CANNOT_READ_PHOTO = 'That photo could not be read. Remove it, and add it again.';
const TOO_MANY_PHOTOS = `A report can have at most ${LIMITS.photosPerReport} photos. The rest were left out.`;

/** The form's contents, written to disk at every change. It starts empty, unless `openId` names a recent draft. */
export function useReportDraft(openId: string | undefined): ReportDraft {
  const userId = useAccount().user.id;
  const org = useOrg();
  const orgs = useOrgs().data;
  const { drafts, files } = useMemo(() => ({ drafts: draftsOf(userId), files: photoFiles(userId) }), [userId]);
  const [draft, setDraft] = useState(() => emptyDraft(org));
  const [others, setOthers] = useState<Draft[]>([]);
  const [problem, setProblem] = useState<string>();
  // Pickers and cameras answer long after the render that opened them.
  const latest = useRef(draft);

  const inTurn = (work: () => Promise<void>): void =>
    inBackground(exclusive(`drafts/${userId}`, work).catch(goOnUnsaved));

  function edit(change: Partial<Draft>): void {
    const next = { ...latest.current, ...change, editedAt: Date.now() };
    latest.current = next;
    setDraft(next);
    setProblem(undefined);
    inTurn(() => drafts.set(next.id, next));
  }

  function addPhotos(uris: string[]): void {
    const room = LIMITS.photosPerReport - latest.current.photoNames.length;
    const names = uris.slice(0, room).map((uri) => {
      const name = newClientId();
      files.keep(name, uri).catch(() => setProblem(CANNOT_READ_PHOTO));
      return name;
    });
    if (names.length > 0) edit({ photoNames: [...latest.current.photoNames, ...names] });
    if (uris.length > room) setProblem(TOO_MANY_PHOTOS);
  }

  function discard(older: Draft): void {
    setOthers((list) => list.filter(({ id }) => id !== older.id));
    inTurn(() => drafts.remove(older.id));
    inBackground(Promise.all(older.photoNames.map(files.remove)));
  }

  const restore = useEffectEvent(async () => {
    const stored = (await drafts.all()).filter(({ id }) => id !== latest.current.id);
    stored.sort((a, b) => b.editedAt - a.editedAt);
    const picked = await recoverPicked().catch(() => []);
    // Photos that outlived the app were picked for the form that was open last.
    const open = picked.length > 0 ? stored[0] : stored.find(({ id }) => id === openId);
    if (open && isFresh(open) && latest.current.editedAt === 0) setDraft((latest.current = open));
    const rest = stored.filter((one) => one !== latest.current);
    setOthers(rest);
    rest.filter((one) => !isWorthResuming(one)).forEach(discard);
    addPhotos(picked);
  });
  useEffect(() => inBackground(exclusive(`drafts/${userId}`, () => restore())), [userId]);

  return {
    draft,
    // One for a campus that the user has left has no other form to be offered in.
    offered: others.find(({ orgId }) => orgId === draft.orgId || !orgs?.some(({ id }) => id === orgId)),
    problem,
    edit,
    addPhotos,
    discard,
    removePhoto: (name) => {
      edit({ photoNames: latest.current.photoNames.filter((other) => other !== name) });
      inBackground(files.remove(name));
    },
    resume: (older) => {
      setOthers([...others.filter(({ id }) => id !== older.id), ...[latest.current].filter(isWorthResuming)]);
      latest.current = older;
      edit({});
    },
    forgetSent: () => inTurn(() => drafts.remove(latest.current.id)),
  };
}
