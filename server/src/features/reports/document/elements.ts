import type {
  Content,
  ContentText,
  Size,
  TableCell,
} from 'pdfmake/interfaces.js';
import type { PickupStatus } from '../../../domain/pickups.ts';
import { hasMissingGlyph } from '../../../pdf/missingGlyphs.ts';
import { PDF_COLORS } from '../../../pdf/theme.ts';
import type { ReportContent } from '../contentService.ts';

export const STATUS_COLORS: Record<PickupStatus, string> = {
  collected: PDF_COLORS.success,
  no_bin: PDF_COLORS.noBin,
  skipped: PDF_COLORS.skipped,
  pending: PDF_COLORS.error,
};

interface Section {
  title: string;
  /** Follows the title in muted text. */
  detail?: string;
  widths: Size[];
  columnHeadings?: TableCell[];
  rows: TableCell[][];
}

export function buildMutedText(text: string): ContentText {
  return { text, color: PDF_COLORS.muted };
}

/** Returns a user's note as one paragraph. Names the portal when the font cannot show all of it. */
export function formatNote(note: string): string {
  const paragraph = note.replace(/\s+/g, ' ');
  return hasMissingGlyph(paragraph)
    ? `${paragraph} (full text in the portal)`
    : paragraph;
}

/** Returns a titled table, or nothing without `rows`. The title is a header row, so it repeats after a page break. */
export function buildSection(
  { branding }: ReportContent,
  { title, detail = '', widths, columnHeadings, rows }: Section,
): Content {
  if (rows.length === 0) {
    return [];
  }
  const titleCell: TableCell = {
    colSpan: widths.length,
    columnGap: 7,
    marginBottom: 2,
    columns: [
      {
        width: 3,
        canvas: [
          {
            type: 'rect',
            x: 0,
            y: 0,
            w: 3,
            h: 14,
            r: 1.5,
            color: branding.primaryColor,
          },
        ],
      },
      { text: title, width: 'auto', fontSize: 12, bold: true },
      { ...buildMutedText(detail), marginTop: 3 },
    ],
  };
  const titleRow = widths.map((_width, index) =>
    index === 0 ? titleCell : {},
  );
  const headerRows = columnHeadings ? [titleRow, columnHeadings] : [titleRow];
  return {
    layout: 'ruled',
    marginTop: 14,
    table: {
      widths,
      headerRows: headerRows.length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [...headerRows, ...rows],
    },
  };
}

/** Fits the whole photo into a portrait frame of `width` points. */
export function buildThumbnail(
  { thumbnails }: ReportContent,
  photoKey: string,
  width: number,
): Content {
  return photoKey in thumbnails
    ? { image: photoKey, fit: [width, (width * 4) / 3] }
    : { ...buildMutedText('Photo unavailable'), fontSize: 8 };
}
