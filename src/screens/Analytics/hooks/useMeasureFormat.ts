import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import type {
  AnalyticsFigures,
  Measure,
} from '../../../services/analyticsQueries';

const MS_PER_MINUTE = 60_000;

interface MeasureFormat {
  formatValue(value: number | null): string;
  formatTick(value: number): string;
  formatDifference(difference: number): string;
  /** Returns the counts from which the value is derived. */
  formatBasis(figures: AnalyticsFigures): string;
  /** The smallest difference that `formatValue` shows. */
  precision: number;
  /** Axis ticks are round multiples of it. */
  tickUnit: number;
  isLowerBetter: boolean;
}

export function useMeasureFormat(measure: Measure): MeasureFormat {
  const { t } = useTranslation(['analytics', 'common']);
  const { formatDuration, formatNumber, formatPercent } = useFormatters();
  switch (measure) {
    case 'completionPct':
      return {
        formatValue: formatPercent,
        formatTick: formatPercent,
        formatDifference: difference =>
          t('change.points', { points: formatNumber(difference) }),
        formatBasis: ({ collectedCount, unitCount, noBinCount }) =>
          t('basis.completion', {
            collectedCount,
            expectedCount: unitCount - noBinCount,
          }),
        precision: 0.1,
        tickUnit: 1,
        isLowerBetter: false,
      };
    case 'averageRouteMs':
      return {
        formatValue: formatDuration,
        formatTick: value =>
          t('common:format.minutes', { minutes: value / MS_PER_MINUTE }),
        formatDifference: formatDuration,
        formatBasis: ({ timedRouteCount: count }) =>
          t('basis.routes', { count }),
        precision: MS_PER_MINUTE,
        tickUnit: MS_PER_MINUTE,
        isLowerBetter: true,
      };
    case 'unitsPerHour':
      return {
        formatValue: formatNumber,
        formatTick: formatNumber,
        formatDifference: formatNumber,
        formatBasis: ({ timedCollectedCount: count }) =>
          t('common:counts.units', { count }),
        precision: 0.1,
        tickUnit: 1,
        isLowerBetter: false,
      };
  }
}
