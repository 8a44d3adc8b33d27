import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  EmptyState,
  IconButton,
  QueryBoundary,
  Row,
  Screen,
} from '../../components';
import {
  useAnalytics,
  useRefreshAnalytics,
  type AnalyticsFilter,
  type Measure,
} from '../../services/analyticsQueries';
import type { TabScreenProps } from '../../types/navigation';
import { AnalyticsExportButton } from './components/AnalyticsExportButton';
import { AnalyticsSkeleton } from './components/AnalyticsSkeleton';
import { Breakdown } from './components/Breakdown';
import { DateRangeFilter } from './components/DateRangeFilter';
import { DimensionFilter } from './components/DimensionFilter';
import { MeasureChartCard } from './components/MeasureChartCard';
import { MeasureTile } from './components/MeasureTile';
import { DIMENSIONS, FILTER_FIELDS, type Dimension } from './dimensions';

const MEASURES: readonly Measure[] = [
  'completionPct',
  'averageRouteMs',
  'unitsPerHour',
];

export function AnalyticsScreen({
  navigation,
}: TabScreenProps<'Analytics'>): ReactElement {
  const { t } = useTranslation('analytics');
  const [filter, setFilter] = useState<AnalyticsFilter>({});
  const [chartedMeasure, setChartedMeasure] =
    useState<Measure>('completionPct');
  const [breakdownDimension, setBreakdownDimension] =
    useState<Dimension>('property');
  const query = useAnalytics(filter);
  const refreshAnalytics = useRefreshAnalytics();
  const isFiltered = Object.values(filter).some(value => value !== undefined);

  function updateFilter(changes: AnalyticsFilter): void {
    setFilter({ ...filter, ...changes });
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.action'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="stats-chart-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <Screen
      title={t('title')}
      onRefresh={refreshAnalytics}
      actions={
        <>
          {query.data && (
            <AnalyticsExportButton filter={filter} range={query.data} />
          )}
          <IconButton
            icon="time-outline"
            accessibilityLabel={t('hours.title')}
            onPress={() => navigation.navigate('Hours')}
          />
        </>
      }
      headerContent={
        <ChipRow>
          <DateRangeFilter
            filter={filter}
            range={query.data}
            onChange={updateFilter}
          />
          {DIMENSIONS.map(dimension => (
            <DimensionFilter
              key={dimension}
              dimension={dimension}
              value={filter[FILTER_FIELDS[dimension]]}
              onChange={value =>
                updateFilter({ [FILTER_FIELDS[dimension]]: value })
              }
            />
          ))}
        </ChipRow>
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<AnalyticsSkeleton />}
        isEmpty={({ totals }) =>
          totals.unitCount === 0 && totals.timedRouteCount === 0
        }
        empty={emptyState}
      >
        {analytics => (
          <>
            <MeasureChartCard analytics={analytics} measure={chartedMeasure} />
            <Row>
              {MEASURES.filter(measure => measure !== chartedMeasure).map(
                measure => (
                  <MeasureTile
                    key={measure}
                    measure={measure}
                    value={analytics.totals[measure]}
                    onPress={() => setChartedMeasure(measure)}
                  />
                ),
              )}
            </Row>
            <Breakdown
              filter={filter}
              measure={chartedMeasure}
              dimension={breakdownDimension}
              onDimensionChange={setBreakdownDimension}
              onFilterChange={updateFilter}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
