import type { ChangeEvent } from '../../adapters/eventBus.ts';
import type { Dependencies } from '../../dependencies.ts';
import { EVENT_STREAM_PING_INTERVAL_MS } from '../../domain/events.ts';
import { selectSessionAccess } from '../access/queries.ts';
import type { Actor } from '../auth/actor.ts';
import type { Change } from './schemas.ts';

export interface EventStream {
  actor: Actor;
  sendChanges(changes: Change[]): void;
  sendPing(): void;
  close(): void;
}

/** The open event streams of this process. */
export interface StreamRegistry {
  add(stream: EventStream): void;
  remove(stream: EventStream): void;
  close(): void;
  isClosed(): boolean;
}

function isVisible(
  event: ChangeEvent,
  actor: Actor,
  accessiblePropertyIds: Set<string>,
): boolean {
  if ('propertyId' in event) {
    return accessiblePropertyIds.has(event.propertyId);
  }
  return 'userId' in event
    ? event.userId === actor.userId
    : event.companyId === actor.companyId;
}

function serializeChange(event: ChangeEvent): Change {
  return {
    topic: event.topic,
    propertyId: 'propertyId' in event ? event.propertyId : null,
  };
}

export function createStreamRegistry({
  database,
  eventBus,
  clock,
  logger,
}: Dependencies): StreamRegistry {
  const streams = new Set<EventStream>();
  let isClosed = false;

  /** Clients reconnect and reload their data, which covers any missed event. */
  function closeStreams(): void {
    streams.forEach(stream => stream.close());
  }

  /** Checks access for every batch, so that a change of role or membership applies at once. */
  async function sendVisibleEvents(events: ChangeEvent[]): Promise<void> {
    const recipients = [...streams];
    const sessionIds = recipients.map(stream => stream.actor.sessionId);
    const propertyIds = events.flatMap(event =>
      'propertyId' in event ? [event.propertyId] : [],
    );
    const sessions = await selectSessionAccess(
      database,
      { sessionIds, propertyIds },
      clock.now(),
    );
    const accessBySession = new Map(
      sessions.map(session => [
        session.sessionId,
        new Set(session.propertyIds),
      ]),
    );
    for (const stream of recipients) {
      const accessiblePropertyIds = accessBySession.get(stream.actor.sessionId);
      if (!accessiblePropertyIds) {
        stream.close();
        continue;
      }
      const visibleEvents = events.filter(event =>
        isVisible(event, stream.actor, accessiblePropertyIds),
      );
      if (visibleEvents.length > 0) {
        stream.sendChanges(visibleEvents.map(serializeChange));
      }
    }
  }

  function handleEvents(events: ChangeEvent[]): void {
    if (streams.size === 0) {
      return;
    }
    sendVisibleEvents(events).catch((error: unknown) => {
      logger.warn({ error }, 'sending change events failed');
      closeStreams();
    });
  }

  const unsubscribe = eventBus.subscribe({
    onEvents: handleEvents,
    onReconnect: closeStreams,
  });
  const pingTimer = setInterval(
    () => streams.forEach(stream => stream.sendPing()),
    EVENT_STREAM_PING_INTERVAL_MS,
  );

  return {
    add: stream => streams.add(stream),
    remove: stream => streams.delete(stream),
    close() {
      isClosed = true;
      clearInterval(pingTimer);
      unsubscribe();
      closeStreams();
    },
    isClosed: () => isClosed,
  };
}
