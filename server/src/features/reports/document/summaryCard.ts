import type { Column, Content } from 'pdfmake/interfaces.js';
import { calculateCompletionPct } from '../../../domain/completion.ts';
import { formatNumber } from '../../../domain/numberFormat.ts';
import { CONTENT_WIDTH, PDF_COLORS } from '../../../pdf/theme.ts';
import {
  formatCompletionBasis,
  formatCompletionPct,
  formatHeadline,
  getReportStatus,
  listStatusCounts,
  type ReportStatus,
  type ReportTotals,
} from '../wording.ts';
import { buildMutedText, STATUS_COLORS } from './elements.ts';

const CARD_PADDING = 16;
const RING_SIZE = 92;
const RING_STROKE_WIDTH = 9;

const HEADLINE_COLORS: Record<ReportStatus, string> = {
  done: PDF_COLORS.text,
  incomplete: PDF_COLORS.warning,
  not_serviced: PDF_COLORS.error,
};

function drawRingSvg(pct: number): string {
  const center = RING_SIZE / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = `cx="${center}" cy="${center}" r="${radius}" fill="none" stroke-width="${RING_STROKE_WIDTH}"`;
  const arc = `<circle ${circle} stroke="${PDF_COLORS.success}" transform="rotate(-90 ${center} ${center})"
    stroke-dasharray="${(circumference * pct) / 100} ${circumference}"/>`;
  return `<svg width="${RING_SIZE}" height="${RING_SIZE}"><circle ${circle} stroke="${PDF_COLORS.border}"/>${pct > 0 ? arc : ''}</svg>`;
}

function buildRing(totals: ReportTotals): Column {
  return {
    width: RING_SIZE,
    stack: [
      {
        relativePosition: { x: 0, y: 29 },
        alignment: 'center',
        stack: [
          {
            text: formatCompletionPct(totals),
            fontSize: 18,
            bold: true,
            lineHeight: 1,
          },
          { ...buildMutedText('complete'), fontSize: 8 },
        ],
      },
      { svg: drawRingSvg(calculateCompletionPct(totals) ?? 0) },
    ],
  };
}

/** Answers whether the property was serviced, with the percentage beside its counts. */
export function buildSummaryCard(totals: ReportTotals): Content {
  const counts = listStatusCounts(totals).map(({ status, label, count }) => [
    {
      text: formatNumber(count),
      fontSize: 20,
      bold: true,
      lineHeight: 1,
      color: count > 0 ? STATUS_COLORS[status] : PDF_COLORS.muted,
    },
    buildMutedText(label),
  ]);
  return {
    marginTop: 14,
    stack: [
      {
        relativePosition: { x: 0, y: 0 },
        canvas: [
          {
            type: 'rect',
            x: 0,
            y: 0,
            w: CONTENT_WIDTH,
            h: RING_SIZE + 2 * CARD_PADDING,
            r: 14,
            color: PDF_COLORS.surface,
          },
        ],
      },
      {
        margin: CARD_PADDING,
        columnGap: 22,
        columns: [
          buildRing(totals),
          [
            {
              text: formatHeadline(totals),
              fontSize: 16,
              bold: true,
              marginTop: 2,
              color: HEADLINE_COLORS[getReportStatus(totals)],
            },
            { ...buildMutedText(formatCompletionBasis(totals)), fontSize: 10 },
            { columns: counts, columnGap: 8, marginTop: 13 },
          ],
        ],
      },
    ],
  };
}
