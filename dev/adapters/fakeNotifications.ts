import type {
  LocalNotification,
  LocalNotifications,
  NotificationData,
} from '../../src/adapters/localNotifications';
import { createBufferedEmitter } from '../../src/adapters/subscription';
import type { Permissions } from '../../src/adapters/permissions';

export interface FakeNotifications extends LocalNotifications {
  /** Returns what the notification tray holds, oldest first. */
  getDisplayedNotifications(): LocalNotification[];
  /** Pressing before the app subscribes simulates a cold start. */
  pressNotification(notification: Pick<LocalNotification, 'id' | 'data'>): void;
}

export function createFakeNotifications(
  permissions: Permissions,
): FakeNotifications {
  const notificationsById = new Map<string, LocalNotification>();
  const presses = createBufferedEmitter<NotificationData>();
  return {
    async showNotification(notification) {
      if ((await permissions.getStatus('notifications')) === 'granted') {
        notificationsById.set(notification.id, notification);
      }
    },
    subscribeToPresses: presses.subscribe,
    cancelAll: async () => notificationsById.clear(),
    getDisplayedNotifications: () => [...notificationsById.values()],
    pressNotification({ id, data }) {
      notificationsById.delete(id);
      presses.emit(data);
    },
  };
}
