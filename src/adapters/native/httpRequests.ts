import type { UploadRequest } from '../httpTransport';

/** Ends a stalled request in the background, where Android suspends the caller's timeout. */
const NATIVE_TIMEOUT_MS = 600_000;

interface XhrOptions extends Pick<
  UploadRequest,
  'url' | 'signal' | 'onProgress'
> {
  method: string;
  headers: Headers;
  body: FormData | string | null;
}

function createAbortError(): Error {
  return Object.assign(new Error('Aborted'), { name: 'AbortError' });
}

/** Rejects for a status outside 200 to 599, which some proxies send. */
async function createResponse(request: XMLHttpRequest): Promise<Response> {
  const headers = new Headers();
  for (const line of request.getAllResponseHeaders().split('\r\n')) {
    const [name, ...valueParts] = line.split(':');
    if (name) {
      headers.append(name, valueParts.join(':').trim());
    }
  }
  return new Response(request.responseText, {
    status: request.status,
    headers,
  });
}

function sendXhr({
  url,
  method,
  headers,
  body,
  signal,
  onProgress,
}: XhrOptions): Promise<Response> {
  if (signal?.aborted) {
    return Promise.reject(createAbortError());
  }
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    signal?.addEventListener('abort', abortRequest);
    request.onloadend = () =>
      signal?.removeEventListener('abort', abortRequest);

    request.upload.onprogress = event =>
      onProgress?.({ sentBytes: event.loaded, totalBytes: event.total });
    request.onload = () => resolve(createResponse(request));
    request.onabort = () => reject(createAbortError());
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.ontimeout = () =>
      reject(new TypeError('Network request timed out'));

    request.open(method, url);
    request.timeout = NATIVE_TIMEOUT_MS;
    headers.forEach((value: string, name: string) =>
      request.setRequestHeader(name, value),
    );
    request.send(body);
  });
}

/**
 * Replaces `fetch` for text bodies. React Native's `fetch` settles in a timer, and Android
 * suspends timers in the background, which would stop the queue when the phone is locked.
 */
export async function fetchText(request: Request): Promise<Response> {
  const { url, method, headers, signal } = request;
  // Android refuses an empty string that has no Content-Type.
  const body = (await request.text()) || null;
  return sendXhr({ url, method, headers, body, signal });
}

export function uploadFile({
  file,
  fields = {},
  headers,
  ...options
}: UploadRequest): Promise<Response> {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', { uri: file.uri, name: file.name, type: file.mimeType });
  return sendXhr({
    ...options,
    method: 'POST',
    headers: new Headers(headers),
    body,
  });
}
