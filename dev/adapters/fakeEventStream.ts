import { createParser } from 'eventsource-parser';
import type { EventStream, StreamEvent } from '../../src/adapters/eventStream';
import { createEmitter } from '../../src/adapters/subscription';
import type { FakeConnectivity } from './fakeConnectivity';
import type { FetchHandler } from './fakeHttpTransport';

/** Reads server-sent events from the response body of a fetch handler. */
export interface FakeEventStream extends EventStream {
  /** Delivers `event` on every connection, as if the server had sent it. */
  emitEvent(event: StreamEvent): void;
  dropConnections(): void;
  getConnectionCount(): number;
}

export function createFakeEventStream(
  sendRequest: FetchHandler,
  connectivity: FakeConnectivity,
): FakeEventStream {
  const injectedEvents = createEmitter<StreamEvent>();
  const drops = createEmitter();
  connectivity.subscribeToDisconnects(drops.emit);

  return {
    connect({ url, accessToken, eventTypes = [], onOpen, onEvent, onClose }) {
      const controller = new AbortController();
      const { signal } = controller;
      const unsubscribeFromEvents = injectedEvents.subscribe(deliverEvent);
      const unsubscribeFromDrops = drops.subscribe(() => reportClose(null));

      function disconnect(): void {
        unsubscribeFromEvents();
        unsubscribeFromDrops();
        controller.abort();
      }

      function reportClose(errorStatus: number | null): void {
        if (!signal.aborted) {
          disconnect();
          onClose(errorStatus);
        }
      }

      function deliverEvent(event: StreamEvent): void {
        if (
          !signal.aborted &&
          ['message', ...eventTypes].includes(event.type)
        ) {
          onEvent(event);
        }
      }

      async function receiveEvents(): Promise<number | null> {
        const headers = {
          Accept: 'text/event-stream',
          Authorization: `Bearer ${accessToken}`,
        };
        const response = await sendRequest(
          new Request(url, { headers, signal }),
        );
        if (!response.ok || !response.body || signal.aborted) {
          return response.status;
        }
        onOpen();
        await readEvents(response.body, signal, deliverEvent);
        return null;
      }

      receiveEvents().then(reportClose, () => reportClose(null));
      return disconnect;
    },
    emitEvent: injectedEvents.emit,
    dropConnections: drops.emit,
    getConnectionCount: drops.getListenerCount,
  };
}

async function readEvents(
  body: ReadableStream<Uint8Array>,
  signal: AbortSignal,
  onEvent: (event: StreamEvent) => void,
): Promise<void> {
  const parser = createParser({
    onEvent: ({ event = 'message', data }) => onEvent({ type: event, data }),
  });
  const decoder = new TextDecoder();
  const sink = new WritableStream<Uint8Array>({
    write: chunk => parser.feed(decoder.decode(chunk, { stream: true })),
  });
  await body.pipeTo(sink, { signal });
}
