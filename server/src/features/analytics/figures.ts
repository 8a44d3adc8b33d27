import { sumField } from '../../collections.ts';
import { calculateCompletionPct } from '../../domain/completion.ts';
import type { DateRange } from '../../domain/dateRanges.ts';
import {
  calculateAverageRouteMs,
  calculateUnitsPerHour,
  roundToTenth,
} from '../../domain/productivity.ts';
import { calculateTrend, type DatedValue } from '../../domain/trend.ts';
import type { FigureGroup, Figures, Measure, Series } from './schemas.ts';

type Counts = Omit<Figures, Measure>;

/** Like a measured percentage, a value below 100 never rounds up to 100. */
function clampPct(value: number): number {
  return Math.min(roundToTenth(Math.max(value, 0)), value < 100 ? 99.9 : 100);
}

const TREND_NORMALIZERS: Record<Measure, (value: number) => number> = {
  completionPct: clampPct,
  averageRouteMs: value => Math.round(Math.max(value, 0)),
  unitsPerHour: value => roundToTenth(Math.max(value, 0)),
};

/** Sums the counts of `rows` and derives each measure from the sums. */
export function calculateFigures(rows: Partial<Counts>[]): Figures {
  const counts: Counts = {
    unitCount: sumField(rows, 'unitCount'),
    collectedCount: sumField(rows, 'collectedCount'),
    noBinCount: sumField(rows, 'noBinCount'),
    timedRouteCount: sumField(rows, 'timedRouteCount'),
    timedDurationMs: sumField(rows, 'timedDurationMs'),
    timedCollectedCount: sumField(rows, 'timedCollectedCount'),
  };
  return {
    ...counts,
    completionPct: calculateCompletionPct(counts),
    averageRouteMs: calculateAverageRouteMs(counts),
    unitsPerHour: calculateUnitsPerHour(counts),
  };
}

export function calculateRangeTotals(
  dateGroups: FigureGroup[],
  { startDate, endDate }: DateRange,
): Figures {
  return calculateFigures(
    dateGroups
      .filter(({ key }) => key !== null && key >= startDate && key <= endDate)
      .map(group => group.figures),
  );
}

/** `dateGroups` may start before `startDate`: the trend always covers 28 dates. */
export function buildSeries(
  dateGroups: FigureGroup[],
  measure: Measure,
  { startDate, endDate }: DateRange,
): Series {
  const samples = dateGroups.flatMap(({ key: date, figures }) => {
    const value = figures[measure];
    return date === null || value === null ? [] : [{ date, value }];
  });
  const trend = calculateTrend(samples, endDate, TREND_NORMALIZERS[measure]);
  const isInRange = ({ date }: DatedValue): boolean => date >= startDate;
  return {
    actual: samples.filter(isInRange),
    fitted: trend?.fitted.filter(isInRange) ?? [],
    projected: trend?.projected ?? [],
  };
}
