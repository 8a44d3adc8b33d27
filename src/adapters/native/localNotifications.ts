import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {
  LocalNotifications,
  NotificationData,
} from '../localNotifications';
import { createBufferedEmitter } from '../subscription';

const ANDROID_CHANNEL = {
  id: 'default',
  name: 'Nightround',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Call it while the bundle loads: it registers the library's background event handler. */
export function createLocalNotifications(): LocalNotifications {
  const presses = createBufferedEmitter<NotificationData>();
  // The press that launches the app arrives both as an event and as the initial notification.
  const pressedIds = new Set<string>();

  function reportPress({ id, data = {} }: Notification = {}): void {
    if (id !== undefined && !pressedIds.has(id)) {
      pressedIds.add(id);
      presses.emit(
        Object.fromEntries(
          Object.entries(data).map(([key, value]) => [key, String(value)]),
        ),
      );
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showNotification({ id, title, body, data }) {
      pressedIds.delete(id);
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        id,
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        data,
        android: {
          channelId: ANDROID_CHANNEL.id,
          smallIcon: 'ic_notification',
          showTimestamp: true,
        },
        ios: { sound: 'default' },
      });
    },
    subscribeToPresses(listener) {
      void notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification));
      return presses.subscribe(listener);
    },
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}

/** On Android the library parses the title and the body as HTML. */
function escapeNotificationText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}
