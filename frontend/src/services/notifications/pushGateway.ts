import { inBackground } from '@/utils/inBackground';
import { newClientId } from '@/utils/ids';
import { createSignal } from '@/utils/signal';
import { readPreferences } from '../session/preferences';
import { keyValue } from '../storage/keyValue';
import { notifier } from './notifier';
import type { Notice, PushGateway } from './types';

const TOKEN_KEY = 'pushToken';

const received = createSignal<Notice>();

/** The vendor-free gateway: socket events feed it through `deliverNotice`, so it works only while the app runs. */
export const pushGateway: PushGateway = {
  register: async () => {
    await notifier.prepare();
    const token = (await keyValue.get(TOKEN_KEY)) ?? `socket:${newClientId()}`;
    await keyValue.set(TOKEN_KEY, token);
    return token;
  },
  onReceive: received.listen,
  onOpen: notifier.onOpen,
};

async function deliver(notice: Notice): Promise<void> {
  const canBeMuted = notice.channel === 'alerts' || notice.channel === 'updates';
  if (canBeMuted && (await readPreferences()).notifications === 'urgent') return;
  received.emit(notice);
  await notifier.show(notice);
}

export function deliverNotice(notice: Notice): void {
  inBackground(deliver(notice));
}

const withdrawn = createSignal<string>();
export const onNoticeWithdrawn = withdrawn.listen;

/** Takes back a notice that is no longer true, from the tray and from the screen. */
export function recallNotice(id: string): void {
  withdrawn.emit(id);
  inBackground(notifier.cancel(id));
}
