import { LOW_BATTERY_BELOW_PCT } from '@campus/domain/rules/battery';
import { inBackground } from '@/utils/inBackground';
import { notifier } from '../notifications/notifier';
import { deliverNotice } from '../notifications/pushGateway';
import type { Channel, Notice } from '../notifications/types';
import type { EscortNotices } from './types';
import { isAlarmed, type Walk } from './walk';

const notice = (id: string, title: string, body: string, channel: Channel = 'escort'): Notice => ({
  id: `escort-${id}`,
  title,
  body,
  channel,
  link: '/escort',
});

const OVERDUE = notice(
  'overdue',
  'Are you safe?',
  'Your escort is overdue. Press “I’m safe”, or security is alarmed.',
  'escort-overdue',
);
const LOW_BATTERY = notice(
  'battery',
  `Battery below ${LOW_BATTERY_BELOW_PCT}%`,
  'Your position now goes to security once a minute. Help still goes at once.',
);
const ACKNOWLEDGED = notice(
  'acknowledged',
  'Security has seen your alarm',
  'Your position is still being shared.',
  'escort-silent',
);
const NOT_STARTED = notice(
  'ended',
  'Your escort has not started',
  'Security does not see your position. Open the app to try again.',
);

/** After an alarm the walker may be hiding. */
const channelFor = (walk: Walk): Channel => (isAlarmed(walk) || walk.escort.alarm ? 'escort-silent' : 'escort');

export const escortNotices: EscortNotices = {
  scheduleOverduePrompt: (afterMs) => {
    if (afterMs > 0) inBackground(notifier.show(OVERDUE, afterMs));
  },
  showOverduePrompt: () => inBackground(notifier.show(OVERDUE)),
  cancelOverduePrompt: () => inBackground(notifier.cancel(OVERDUE.id)),
  tellBatteryLow: (walk) => deliverNotice({ ...LOW_BATTERY, channel: channelFor(walk) }),
  // No banner of our own: the escort's screen and its card on Home already say so.
  tellAcknowledged: () => inBackground(notifier.show(ACKNOWLEDGED)),

  tellEnded: (walk) => {
    const body =
      walk.helpAt === null
        ? 'Security no longer sees your position.'
        : 'Your call for help was not delivered. Phone for help.';
    deliverNotice({ ...notice('ended', 'Your escort has ended', body, channelFor(walk)), link: '/' });
  },
  tellNotStarted: () => inBackground(notifier.show(NOT_STARTED)),
  clearEndNotice: () => inBackground(notifier.cancel(NOT_STARTED.id)),

  clearWalkNotices: () => {
    for (const { id } of [OVERDUE, LOW_BATTERY, ACKNOWLEDGED]) inBackground(notifier.cancel(id));
  },
};
