import { LOW_BATTERY_BELOW_PCT } from '@campus/domain/rules/battery';
import { inBackground } from '@/utils/inBackground';
import { notifier } from '../notifications/notifier';
import { deliverNotice } from '../notifications/pushGateway';
import type { Notice } from '../notifications/types';
import type { EscortNotices } from './types';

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

export const escortNotices: EscortNotices = {
  scheduleOverduePrompt: (afterMs) => {
    if (afterMs > 0) inBackground(notifier.show(OVERDUE, afterMs));
  },
  showOverduePrompt: () => inBackground(notifier.show(OVERDUE)),
  cancelOverduePrompt: () => inBackground(notifier.cancel(OVERDUE.id)),
  tellBatteryLow: () => deliverNotice(LOW_BATTERY),
  // No banner of our own: the escort's screen and its card on Home already say so.
  tellAcknowledged: () => inBackground(notifier.show(ACKNOWLEDGED)),

  tellEnded: ({ helpAt }) => {
    const body =
      helpAt === null
        ? 'Security no longer sees your position.'
        : 'Your call for help was not delivered. Phone for help.';
    deliverNotice({ ...notice('ended', 'Your escort has ended', body), link: '/' });
  },

  clearWalkNotices: () => {
    for (const { id } of [OVERDUE, LOW_BATTERY, ACKNOWLEDGED]) inBackground(notifier.cancel(id));
  },
};
