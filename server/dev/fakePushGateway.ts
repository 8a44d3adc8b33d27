import type { PushData, PushGateway } from '../src/adapters/pushGateway.ts';
import type { NotificationContent } from '../src/features/notifications/contentSchemas.ts';

interface SentMessage {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

export class FakePushGateway implements PushGateway {
  readonly registrations: { userId: string; token: string }[] = [];
  readonly sentMessages: SentMessage[] = [];
  isAvailable = true;

  async register(userId: string, token: string): Promise<void> {
    this.registrations.push({ userId, token });
  }

  async send(
    userId: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void> {
    if (!this.isAvailable) {
      throw new Error('FakePushGateway.isAvailable is false');
    }
    this.sentMessages.push({ userId, title, body, data });
  }

  /** Returns the content of each message that was sent to `userId`, oldest first. */
  listContents(userId: string): NotificationContent[] {
    return this.sentMessages
      .filter(message => message.userId === userId)
      .map(message => message.data.content);
  }
}
