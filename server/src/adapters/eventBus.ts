import { z } from 'zod';
import { EVENT_TOPICS } from '../domain/events.ts';

const topic = z.enum(EVENT_TOPICS);

/**
 * Announces that data of `topic` changed, to everyone with access to a property, to one
 * user or to a whole company. It has no content: receivers request the data again.
 */
export const changeEventSchema = z.union([
  z.object({ topic, propertyId: z.string() }),
  z.object({ topic, userId: z.string() }),
  z.object({ topic, companyId: z.string() }),
]);
export type ChangeEvent = z.infer<typeof changeEventSchema>;

export interface EventSubscriber {
  onEvents(events: ChangeEvent[]): void;
  /** Called after a reconnect, when events may have been missed. */
  onReconnect(): void;
}

/** Delivers events to the subscribers of every server process. */
export interface EventBus {
  /** Call after the commit. Equal events within one flush interval are sent once. */
  publish(event: ChangeEvent): void;
  /** Returns the function that unsubscribes. */
  subscribe(subscriber: EventSubscriber): () => void;
  close(): Promise<void>;
}
