import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { assert, onTestFinished } from 'vitest';
import type { Change } from '../../src/features/events/schemas.ts';
import type { TestClient } from './testClient.ts';

export interface RecordedStream {
  changes: Change[];
  isClosed: boolean;
}

/** Opens `GET /events` and records its changes until the test ends. */
export async function recordEventStream(
  client: TestClient,
): Promise<RecordedStream> {
  const response = await client.fetch('/events');
  assert(
    response.ok && response.body,
    `GET /events returned ${response.status}`,
  );
  const input = Readable.fromWeb(response.body);
  const stream: RecordedStream = { changes: [], isClosed: false };
  createInterface({ input })
    .on('line', line => {
      if (line.startsWith('data: [')) {
        stream.changes.push(...JSON.parse(line.slice('data: '.length)));
      }
    })
    .on('close', () => (stream.isClosed = true));
  onTestFinished(() => void input.destroy());
  return stream;
}
