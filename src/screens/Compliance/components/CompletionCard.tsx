import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../../components';
import { LineChart } from '../../../components/charts/LineChart';
import { UnitCountsText } from '../../../components/UnitCountsText';
import { useFormatters } from '../../../i18n';
import type { ComplianceSummary } from '../../../services/complianceQueries';

export function CompletionCard({
  summary,
}: {
  summary: ComplianceSummary;
}): ReactElement {
  const { t } = useTranslation(['reports', 'analytics']);
  const { formatDateRange, formatPercent } = useFormatters();
  const points = summary.series.flatMap(({ serviceDate, completionPct }) =>
    completionPct === null ? [] : { date: serviceDate, value: completionPct },
  );
  const range = formatDateRange(summary.startDate, summary.endDate);
  return (
    <Card>
      <View accessible>
        <Text variant="caption" color="textMuted">
          {t('analytics:measures.completionPct')} · {range}
        </Text>
        <Text variant="headline">
          {formatPercent(summary.completion.completionPct, 1)}
        </Text>
        <UnitCountsText counts={summary.completion} />
      </View>
      {points.length > 1 && (
        <LineChart
          series={{ actual: points }}
          range={summary}
          formatValue={value => formatPercent(value, 1)}
          accessibilityLabel={t('compliance.chart', { range })}
        />
      )}
    </Card>
  );
}
