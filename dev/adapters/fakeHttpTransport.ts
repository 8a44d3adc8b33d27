import type {
  HttpTransport,
  UploadRequest,
} from '../../src/adapters/httpTransport';
import type { FakeConnectivity } from './fakeConnectivity';
import type { FakeFileSystem } from './fakeFileSystem';

export type FetchHandler = (request: Request) => Promise<Response>;

export interface FakeHttpTransport extends HttpTransport {
  /** Throttles uploads, which then report progress once a second. 0 stalls them. */
  setUploadBytesPerSecond(bytesPerSecond: number): void;
}

export function createFakeHttpTransport(
  handleRequest: FetchHandler,
  connectivity: FakeConnectivity,
  fileSystem: FakeFileSystem,
): FakeHttpTransport {
  let uploadBytesPerSecond = Infinity;

  /** Settles like `operation`, unless `signal` aborts or the network disconnects first. */
  function runOverNetwork<Result>(
    signal: AbortSignal | undefined,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const rejectAsAborted = () =>
        reject(Object.assign(new Error('Aborted'), { name: 'AbortError' }));
      const rejectAsOffline = () =>
        reject(new TypeError('Network request failed'));
      if (signal?.aborted) {
        return rejectAsAborted();
      }
      if (!connectivity.isServerReachable()) {
        return rejectAsOffline();
      }
      signal?.addEventListener('abort', rejectAsAborted);
      const unsubscribe = connectivity.subscribeToDisconnects(rejectAsOffline);
      void operation()
        .then(resolve, reject)
        .finally(() => {
          signal?.removeEventListener('abort', rejectAsAborted);
          unsubscribe();
        });
    });
  }

  function sendRequest(request: Request): Promise<Response> {
    return runOverNetwork(request.signal, () => handleRequest(request));
  }

  async function simulateUploadProgress(
    totalBytes: number,
    { signal, onProgress }: UploadRequest,
  ): Promise<void> {
    let sentBytes = 0;
    while (sentBytes + uploadBytesPerSecond < totalBytes) {
      await runOverNetwork(
        signal,
        () => new Promise<void>(resolve => setTimeout(resolve, 1000)),
      );
      if (uploadBytesPerSecond > 0) {
        sentBytes = Math.min(sentBytes + uploadBytesPerSecond, totalBytes);
        onProgress?.({ sentBytes, totalBytes });
      }
    }
    await runOverNetwork(signal, async () =>
      onProgress?.({ sentBytes: totalBytes, totalBytes }),
    );
  }

  return {
    fetch: sendRequest,
    async uploadFile(request) {
      const { url, headers, file, fields = {}, signal } = request;
      const bytes = fileSystem.readFile(file.uri);
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        body.append(name, value),
      );
      body.append(
        'file',
        new Blob([bytes], { type: file.mimeType }),
        file.name,
      );
      await simulateUploadProgress(bytes.length, request);
      return runOverNetwork(signal, () =>
        handleRequest(
          new Request(url, { method: 'POST', headers, body, signal }),
        ),
      );
    },
    async downloadFile({ url, headers, fileName, mimeType }) {
      const response = await sendRequest(new Request(url, { headers }));
      if (!response.ok) {
        return { status: response.status, file: null };
      }
      const uri = fileSystem.writeCacheFile(
        new Uint8Array(await response.arrayBuffer()),
      );
      return {
        status: response.status,
        file: { uri, name: fileName, mimeType },
      };
    },
    setUploadBytesPerSecond(bytesPerSecond) {
      uploadBytesPerSecond = bytesPerSecond;
    },
  };
}
