import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { BarList, type Bar } from '../../../components/charts/BarList';
import type {
  AnalyticsGroup,
  Measure,
} from '../../../services/analyticsQueries';
import { useMeasureFormat } from '../hooks/useMeasureFormat';

const INITIAL_BAR_COUNT = 10;
const ADDED_BAR_COUNT = 40;

interface BreakdownBarsProps {
  groups: AnalyticsGroup[];
  measure: Measure;
  isAscending: boolean;
  onSelect: (key: string) => void;
}

/** Bars without a value come last in either order. */
function sortBars(bars: Bar[], isAscending: boolean): Bar[] {
  const sign = isAscending ? 1 : -1;
  const getRank = ({ value }: Bar): number =>
    value === null ? Number.MAX_VALUE : sign * value;
  return [...bars].sort((first, second) => getRank(first) - getRank(second));
}

export function BreakdownBars({
  groups,
  measure,
  isAscending,
  onSelect,
}: BreakdownBarsProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatValue, formatBasis } = useMeasureFormat(measure);
  const [barCount, setBarCount] = useState(INITIAL_BAR_COUNT);
  const bars = groups.map(({ key, name, figures }) => ({
    key: key ?? '',
    label: name ?? key ?? t('breakdown.noRegion'),
    value: figures[measure],
    valueLabel: formatValue(figures[measure]),
    detail: formatBasis(figures),
    onPress: key === null ? undefined : () => onSelect(key),
  }));
  const maxValue =
    measure === 'completionPct'
      ? 100
      : Math.max(...bars.map(({ value }) => value ?? 0));
  return (
    <>
      <BarList
        bars={sortBars(bars, isAscending).slice(0, barCount)}
        maxValue={maxValue}
      />
      {bars.length > barCount && (
        <Button
          variant="secondary"
          size="small"
          label={t('breakdown.showMore', {
            remainingCount: bars.length - barCount,
          })}
          onPress={() => setBarCount(barCount + ADDED_BAR_COUNT)}
        />
      )}
    </>
  );
}
