import { LOW_BATTERY_BELOW_PCT } from '@campus/domain/rules/battery';
import { inBackground } from '@/utils/inBackground';
import { notifier } from '../notifications/notifier';
import { deliverNotice } from '../notifications/pushGateway';
import type { Notice } from '../notifications/types';
import { msLeft, type Walk } from './walk';

const notice = (id: string, title: string, body: string): Notice => ({
  id: `escort-${id}`,
  title,
  body,
  channel: 'escort',
  link: '/escort',
});

const OVERDUE = notice('overdue', 'Are you safe?', 'Your escort is overdue. Press “I’m safe”, or security is alarmed.');
const LOW_BATTERY = notice(
  'battery',
  `Battery below ${LOW_BATTERY_BELOW_PCT}%`,
  'Your position now goes to security once a minute. Help still goes at once.',
);
const ACKNOWLEDGED = notice('acknowledged', 'Security has seen your alarm', 'Your position is still being shared.');

/** Handed to the system in advance, so that it comes even with no signal and no app running. */
export function scheduleOverduePrompt(walk: Walk): void {
  const afterMs = msLeft(walk, Date.now());
  if (afterMs > 0) inBackground(notifier.show(OVERDUE, afterMs));
}

export const showOverduePrompt = (): void => inBackground(notifier.show(OVERDUE));
export const cancelOverduePrompt = (): void => inBackground(notifier.cancel(OVERDUE.id));
export const tellBatteryLow = (): void => deliverNotice(LOW_BATTERY);
/** No banner of our own: the escort's screen and its card on Home already say so. */
export const tellAcknowledged = (): void => inBackground(notifier.show(ACKNOWLEDGED));

/** For an end that the walker did not ask for on this device. */
export function tellEnded({ helpAt }: Walk): void {
  const body =
    helpAt === null
      ? 'Security no longer sees your position.'
      : 'Your call for help was not delivered. Phone for help.';
  deliverNotice({ ...notice('ended', 'Your escort has ended', body), link: '/' });
}

export function clearWalkNotices(): void {
  for (const { id } of [OVERDUE, LOW_BATTERY, ACKNOWLEDGED]) inBackground(notifier.cancel(id));
}
