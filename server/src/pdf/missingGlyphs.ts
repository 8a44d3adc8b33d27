import type { Content } from 'pdfmake/interfaces.js';

const REPLACEMENT_CHARACTER = '□';

/** Matches emoji and the Unicode blocks other than Latin, Greek, Cyrillic, punctuation and symbols. */
const MISSING_GLYPH_PATTERN =
  /[\p{Emoji_Presentation}\u0530-\u1cff\u2800-\u{10ffff}]/u;

const graphemeSegmenter = new Intl.Segmenter('en');

export function hasMissingGlyph(text: string): boolean {
  return MISSING_GLYPH_PATTERN.test(text);
}

function replaceGraphemes(text: string): string {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) =>
    hasMissingGlyph(segment) ? REPLACEMENT_CHARACTER : segment,
  ).join('');
}

/** Returns a copy of `content` with "□" in place of each character that the embedded font lacks. */
export function replaceMissingGlyphs(content: Content): Content {
  return JSON.parse(JSON.stringify(content), (_key, value: unknown) =>
    typeof value === 'string' && hasMissingGlyph(value)
      ? replaceGraphemes(value)
      : value,
  ) as Content;
}
