import type { Channel } from './types';

interface ChannelTraits {
  /** As Android's settings list it. */
  name: string;
  /** Shown over other apps and through a Focus. */
  urgent: boolean;
  /** No sound and no buzz: the user may be hiding. */
  silent?: true;
  /** A sound that app.config.ts bundles. Android plays it at alarm volume, whatever the ringer says. */
  alarmSound?: string;
}

/** Android fixes a channel's sound and importance when it is made. To change either, give it a new id. */
export const CHANNELS: Record<Channel, ChannelTraits> = {
  emergency: { name: 'Emergencies', urgent: true },
  'desk-alarm': { name: 'Alarms and urgent reports, for staff', urgent: true, alarmSound: 'escort_alarm.wav' },
  escort: { name: 'Your escort', urgent: true },
  'escort-overdue': { name: '“Are you safe?”', urgent: true, alarmSound: 'are_you_safe.wav' },
  'escort-silent': { name: 'Your escort, after an alarm', urgent: true, silent: true },
  alerts: { name: 'Campus alerts', urgent: false },
  updates: { name: 'Report updates', urgent: false, silent: true },
};
