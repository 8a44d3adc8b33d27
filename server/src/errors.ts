/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  account_deactivated: 403,
  forbidden: 403,
  invalid_signature: 403,
  not_found: 404,
  building_label_in_use: 409,
  email_in_use: 409,
  id_conflict: 409,
  last_admin: 409,
  photo_already_used: 409,
  property_archived: 409,
  property_has_history: 409,
  return_visit_completed: 409,
  service_closed: 409,
  sms_not_configured: 409,
  unit_number_in_use: 409,
  payload_too_large: 413,
  unit_list_not_utf8: 415,
  unit_list_unsupported: 415,
  unsupported_media_type: 415,
  checksum_mismatch: 422,
  incorrect_password: 422,
  invalid_logo: 422,
  export_too_large: 422,
  invalid_photo: 422,
  low_contrast: 422,
  photo_not_found: 422,
  photo_required: 422,
  porter_unavailable: 422,
  reason_required: 422,
  unit_column_not_found: 422,
  unit_list_damaged: 422,
  unit_list_empty: 422,
  unit_list_invalid_quotes: 422,
  unit_list_too_large: 422,
  unit_list_too_long: 422,
  unit_not_on_route: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** A refusal with a stable `code` for clients and a technical `message`. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(limitName: string, retryAfterMs: number) {
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
    super(
      'rate_limited',
      `rate limit "${limitName}" is exceeded; retry after ${retryAfterSeconds} s`,
    );
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `resource`, or throws `not_found` when a lookup returned nothing. */
export function requireFound<Resource>(
  resource: Resource | null | undefined,
  description: string,
): Resource {
  if (resource === undefined || resource === null) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return resource;
}
