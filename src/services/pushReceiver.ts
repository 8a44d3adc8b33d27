import type { i18n as I18n } from 'i18next';

import type { AppDependencies } from '../adapters/appDependencies';
import { formatNotification } from '../utils/notificationFormat';
import { notificationTargetSchema } from '../utils/openNotificationTarget';
import { readData, type ApiClient } from './apiClient';

export interface PushReceiver {
  /** Shows the session's pending notifications in the system tray and returns their number. */
  showPendingPushes(i18n: I18n): Promise<number>;
  stop(): void;
}

export function createPushReceiver(
  { notifications, permissions }: AppDependencies,
  api: ApiClient,
): PushReceiver {
  // A push stays pending on the server until its receipt arrives.
  const shownIds = new Set<string>();
  let isRegistered = false;
  let isStopped = false;

  return {
    async showPendingPushes(i18n) {
      // Without the permission no receipt is sent, so the server knows that nobody was alerted.
      if ((await permissions.getStatus('notifications')) !== 'granted') {
        return 0;
      }
      if (!isRegistered) {
        await api.PUT('/push/registration');
        isRegistered = true;
      }
      const { items } = await readData(api.GET('/push/pending'));
      for (const notification of items) {
        const { id, content } = notification;
        if (!isStopped && !shownIds.has(id)) {
          await notifications.showNotification({
            ...formatNotification(i18n, notification),
            id,
            data: {
              ...notificationTargetSchema.parse(content),
              notificationId: id,
            },
          });
          shownIds.add(id);
        }
      }
      if (items.length > 0) {
        const notificationIds = items.map(({ id }) => id);
        await api.POST('/push/receipts', { body: { notificationIds } });
      }
      return items.length;
    },
    stop() {
      isStopped = true;
    },
  };
}
