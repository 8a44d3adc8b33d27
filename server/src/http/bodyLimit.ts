import type { HonoRequest, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { BYTES_PER_MEGABYTE, MAX_JSON_BODY_BYTES } from '../domain/limits.ts';
import { ApiError } from '../errors.ts';

export function createSizeLimitError(
  subject: string,
  maxBytes: number,
): ApiError {
  return new ApiError(
    'payload_too_large',
    `${subject} exceeds the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB`,
  );
}

const limitJsonBody = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError: () => {
    throw createSizeLimitError('request body', MAX_JSON_BODY_BYTES);
  },
});

/** `bodyLimit` decides this case too, but only after constructing a web stream, which is slow. */
function hasAllowedLength(request: HonoRequest): boolean {
  return (
    !request.header('Transfer-Encoding') &&
    Number(request.header('Content-Length') ?? 0) <= MAX_JSON_BODY_BYTES
  );
}

/** Limits every body except multipart ones: a route that reads those sets its own limit. */
export const limitBodySize: MiddlewareHandler = (context, next) =>
  hasAllowedLength(context.req) ||
  context.req.header('Content-Type')?.startsWith('multipart/form-data;')
    ? next()
    : limitJsonBody(context, next);
