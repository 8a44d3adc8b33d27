import type { Database } from '../database/connection.ts';
import {
  insertNotification,
  insertPendingPushes,
  insertPushRegistration,
} from '../features/notifications/gatewayQueries.ts';
import type { EventBus } from './eventBus.ts';
import type { PushGateway } from './pushGateway.ts';

/** A gateway without a vendor: it stores each notification and announces it on the event stream. */
export function createInboxPushGateway(
  database: Database,
  eventBus: EventBus,
): PushGateway {
  return {
    register: (userId, token) =>
      insertPushRegistration(database, { userId, sessionId: token }),

    async send(userId, title, body, { notificationId, createdAt, content }) {
      const notification = {
        id: notificationId,
        userId,
        title,
        body,
        content,
        createdAt,
      };
      await database.transaction(async transaction => {
        if (await insertNotification(transaction, notification)) {
          await insertPendingPushes(transaction, notification);
        }
      });
      eventBus.publish({ topic: 'notifications', userId });
    },
  };
}
