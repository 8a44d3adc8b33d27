import { AwsClient } from 'aws4fetch';
import type { MediaStore } from './mediaStore.ts';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;

export interface S3Config {
  /** Path-style or virtual-hosted URL of the bucket. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3MediaStore({
  bucketUrl,
  ...credentials
}: S3Config): MediaStore {
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    retries: RETRY_COUNT,
  });

  /** Returns the response body, or null when the object does not exist. */
  async function sendRequest(
    method: 'PUT' | 'GET' | 'DELETE',
    storageKey: string,
    body?: Buffer,
  ): Promise<Buffer<ArrayBuffer> | null> {
    const response = await client.fetch(
      `${bucketUrl.replace(/\/$/, '')}/${storageKey}`,
      {
        method,
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      },
    );
    const content = Buffer.from(await response.arrayBuffer());
    if (response.status === 404 && method !== 'PUT') {
      return null;
    }
    if (!response.ok) {
      throw new Error(
        `S3 ${method} of ${storageKey} failed with status ${response.status}`,
      );
    }
    return content;
  }

  return {
    async put(storageKey, content) {
      await sendRequest('PUT', storageKey, content);
    },
    get: storageKey => sendRequest('GET', storageKey),
    async delete(storageKey) {
      await sendRequest('DELETE', storageKey);
    },
  };
}
