import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import {
  changeEventSchema,
  type EventBus,
  type EventSubscriber,
} from './eventBus.ts';

const CHANNEL = 'change_events';
const FLUSH_INTERVAL_MS = 250;
const RECONNECT_DELAY_MS = 1000;
// A NOTIFY payload must be shorter than 8000 bytes; one event has fewer than 100.
const MAX_EVENTS_PER_NOTIFY = 75;

export async function createPostgresEventBus(
  pool: pg.Pool,
  logger: Logger,
): Promise<EventBus> {
  const subscribers = new Set<EventSubscriber>();
  const pendingEvents = new Set<string>();
  let flushTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let listener: pg.Client;

  async function flushEvents(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const events = [...pendingEvents];
    pendingEvents.clear();
    try {
      while (events.length > 0) {
        const payload = `[${events.splice(0, MAX_EVENTS_PER_NOTIFY).join(',')}]`;
        await pool.query('select pg_notify($1, $2)', [CHANNEL, payload]);
      }
    } catch (error) {
      logger.warn({ error }, 'publishing change events failed');
    }
  }

  function handleNotification({ payload = '[]' }: pg.Notification): void {
    // A newer release on another instance may publish a topic that this one does not know.
    const items = z.array(z.unknown()).parse(JSON.parse(payload));
    const events = items.flatMap(
      item => changeEventSchema.safeParse(item).data ?? [],
    );
    subscribers.forEach(subscriber => subscriber.onEvents(events));
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => {
      connectListener().then(
        () => subscribers.forEach(subscriber => subscriber.onReconnect()),
        (error: unknown) =>
          logger.warn({ error }, 'event listener reconnect failed'),
      );
    }, RECONNECT_DELAY_MS).unref();
  }

  async function connectListener(): Promise<void> {
    listener = new pg.Client({ ...pool.options, keepAlive: true });
    listener.on('notification', handleNotification);
    listener.on('error', error =>
      logger.warn({ error }, 'event listener connection failed'),
    );
    // A failed connection attempt also emits "end".
    listener.once('end', scheduleReconnect);
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  await connectListener();

  return {
    publish(event) {
      pendingEvents.add(JSON.stringify(event));
      flushTimer ??= setTimeout(() => void flushEvents(), FLUSH_INTERVAL_MS);
    },
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
    async close() {
      clearTimeout(reconnectTimer);
      listener.off('end', scheduleReconnect);
      await flushEvents();
      await listener.end();
    },
  };
}
