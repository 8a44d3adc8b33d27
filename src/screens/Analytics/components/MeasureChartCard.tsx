import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, Text, useTheme } from '../../../components';
import { LineChart } from '../../../components/charts/LineChart';
import { spacing, type ColorName } from '../../../constants/theme';
import { useFormatters } from '../../../i18n';
import type { Analytics, Measure } from '../../../services/analyticsQueries';
import { useMeasureFormat } from '../hooks/useMeasureFormat';
import { styles } from '../styles';
import { MeasureChange } from './MeasureChange';

function LegendItem({
  color,
  label,
}: {
  color: ColorName;
  label: string;
}): ReactElement {
  const backgroundColor = useTheme().colors[color];
  return (
    <Row gap={spacing.xs}>
      <View style={[styles.legendSwatch, { backgroundColor }]} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

interface MeasureChartCardProps {
  analytics: Analytics;
  measure: Measure;
}

export function MeasureChartCard({
  analytics,
  measure,
}: MeasureChartCardProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateRange } = useFormatters();
  const { formatValue, formatTick, tickUnit } = useMeasureFormat(measure);
  const { totals, startDate, endDate } = analytics;
  const series = analytics.series[measure];
  const values = series.actual.map(({ value }) => value);
  const projection = series.projected.at(-1);
  const summary = t('chart.summary', {
    measure: t(`measures.${measure}`),
    range: formatDateRange(startDate, endDate),
    total: formatValue(totals[measure]),
    lowest: formatValue(Math.min(...values)),
    highest: formatValue(Math.max(...values)),
  });
  return (
    <Card>
      <Row>
        <View style={styles.fill}>
          <Text role="heading" variant="caption" color="textMuted">
            {t(`measures.${measure}`)}
          </Text>
          <Text variant="headline">{formatValue(totals[measure])}</Text>
        </View>
        <MeasureChange analytics={analytics} measure={measure} />
      </Row>
      {values.length > 0 && (
        <>
          <LineChart
            series={series}
            range={analytics}
            formatValue={formatValue}
            formatTick={formatTick}
            tickUnit={tickUnit}
            accessibilityLabel={summary}
          />
          <Row wrap style={styles.legend}>
            <LegendItem color="primary" label={t('chart.nightly')} />
            {projection ? (
              <>
                <LegendItem color="accent" label={t('chart.trend')} />
                <LegendItem
                  color="accent"
                  label={t('chart.nextWeek', {
                    value: formatValue(projection.value),
                  })}
                />
              </>
            ) : (
              <Text variant="caption" color="textMuted">
                {t('chart.noTrend')}
              </Text>
            )}
          </Row>
        </>
      )}
      <Text variant="footnote" color="textMuted">
        {measure === 'completionPct'
          ? t('basis.completionDetail', {
              collectedCount: totals.collectedCount,
              expectedCount: totals.unitCount - totals.noBinCount,
              noBinCount: totals.noBinCount,
            })
          : t('basis.routesDetail', { count: totals.timedRouteCount })}
      </Text>
    </Card>
  );
}
