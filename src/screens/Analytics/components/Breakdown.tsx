import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  QueryBoundary,
  SectionTitle,
  SegmentedControl,
} from '../../../components';
import {
  useAnalyticsBreakdown,
  type AnalyticsFilter,
  type Measure,
} from '../../../services/analyticsQueries';
import { DIMENSIONS, FILTER_FIELDS, type Dimension } from '../dimensions';
import { BarsSkeleton } from './AnalyticsSkeleton';
import { BreakdownBars } from './BreakdownBars';

interface BreakdownProps {
  filter: AnalyticsFilter;
  measure: Measure;
  dimension: Dimension;
  onDimensionChange: (dimension: Dimension) => void;
  onFilterChange: (changes: AnalyticsFilter) => void;
}

export function Breakdown({
  filter,
  measure,
  dimension,
  onDimensionChange,
  onFilterChange,
}: BreakdownProps): ReactElement {
  const { t } = useTranslation('analytics');
  const [isAscending, setIsAscending] = useState(false);
  const query = useAnalyticsBreakdown({ ...filter, groupBy: dimension });
  return (
    <>
      <SectionTitle
        title={t(`breakdown.titles.${dimension}`, {
          measure: t(`measures.${measure}`),
        })}
        trailing={
          <IconButton
            variant="plain"
            icon="swap-vertical"
            color={isAscending ? 'primary' : 'textMuted'}
            accessibilityLabel={t(
              isAscending
                ? 'breakdown.sortDescending'
                : 'breakdown.sortAscending',
            )}
            onPress={() => setIsAscending(!isAscending)}
          />
        }
      />
      <SegmentedControl
        accessibilityLabel={t('breakdown.groupBy')}
        options={DIMENSIONS.map(value => ({
          value,
          label: t(`dimensions.${value}.singular`),
        }))}
        value={dimension}
        onChange={onDimensionChange}
      />
      <QueryBoundary
        query={query}
        hideStaleNotice
        skeleton={<BarsSkeleton />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            compact
            icon="people-outline"
            title={t('breakdown.noPorters')}
          />
        }
      >
        {({ items }) => (
          <BreakdownBars
            groups={items}
            measure={measure}
            isAscending={isAscending}
            onSelect={key =>
              onFilterChange({ [FILTER_FIELDS[dimension]]: key })
            }
          />
        )}
      </QueryBoundary>
    </>
  );
}
