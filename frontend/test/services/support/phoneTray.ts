import { setTimeout as pause } from 'node:timers/promises';

const ALARM_USAGE = 4;
const FALLBACK_CHANNEL = { enableVibrate: true };

/** What a notification does to the room. On Android its channel decides, and only alarm audio passes a silent ringer. */
function noiseOf(phone, { sound, channelId }) {
  if (phone.os === 'ios') return sound === false ? null : phone.ringerOn ? 'sound' : 'buzz';
  const channel = phone.channels.get(channelId) ?? FALLBACK_CHANNEL;
  const passes = phone.ringerOn || channel.audioAttributes?.usage === ALARM_USAGE;
  if (channel.sound !== null && passes) return 'sound';
  return channel.enableVibrate ? 'buzz' : null;
}

function present(phone, notification) {
  const shown = { ...notification, afterMs: undefined };
  phone.notifications = [...phone.notifications.filter(({ id, afterMs }) => afterMs || id !== shown.id), shown];
  const noise = noiseOf(phone, shown);
  if (noise) phone.noises.push(`${noise}: ${shown.title}`);
}

/** The system shows what was scheduled, whether or not the app runs. */
export function presentDue(phone) {
  const due = phone.notifications.filter(({ afterMs, at }) => afterMs && at + afterMs <= Date.now());
  phone.notifications = phone.notifications.filter((notification) => !due.includes(notification));
  for (const notification of due) present(phone, notification);
}

/** expo-notifications. `phone.notifications` holds those in the tray, and those scheduled, which have an `afterMs`. */
export function notificationsModule(phone) {
  const remove = (scheduled) => async (id?) => {
    phone.notifications = phone.notifications.filter(
      (other) => Boolean(other.afterMs) !== scheduled || (id !== undefined && other.id !== id),
    );
  };
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
    AndroidAudioUsage: { ALARM: ALARM_USAGE },
    AndroidAudioContentType: { SONIFICATION: 4 },
    AndroidNotificationPriority: { MAX: 'max' },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler() {},
    /** A channel's sound and importance are fixed once it is made. */
    async setNotificationChannelAsync(id, settings) {
      if (!phone.channels.has(id)) phone.channels.set(id, settings);
    },
    async scheduleNotificationAsync({ identifier: id, content, trigger: { channelId, seconds } }) {
      if (phone.slowTray) await pause(100);
      const notification = { id, ...content, channelId, at: Date.now() };
      if (!seconds) return present(phone, notification);
      await remove(true)(id);
      phone.notifications.push({ ...notification, afterMs: seconds * 1000 });
    },
    cancelScheduledNotificationAsync: remove(true),
    cancelAllScheduledNotificationsAsync: remove(true),
    dismissNotificationAsync: remove(false),
    dismissAllNotificationsAsync: remove(false),
  };
}

/** expo-audio. iOS refuses an audio session to an app in the background. */
export function audioModule(phone) {
  return {
    setAudioModeAsync: async () => {},
    createAudioPlayer: () => ({
      play() {
        if (phone.os === 'ios' && phone.appState !== 'active') throw new Error('Session activation failed.');
        phone.playing.add(this);
      },
      pause() {
        phone.playing.delete(this);
      },
      release() {},
    }),
  };
}
