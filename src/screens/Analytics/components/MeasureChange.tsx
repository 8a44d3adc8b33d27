import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Text } from '../../../components';
import { countCalendarDays } from '../../../domain';
import type { Analytics, Measure } from '../../../services/analyticsQueries';
import { useMeasureFormat } from '../hooks/useMeasureFormat';
import { styles } from '../styles';

interface MeasureChangeProps {
  analytics: Analytics;
  measure: Measure;
}

/** The difference from the previous period. Renders nothing when either period has no value. */
export function MeasureChange({
  analytics,
  measure,
}: MeasureChangeProps): ReactElement | null {
  const { t } = useTranslation('analytics');
  const { formatDifference, precision, isLowerBetter } =
    useMeasureFormat(measure);
  const value = analytics.totals[measure];
  const previousValue = analytics.previousTotals[measure];
  if (value === null || previousValue === null) {
    return null;
  }
  const difference =
    Math.round((value - previousValue) / precision) * precision;
  const direction = difference > 0 ? 'up' : 'down';
  const isImprovement = isLowerBetter ? difference < 0 : difference > 0;
  const amount = formatDifference(Math.abs(difference));
  const summary = t(difference === 0 ? 'change.none' : `change.${direction}`, {
    amount,
  });
  const period = t('change.period', { count: countCalendarDays(analytics) });
  return (
    <View
      accessible
      role="img"
      aria-label={`${summary} ${period}`}
      style={styles.change}
    >
      {difference === 0 ? (
        <Chip label={summary} />
      ) : (
        <Chip
          icon={`trending-${direction}`}
          color={isImprovement ? 'success' : 'error'}
          label={amount}
        />
      )}
      <Text variant="footnote" color="textMuted" align="right">
        {period}
      </Text>
    </View>
  );
}
