import { z } from '@hono/zod-openapi';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../domain/limits.ts';
import { ERROR_STATUSES } from '../errors.ts';

const isSupportedYear = (isoText: string): boolean =>
  isoText >= '1970' && isoText < '3000';
const YEAR_ERROR = 'year must be between 1970 and 2999';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const accuracySchema = z.number().nonnegative();
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());

/** `YYYY-MM-DD`. */
export const serviceDateSchema = z.iso
  .date()
  .refine(isSupportedYear, YEAR_ERROR);

/** An instant in a request. Responses declare instants with `z.date()`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, YEAR_ERROR)
  .transform(isoText => new Date(isoText));

export const dateQuerySchema = z.object({
  date: serviceDateSchema
    .optional()
    .describe('Defaults to the current service date'),
});

/**
 * Returns the schema of user-entered text. PostgreSQL can store neither the NUL character nor a
 * lone surrogate. The latter is replaced, because a text field's length limit can split an emoji.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .overwrite(text => text.replace(/\p{Surrogate}/gu, '\uFFFD'))
    .refine(text => !text.includes('\0'), 'must not contain the NUL character');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);

/** `HH:mm`. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

function isSupportedTimezone(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

/** Excludes offsets and abbreviations, which Node and PostgreSQL interpret differently. */
export const timezoneSchema = z
  .string()
  .refine(
    timezone =>
      (timezone === 'UTC' || timezone.includes('/')) &&
      isSupportedTimezone(timezone),
    'must be an IANA time zone such as America/Chicago',
  );

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).openapi('ErrorCode'),
    message: z.string(),
  })
  .openapi('Error');
