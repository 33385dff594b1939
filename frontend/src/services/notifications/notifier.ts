import { SECOND } from '@campus/domain/rules/time';
import * as Notifications from 'expo-notifications';
import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { CHANNELS } from './channels';
import type { Notifier } from './types';

async function createChannels(): Promise<void> {
  for (const [id, { name, urgent, silent, alarmSound }] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      // What makes no sound must at least come into view.
      importance: urgent ? AndroidImportance.MAX : silent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      enableVibrate: !silent,
      ...(silent && { sound: null }),
      ...(alarmSound && {
        sound: alarmSound,
        audioAttributes: { usage: AndroidAudioUsage.ALARM, contentType: AndroidAudioContentType.SONIFICATION },
      }),
    });
  }
}

let channelsMade: Promise<void> | undefined;

/**
 * Android puts a notification whose channel is missing on one with an ordinary sound, so showing waits for this.
 * Cancelling does too, to keep their order.
 */
function channelsReady(): Promise<void> {
  if (Platform.OS !== 'android') return Promise.resolve();
  return (channelsMade ??= createChannels().catch((error: unknown) => {
    channelsMade = undefined;
    console.warn(error);
  }));
}

export const notifier: Notifier = {
  prepare: async () => {
    Notifications.setNotificationHandler({
      handleNotification: ({ request }) =>
        Promise.resolve({
          // In the foreground the app shows a banner of its own.
          shouldShowBanner: request.content.data?.urgent === true,
          shouldShowList: true,
          shouldPlaySound: Boolean(request.content.sound),
          shouldSetBadge: false,
        }),
    });
    await channelsReady();
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  askPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

  show: async ({ id, title, body, channel, link }, afterMs) => {
    const { urgent, silent, alarmSound } = CHANNELS[channel];
    await channelsReady();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { link, urgent },
        sound: alarmSound ?? !silent,
        interruptionLevel: urgent ? 'timeSensitive' : 'active',
        ...(urgent && { priority: Notifications.AndroidNotificationPriority.MAX }),
      },
      trigger: afterMs
        ? { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: Math.ceil(afterMs / SECOND), channelId: channel }
        : { channelId: channel },
    });
  },

  cancel: async (id) => {
    await channelsReady();
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  cancelAll: async () => {
    await channelsReady();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen: (listener) => {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(link);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
