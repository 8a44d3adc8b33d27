import type { Content, ContentText, TableCell } from 'pdfmake/interfaces.js';
import { formatShortName } from '../../../domain/names.ts';
import { formatNumber, formatPercent } from '../../../domain/numberFormat.ts';
import { formatTime } from '../../../formatting/dates.ts';
import { formatBuildingLabel } from '../../../formatting/labels.ts';
import { PDF_COLORS } from '../../../pdf/theme.ts';
import type { OverviewShift } from '../../dashboard/schemas.ts';
import type { Completion } from '../../progress/schemas.ts';
import type { ReportContent } from '../contentService.ts';
import { listStatusCounts } from '../wording.ts';
import { buildMutedText, buildSection } from './elements.ts';

const BAR_WIDTH = 70;

function buildFigure(text: string): ContentText {
  return { text, alignment: 'right' };
}

function buildFigureHeading(text: string): ContentText {
  return { ...buildMutedText(text), alignment: 'right' };
}

function buildShiftRow(shift: OverviewShift, timezone: string): TableCell[] {
  const clockInTime = formatTime(shift.clockInAt, timezone);
  const warningStyle = { bold: true, color: PDF_COLORS.warning };
  return [
    { text: formatShortName(shift.porterName), bold: true },
    shift.clockInAnomalyCodes.includes('off_site')
      ? { ...warningStyle, text: `${clockInTime} · Off site` }
      : clockInTime,
    shift.clockOutAt
      ? formatTime(shift.clockOutAt, timezone)
      : {
          ...warningStyle,
          text: shift.status === 'open' ? 'Still open' : 'No clock-out',
        },
  ];
}

export function buildShiftSection(content: ReportContent): Content {
  return buildSection(content, {
    title: 'Shifts',
    widths: [190, '*', '*'],
    columnHeadings: ['Porter', 'Clock-in', 'Clock-out'].map(buildMutedText),
    rows: content.shifts.map(shift =>
      buildShiftRow(shift, content.property.timezone),
    ),
  });
}

function buildCompletionBar(completionPct: number | null): Content {
  const track = {
    type: 'rect',
    x: 0,
    y: 3,
    w: BAR_WIDTH,
    h: 5,
    r: 2.5,
    color: PDF_COLORS.border,
  } as const;
  return {
    canvas: completionPct
      ? [
          track,
          {
            ...track,
            w: Math.max(track.h, (BAR_WIDTH * completionPct) / 100),
            color: PDF_COLORS.success,
          },
        ]
      : [track],
  };
}

function buildCompletionRow(
  label: string,
  completion: Completion,
): TableCell[] {
  return [
    { text: label, bold: true },
    buildFigure(formatNumber(completion.unitCount)),
    ...listStatusCounts(completion).map(({ count }) =>
      buildFigure(formatNumber(count)),
    ),
    buildCompletionBar(completion.completionPct),
    { ...buildFigure(formatPercent(completion.completionPct)), bold: true },
  ];
}

export function buildBuildingSection(content: ReportContent): Content {
  const { progress } = content;
  return buildSection(content, {
    title: 'Buildings',
    widths: ['*', 34, 46, 48, 42, 52, BAR_WIDTH, 34],
    columnHeadings: [
      buildMutedText('Building'),
      buildFigureHeading('Units'),
      ...listStatusCounts(progress).map(({ label }) =>
        buildFigureHeading(label),
      ),
      { ...buildFigureHeading('Completion'), colSpan: 2 },
      {},
    ],
    rows: progress.buildings.map(building =>
      buildCompletionRow(formatBuildingLabel(building.label), building),
    ),
  });
}
