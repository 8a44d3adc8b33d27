import type { Emitter } from '../../src/adapters/subscription';
import { EVENT_STREAM_PING_INTERVAL_MS } from '../../src/domain';
import type { Schemas } from '../../src/types/api';
import type { Router } from './routing';

export function addEventRoutes(
  router: Router,
  changes: Emitter<Schemas['Change']>,
): void {
  router.setRoute('get', '/events', ({ authenticate }) => {
    authenticate();
    let unsubscribe = () => {};
    let pingTimer: ReturnType<typeof setInterval> | undefined;
    const body = new ReadableStream<Uint8Array>({
      start(controller) {
        function sendEvent(type: string, data: unknown): void {
          const text = `event: ${type}\ndata: ${JSON.stringify(data)}\n\n`;
          controller.enqueue(new TextEncoder().encode(text));
        }
        sendEvent('ping', {});
        pingTimer = setInterval(
          () => sendEvent('ping', {}),
          EVENT_STREAM_PING_INTERVAL_MS,
        );
        unsubscribe = changes.subscribe(change =>
          sendEvent('change', [change]),
        );
      },
      cancel() {
        clearInterval(pingTimer);
        unsubscribe();
      },
    });
    return new Response(body, {
      headers: { 'content-type': 'text/event-stream' },
    });
  });
}
