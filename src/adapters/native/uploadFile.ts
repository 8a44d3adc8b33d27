import type { UploadRequest } from '../httpTransport';

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function uploadFile({
  url,
  method = 'POST',
  headers,
  file,
  fields = {},
  signal,
  onProgress,
}: UploadRequest): Promise<Response> {
  if (signal?.aborted) {
    return Promise.reject(createAbortError());
  }
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', { uri: file.uri, name: file.name, type: file.mimeType });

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
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(body);
  });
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
