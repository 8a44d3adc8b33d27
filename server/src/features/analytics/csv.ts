import { millisecondsInMinute } from 'date-fns/constants';
import {
  convertToDecimalHours,
  roundToTenth,
} from '../../domain/productivity.ts';
import type { CsvRow } from '../../http/csvResponse.ts';
import type { FigureGroup, Grouping } from './schemas.ts';

const GROUP_HEADERS: Record<Grouping, string> = {
  date: 'Service date',
  property: 'Property',
  porter: 'Porter',
  region: 'Region',
};

const FIGURE_HEADERS = [
  'Units',
  'Collected',
  'No bin out',
  'Completion (%)',
  'Timed routes',
  'Timed hours',
  'Collected on timed routes',
  'Average route (minutes)',
  'Units per hour',
];

function buildGroupRow({ key, name, figures }: FigureGroup): CsvRow {
  const { averageRouteMs } = figures;
  return [
    name ?? key ?? 'No region',
    figures.unitCount,
    figures.collectedCount,
    figures.noBinCount,
    figures.completionPct,
    figures.timedRouteCount,
    convertToDecimalHours(figures.timedDurationMs),
    figures.timedCollectedCount,
    averageRouteMs === null
      ? null
      : roundToTenth(averageRouteMs / millisecondsInMinute),
    figures.unitsPerHour,
  ];
}

export function buildAnalyticsCsvRows(
  grouping: Grouping,
  groups: FigureGroup[],
): CsvRow[] {
  return [
    [GROUP_HEADERS[grouping], ...FIGURE_HEADERS],
    ...groups.map(buildGroupRow),
  ];
}
