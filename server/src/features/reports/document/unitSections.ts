import type { Column, Content, TableCell } from 'pdfmake/interfaces.js';
import { groupByKey } from '../../../collections.ts';
import { formatTime } from '../../../formatting/dates.ts';
import {
  formatBuildingLabel,
  formatPickupReason,
} from '../../../formatting/labels.ts';
import { formatCount } from '../../../formatting/quantities.ts';
import type { UncollectedUnit } from '../contentQueries.ts';
import type { ReportContent } from '../contentService.ts';
import { listStatusCounts } from '../wording.ts';
import {
  buildMutedText,
  buildSection,
  buildThumbnail,
  formatNote,
} from './elements.ts';

// Widths are explicit, so that a long word wraps instead of widening its column.
const COLUMN_WIDTHS = [90, 432];
const THUMBNAIL_WIDTH = 56;
const CAPTION_WIDTH = 108;
const PHOTOS_PER_ROW = 3;

function formatReason({ reason }: UncollectedUnit): string {
  return formatNote(formatPickupReason(reason ?? ''));
}

/** Returns "Nothing at door: 101, 104 · Unit vacant: 106". */
function buildUnitList(units: UncollectedUnit[]): Content {
  return {
    text: [...groupByKey(units, formatReason)].flatMap(
      ([reason, reasonUnits], index) => [
        buildMutedText(`${index > 0 ? '  ·  ' : ''}${reason && `${reason}: `}`),
        reasonUnits.map(unit => unit.number).join(', '),
      ],
    ),
  };
}

function buildListRows(units: UncollectedUnit[]): TableCell[][] {
  return [...groupByKey(units, unit => unit.buildingLabel)].map(
    ([buildingLabel, buildingUnits]) => [
      { text: formatBuildingLabel(buildingLabel), bold: true },
      buildUnitList(buildingUnits),
    ],
  );
}

function buildPhotoColumns(
  content: ReportContent,
  unit: UncollectedUnit,
): Column[] {
  const { photoKey, capturedAt } = unit;
  if (!photoKey || !capturedAt) {
    return [];
  }
  const time = formatTime(capturedAt, content.property.timezone);
  return [
    {
      width: THUMBNAIL_WIDTH,
      stack: [buildThumbnail(content, photoKey, THUMBNAIL_WIDTH)],
    },
    {
      width: CAPTION_WIDTH,
      stack: [
        { text: `Unit ${unit.number}`, bold: true },
        {
          ...buildMutedText(
            `${formatBuildingLabel(unit.buildingLabel)} · ${time}`,
          ),
          fontSize: 8,
        },
        { text: formatReason(unit), marginTop: 3 },
      ],
    },
  ];
}

function buildPhotoRows(
  content: ReportContent,
  units: UncollectedUnit[],
): TableCell[][] {
  const rows: TableCell[][] = [];
  for (let index = 0; index < units.length; index += PHOTOS_PER_ROW) {
    const columns = units
      .slice(index, index + PHOTOS_PER_ROW)
      .flatMap(unit => buildPhotoColumns(content, unit));
    rows.push([
      { colSpan: 2, columns, columnGap: 8, margin: [0, 2, 0, 3] },
      {},
    ]);
  }
  return rows;
}

/** Returns the sections of the units that were not visited, skipped, and had no bin out. */
export function buildUnitSections(content: ReportContent): Content[] {
  return listStatusCounts(content.progress)
    .reverse()
    .map(({ status, label }) => {
      const units = content.uncollectedUnits.filter(
        unit => unit.status === status,
      );
      return buildSection(content, {
        title: label,
        detail: formatCount(units.length, 'unit'),
        widths: [...COLUMN_WIDTHS],
        rows: [
          ...buildListRows(units.filter(unit => !unit.photoKey)),
          ...buildPhotoRows(
            content,
            units.filter(unit => unit.photoKey),
          ),
        ],
      });
    });
}
