import type { Emitter } from '../../src/adapters/subscription';
import type { Router, Schemas } from './routing';

export function addEventRoutes(
  router: Router,
  changes: Emitter<Schemas['Change']>,
): void {
  router.setRoute('get', '/events', ({ authenticate }) => {
    authenticate();
    let unsubscribe = () => {};
    const body = new ReadableStream<Uint8Array>({
      start(controller) {
        function sendEvent(type: string, data: unknown): void {
          const text = `event: ${type}\ndata: ${JSON.stringify(data)}\n\n`;
          controller.enqueue(new TextEncoder().encode(text));
        }
        sendEvent('ping', {});
        unsubscribe = changes.subscribe(change =>
          sendEvent('change', [change]),
        );
      },
      cancel: () => unsubscribe(),
    });
    return new Response(body, {
      headers: { 'content-type': 'text/event-stream' },
    });
  });
}
