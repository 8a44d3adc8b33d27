import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError, ERROR_STATUSES, RateLimitError } from '../errors.ts';
import type { AppEnvironment } from './environment.ts';

/** Maps any thrown error to a coded one. Unexpected errors are logged and their details withheld. */
export function convertToApiError(
  error: Error,
  context: Context<AppEnvironment>,
): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError(
      'unsupported_media_type',
      'Content-Type must be application/json',
    );
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(
      error.status === 403 ? 'forbidden' : 'invalid_request',
      error.message,
    );
  }
  context.var.dependencies.logger.error({ error }, 'request failed');
  return new ApiError(
    'internal_error',
    'the server failed to process the request',
  );
}

/** Sets the headers that the response to `error` needs, whether its body is JSON or a page. */
export function setErrorHeaders(context: Context, error: ApiError): void {
  if (error.code === 'payload_too_large') {
    // The unread rest of the body would corrupt the next request on this connection.
    context.header('Connection', 'close');
  }
  if (error instanceof RateLimitError) {
    context.header('Retry-After', String(error.retryAfterSeconds));
  }
}

export function handleError(
  error: Error,
  context: Context<AppEnvironment>,
): Response {
  const apiError = convertToApiError(error, context);
  const { code, message } = apiError;
  setErrorHeaders(context, apiError);
  return context.json({ code, message }, ERROR_STATUSES[code]);
}
