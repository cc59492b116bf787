import type { LocalNotification, Notifications } from '../../apps/mobile/src/services/notifications.ts';
import { createListeners } from './listeners.ts';

export type FakeNotifications = Notifications & {
  isPermitted: boolean;
  isExactAlarmPermitted: boolean;
  scheduled: Map<string, LocalNotification>;
  tap(notification: LocalNotification): void;
};

export function createFakeNotifications(): FakeNotifications {
  const taps = createListeners<string>();
  const notifications: FakeNotifications = {
    isPermitted: true,
    isExactAlarmPermitted: true,
    scheduled: new Map(),
    requestPermission: async () => notifications.isPermitted,
    hasExactAlarmPermission: async () => notifications.isExactAlarmPermitted,
    async requestExactAlarmPermission() {
      notifications.isExactAlarmPermitted = true;
      return true;
    },
    schedule: async (notification) => void notifications.scheduled.set(notification.id, notification),
    cancel: async (id) => void notifications.scheduled.delete(id),
    subscribeToTaps: taps.subscribe,
    tap: ({ path }) => taps.notify(path),
  };
  return notifications;
}
