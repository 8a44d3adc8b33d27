import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import { LANGUAGES, type Language } from '../domain/languages.ts';

/** Returns the supported language that `Accept-Language` ranks highest; `es-MX` counts as `es`. */
export function getRequestLanguage(context: Context): Language {
  const [language = 'en'] = parseAccept(
    context.req.header('Accept-Language') ?? '',
  )
    .filter(({ q: quality }) => quality > 0)
    .map(({ type: languageTag }) => languageTag.split('-')[0]?.toLowerCase())
    .flatMap(primaryTag =>
      LANGUAGES.filter(supported => supported === primaryTag),
    );
  return language;
}
