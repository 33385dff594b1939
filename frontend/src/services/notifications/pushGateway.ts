import { inBackground } from '@/utils/inBackground';
import { newClientId } from '@/utils/ids';
import { createSignal } from '@/utils/signal';
import { currentSession } from '../session/credentials';
import { readPreferences } from '../session/preferences';
import { goOnUnsaved } from '../storage/failures';
import { keyValue } from '../storage/keyValue';
import { createTurns } from '../storage/turns';
import { notifier } from './notifier';
import type { Notice, PushGateway } from './types';

const TOKEN_KEY = 'pushToken';

const received = createSignal<Notice>();
const withdrawn = createSignal<string>();

/** The vendor-free gateway: the catch-up feeds it through `deliverNotice`, so it works only while the app runs. */
export const pushGateway: PushGateway = {
  register: async () => {
    const token = (await keyValue.get(TOKEN_KEY)) ?? `socket:${newClientId()}`;
    await keyValue.set(TOKEN_KEY, token).catch(goOnUnsaved);
    return token;
  },
  onReceive: received.listen,
  onOpen: notifier.onOpen,
};

/** Keeps a notice and its recall in order, though both wait for the disk or the system. */
const turns = createTurns();
const underWay = new Set<Promise<unknown>>();

function inTurn(name: string, work: () => Promise<void>): Promise<void> {
  const done = turns(name, work).finally(() => underWay.delete(done));
  underWay.add(done);
  return done;
}

/** Resolves once the system has each notice and recall so far. A background task must not end before. */
export async function noticesSettled(): Promise<void> {
  while (underWay.size > 0) await Promise.allSettled(underWay);
}

async function isMuted({ channel, failure }: Notice): Promise<boolean> {
  if (failure || (channel !== 'alerts' && channel !== 'updates')) return false;
  return (await readPreferences().catch(() => undefined))?.notifications === 'urgent';
}

export function deliverNotice(notice: Notice): void {
  const userId = currentSession.getState()?.user.id;
  const deliver = async (): Promise<void> => {
    if ((await isMuted(notice)) || currentSession.getState()?.user.id !== userId) return;
    received.emit(notice);
    inBackground(inTurn(notice.id, () => notifier.show(notice)));
  };
  inBackground(inTurn('notices', deliver));
}

/** Has the system show a notice later, unless it is recalled. The preference does not mute it. */
export function scheduleNotice(notice: Notice, afterMs: number): void {
  const userId = currentSession.getState()?.user.id;
  const schedule = async (): Promise<void> => {
    if (currentSession.getState()?.user.id === userId) await notifier.show(notice, afterMs);
  };
  inBackground(inTurn('notices', () => Promise.resolve(inBackground(inTurn(notice.id, schedule)))));
}

export const onNoticeWithdrawn = withdrawn.listen;

/** Takes back a notice that is no longer true, from the tray and from the screen. */
export function recallNotice(id: string): void {
  const recall = (): Promise<void> => {
    withdrawn.emit(id);
    return Promise.resolve(inBackground(inTurn(id, () => notifier.cancel(id))));
  };
  inBackground(inTurn('notices', recall));
}
