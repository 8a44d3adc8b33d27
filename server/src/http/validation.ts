import type { z } from 'zod';
import { ApiError } from '../errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Returns an `invalid_request` error that names each invalid field. */
export function createValidationError(error: z.ZodError): ApiError {
  const messages = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${issue.path.join('.') || 'request'}: ${issue.message}`);
  return new ApiError('invalid_request', messages.join('; '));
}

/** Validates input that the route definition does not validate. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}
