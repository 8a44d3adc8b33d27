import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';

import { colors, MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import {
  addServiceDays,
  countCalendarDays,
  type DatedValue,
  type DateRange,
} from '../../domain';
import { useFormatters } from '../../i18n';
import { Text } from '../Text';
import {
  calculateTicks,
  createChartScale,
  findNearestPoint,
  type ChartScale,
} from './chartGeometry';
import { LinePlot, type ChartSeries } from './LinePlot';

const PLOT_HEIGHT = 132;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="footnote"
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
    >
      {text}
    </Text>
  );
}

/** Puts the tooltip on the side of the selected date that has more room. */
function getTooltipPosition(
  scale: ChartScale,
  date: string,
): { left: number } | { right: number } {
  const x = scale.getX(date);
  return x < scale.width / 2
    ? { left: x + spacing.md }
    : { right: scale.width - x + spacing.md };
}

interface LineChartProps {
  series: ChartSeries;
  /** The axis extends past `endDate` to the last projected date. */
  range: DateRange;
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
  /** Axis ticks are round multiples of it, such as a minute for values in milliseconds. */
  tickUnit?: number;
  /** A summary of the chart for a screen reader, which can then step through the points. */
  accessibilityLabel: string;
}

/** A chart of one non-negative value per date. Touching it shows the nearest point's value. */
export function LineChart({
  series,
  range,
  formatValue,
  formatTick = formatValue,
  tickUnit = 1,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatServiceDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const { actual, fitted = [], projected = [] } = series;
  const points = [...actual, ...projected];
  const { startDate } = range;
  const endDate = projected.at(-1)?.date ?? range.endDate;
  const dayCount = countCalendarDays({ startDate, endDate });
  const middleDate = addServiceDays(startDate, Math.floor(dayCount / 2));
  const ticks = calculateTicks(
    [...points, ...fitted].map(({ value }) => value / tickUnit),
  ).map(tick => tick * tickUnit);
  const scale = createChartScale({ startDate, endDate }, ticks, {
    width,
    height: PLOT_HEIGHT,
  });
  const selectedIndex = points.findIndex(({ date }) => date === selectedDate);
  const selectedPoint = points[selectedIndex];

  function formatPointDate({ date }: DatedValue): string {
    return date > range.endDate
      ? t('chart.projectedDate', { date: formatServiceDate(date, 'short') })
      : formatServiceDate(date, 'medium');
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    setSelectedDate(
      findNearestPoint(points, scale, nativeEvent.locationX)?.date,
    );
  }

  function selectAdjacentPoint({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const indexOffset = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedDate(points[selectedIndex + indexOffset]?.date ?? selectedDate);
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map(tick => (
          <AxisLabel key={tick} text={formatTick(tick)} />
        ))}
      </View>
      <View
        accessible
        // iOS does not make `role="slider"` adjustable.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={points.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={
          selectedPoint
            ? `${formatPointDate(selectedPoint)}: ${formatValue(selectedPoint.value)}`
            : t('chart.noSelection')
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedPoint}
        onResponderMove={selectTouchedPoint}
        style={styles.plot}
      >
        <LinePlot series={series} scale={scale} selectedPoint={selectedPoint} />
        <View style={styles.dateAxis}>
          {[...new Set([startDate, middleDate, endDate])].map(date => (
            <AxisLabel key={date} text={formatServiceDate(date, 'short')} />
          ))}
        </View>
        {selectedPoint && (
          <View
            style={[
              styles.tooltip,
              getTooltipPosition(scale, selectedPoint.date),
            ]}
          >
            <AxisLabel text={formatPointDate(selectedPoint)} />
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {formatValue(selectedPoint.value)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT,
  },
  // With `box-only`, a touch's `locationX` is relative to this view and not to a child.
  plot: { flex: 1, pointerEvents: 'box-only' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  tooltip: {
    position: 'absolute',
    bottom: spacing.xxl,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.border,
  },
});
