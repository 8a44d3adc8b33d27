import { z } from 'zod';

import type { AppDependencies } from '../adapters/appDependencies';
import type { UploadRequest } from '../adapters/httpTransport';
import type { ErrorCode } from '../types/api';
import { ApiError, ConnectionError } from './apiErrors';
import { parseJson } from './parseJson';

const TIMEOUT_MS = 15_000;
/** 64 kbit/s, the slowest link on which an upload must finish. */
const MIN_UPLOAD_BYTES_PER_MS = 8;
/** The time in which that link empties a send buffer of 1 MB. */
const MAX_SEND_BUFFER_DELAY_MS = 125_000;

const successBodySchema = z.union([z.object({}), z.array(z.unknown())]);
const errorBodySchema = z.object({
  code: z.custom<ErrorCode>(code => typeof code === 'string'),
  message: z.string(),
});

interface RawResponse {
  response: Response;
  bodyText: string;
}

export function buildHeaders(
  { clock, deviceInfo }: AppDependencies,
  accessToken: string | null,
): Record<string, string> {
  return {
    ...(accessToken !== null && { authorization: `Bearer ${accessToken}` }),
    'x-device-time': clock.getCurrentTime().toISOString(),
    'x-app-version': deviceInfo.appVersion,
    'x-device-model': deviceInfo.deviceModel,
  };
}

/** Runs `send` and reads the response body. `restartTimeout` grants `TIMEOUT_MS` plus `extraMs`. */
async function receiveResponse(
  callerSignal: AbortSignal | undefined,
  send: (
    signal: AbortSignal,
    restartTimeout: (extraMs: number) => void,
  ) => Promise<Response>,
): Promise<RawResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, TIMEOUT_MS);

  function restartTimeout(extraMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, TIMEOUT_MS + extraMs);
  }

  if (callerSignal?.aborted) {
    abortRequest();
  }
  callerSignal?.addEventListener('abort', abortRequest);
  try {
    const response = await send(controller.signal, restartTimeout);
    return { response, bodyText: await response.text() };
  } catch (error) {
    throw controller.signal.aborted && !callerSignal?.aborted
      ? new ConnectionError('timeout', `no progress for ${TIMEOUT_MS} ms`)
      : new ConnectionError('network_error', String(error));
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}

function getRetryAfterMs(headers: Headers): number | null {
  const seconds = Number(headers.get('retry-after'));
  return seconds > 0 ? seconds * 1000 : null;
}

/** Returns a successful response of the API, and throws for any other. */
function requireSuccess({ response, bodyText }: RawResponse): Response {
  const { ok, status, headers } = response;
  if (status === 204) {
    return new Response(null, { status });
  }
  if (ok && parseJson(bodyText, successBodySchema)) {
    return new Response(bodyText, { status });
  }
  const errorBody = parseJson(bodyText, errorBodySchema);
  if (errorBody) {
    const retryAfterMs = getRetryAfterMs(headers);
    throw new ApiError({ ...errorBody, status, retryAfterMs });
  }
  throw new ConnectionError(
    'unexpected_response',
    `the body of the ${status} response is not the API's JSON`,
  );
}

/** Sends a copy of `request`, so that the caller can send it again. */
export async function sendRequest(
  dependencies: AppDependencies,
  request: Request,
  accessToken: string | null,
): Promise<Response> {
  const headers = new Headers(request.headers);
  Object.entries(buildHeaders(dependencies, accessToken)).forEach(
    ([name, value]) => headers.set(name, value),
  );
  const rawResponse = await receiveResponse(request.signal, signal =>
    dependencies.http.fetch(new Request(request.clone(), { headers, signal })),
  );
  return requireSuccess(rawResponse);
}

/**
 * Returns how long `sentBytes` can still take to leave the phone. A progress event counts the
 * bytes in the socket's send buffer as sent, and that buffer can hold a whole photo.
 */
function getSendBufferDelayMs(sentBytes: number, elapsedMs: number): number {
  const delayMs = sentBytes / MIN_UPLOAD_BYTES_PER_MS - elapsedMs;
  return Math.min(Math.max(delayMs, 0), MAX_SEND_BUFFER_DELAY_MS);
}

/** The timeout restarts on each progress event, so that a slow link can finish. */
export async function sendUpload(
  dependencies: AppDependencies,
  upload: Omit<UploadRequest, 'headers' | 'onProgress'>,
  accessToken: string,
): Promise<Response> {
  const { clock, http } = dependencies;
  const startedAtMs = clock.getCurrentTime().getTime();
  const rawResponse = await receiveResponse(
    upload.signal,
    (signal, restartTimeout) =>
      http.uploadFile({
        ...upload,
        headers: buildHeaders(dependencies, accessToken),
        signal,
        onProgress({ sentBytes }) {
          const elapsedMs = clock.getCurrentTime().getTime() - startedAtMs;
          restartTimeout(getSendBufferDelayMs(sentBytes, elapsedMs));
        },
      }),
  );
  return requireSuccess(rawResponse);
}
