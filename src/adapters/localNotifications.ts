import type { Unsubscribe } from './subscription';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing an id again replaces that notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface LocalNotifications {
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * Reports the `data` of each pressed notification. A press that had no subscriber,
   * such as the one that launched the app, is delivered once to the next subscriber.
   */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
  cancelAll(): Promise<void>;
}
