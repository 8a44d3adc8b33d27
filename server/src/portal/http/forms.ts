import type { Context } from 'hono';
import { ApiError } from '../../errors.ts';

/** Reads a URL-encoded form. Refuses other bodies, because `limitBodySize` does not limit multipart. */
export async function readFormParams(
  context: Context,
): Promise<URLSearchParams> {
  if (
    !context.req
      .header('Content-Type')
      ?.startsWith('application/x-www-form-urlencoded')
  ) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be application/x-www-form-urlencoded',
    );
  }
  return new URLSearchParams(await context.req.text());
}

/** Browsers submit a line break as CRLF but count it as one character for `maxlength`. */
export function normalizeLineBreaks(text: string): string {
  return text.replaceAll('\r\n', '\n');
}

/** Reads a URL-encoded form that has one value per field. */
export async function readFormFields(
  context: Context,
): Promise<Record<string, string>> {
  const params = await readFormParams(context);
  return Object.fromEntries(
    [...params].map(([name, value]) => [name, normalizeLineBreaks(value)]),
  );
}
