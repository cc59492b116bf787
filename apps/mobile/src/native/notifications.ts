import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../services/notifications.ts';

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await createAndroidChannels();
      const { granted } = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    hasExactAlarmPermission: async () => (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    requestExactAlarmPermission: async () =>
      (await ExpoNotifications.requestExactAlarmPermissionsAsync()).granted,

    async schedule({ id, kind, title, body, date, path }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { path },
          sound: true,
          interruptionLevel: kind === 'alarm' ? 'timeSensitive' : 'active',
        },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: kind,
          // Some Android phones defer any other delivery by minutes to save battery.
          delivery: kind === 'alarm' ? 'alarmClock' : 'bestEffort',
        },
      });
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync('alarm', {
    name: 'Second-dose timer',
    importance: ExpoNotifications.AndroidImportance.MAX,
    enableVibrate: true,
    // The alarm stream sounds even when the ringer is silenced.
    audioAttributes: { usage: ExpoNotifications.AndroidAudioUsage.ALARM },
  });
  await ExpoNotifications.setNotificationChannelAsync('reminder', {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}
