import { SECOND } from '@campus/domain/rules/time';
import * as Notifications from 'expo-notifications';
import { AndroidImportance, SchedulableTriggerInputTypes } from 'expo-notifications';
import { Platform } from 'react-native';
import type { Channel, Notifier } from './types';

const CHANNELS: Record<Channel, { name: string; importance: AndroidImportance; urgent: boolean; silent?: true }> = {
  emergency: { name: 'Emergencies', importance: AndroidImportance.MAX, urgent: true },
  escort: { name: 'Your escort', importance: AndroidImportance.MAX, urgent: true },
  alerts: { name: 'Campus alerts', importance: AndroidImportance.DEFAULT, urgent: false },
  // A reply may come while the reporter is hiding.
  updates: { name: 'Report updates', importance: AndroidImportance.HIGH, urgent: false, silent: true },
};

async function createChannels(): Promise<void> {
  for (const [id, { name, importance, silent }] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance,
      enableVibrate: !silent,
      ...(silent && { sound: null }),
    });
  }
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
    if (Platform.OS === 'android') await createChannels();
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  askPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

  show: async ({ id, title, body, channel, link }, afterMs) => {
    const { urgent, silent } = CHANNELS[channel];
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { link, urgent },
        sound: !silent,
        interruptionLevel: urgent ? 'timeSensitive' : 'active',
        ...(urgent && { priority: Notifications.AndroidNotificationPriority.MAX }),
      },
      trigger: afterMs
        ? { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: Math.ceil(afterMs / SECOND), channelId: channel }
        : { channelId: channel },
    });
  },

  cancel: async (id) => {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  cancelAll: async () => {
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
