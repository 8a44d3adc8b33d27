import type { NotificationContent } from '../features/notifications/contentSchemas.ts';

export interface PushData {
  /** The same for every attempt to send one notification. */
  notificationId: string;
  createdAt: Date;
  content: NotificationContent;
}

export interface PushGateway {
  /** Adds a device of the user. `token` is the id of the session on that device. */
  register(userId: string, token: string): Promise<void>;
  /** Resolves when the gateway has accepted the notification. `title` and `body` are English. */
  send(
    userId: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void>;
}
