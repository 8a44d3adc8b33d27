import type { ErrorCode } from '../types/api';

interface ApiErrorDetails {
  status: number;
  code: ErrorCode;
  message: string;
  retryAfterMs?: number | null;
}

/** The API answered with its JSON error body. A newer server can send a `code` outside `ErrorCode`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  /** The delay that the Retry-After header requested. */
  readonly retryAfterMs: number | null;

  constructor({ status, code, message, retryAfterMs = null }: ApiErrorDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** `unexpected_response` is a response from something else than the API, such as a captive portal. */
export type ConnectionErrorCode =
  'network_error' | 'timeout' | 'unexpected_response';

/** No answer from the API arrived. The server may still have processed the request. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
  readonly code: ConnectionErrorCode;

  constructor(code: ConnectionErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The request belongs to a session that has expired or was signed out. */
export class SessionEndedError extends Error {
  override readonly name = 'SessionEndedError';
  readonly code: ErrorCode = 'invalid_token';

  constructor() {
    super('the session has ended');
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
