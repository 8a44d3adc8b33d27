import type { Context } from 'hono';
import { streamSSE, type SSEMessage } from 'hono/streaming';
import { ApiError } from '../errors.ts';
import type { Change } from '../features/events/schemas.ts';
import type { EventStream } from '../features/events/streamRegistry.ts';
import type { AppEnvironment } from './environment.ts';

/** Streams the changes that the actor may see, until the client or the registry closes the stream. */
export function streamChanges(
  context: Context<AppEnvironment>,
  buildMessages: (changes: Change[]) => SSEMessage[],
): Response {
  const { actor, streamRegistry } = context.var;
  if (streamRegistry.isClosed()) {
    throw new ApiError('service_unavailable', 'the server is shutting down');
  }
  return streamSSE(context, async response => {
    const stream: EventStream = {
      actor,
      sendChanges: changes =>
        buildMessages(changes).forEach(
          message => void response.writeSSE(message),
        ),
      sendPing: () => void response.writeSSE({ event: 'ping', data: '{}' }),
      close: () => response.abort(),
    };
    streamRegistry.add(stream);
    stream.sendPing();
    await new Promise<void>(resolve => response.onAbort(resolve));
    streamRegistry.remove(stream);
  });
}
