import { Fragment, useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import type { DatedValue } from '../../domain';
import { useTheme } from '../ThemeProvider';
import { splitAtGaps, type ChartScale } from './chartGeometry';

/** Each list is in ascending date order. */
export interface ChartSeries {
  /** The line breaks at a missing date. */
  actual: readonly DatedValue[];
  fitted?: readonly DatedValue[];
  projected?: readonly DatedValue[];
}

function buildLinePath(
  points: readonly DatedValue[],
  scale: ChartScale,
): string {
  const coordinates = points.map(
    ({ date, value }) => `${scale.getX(date)},${scale.getY(value)}`,
  );
  return `M${coordinates.join('L')}`;
}

function buildAreaPath(
  points: readonly DatedValue[],
  scale: ChartScale,
): string {
  const value = Math.min(...scale.ticks);
  const baseline = points.map(({ date }) => ({ date, value })).reverse();
  return `${buildLinePath([...points, ...baseline], scale)}Z`;
}

interface LinePlotProps {
  series: ChartSeries;
  scale: ChartScale;
  selectedPoint: DatedValue | undefined;
}

export function LinePlot({
  series: { actual, fitted = [], projected = [] },
  scale,
  selectedPoint,
}: LinePlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height, ticks, getX, getY } = scale;
  const runs = splitAtGaps(actual);
  const isolatedPoints = runs.filter(run => run.length === 1).flat();
  return (
    <Svg
      width={width}
      height={height}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.34} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {ticks.map(tick => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={colors.border}
        />
      ))}
      {runs.map((run, index) => (
        <Fragment key={index}>
          <Path d={buildAreaPath(run, scale)} fill={`url(#${gradientId})`} />
          <Path
            d={buildLinePath(run, scale)}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
        </Fragment>
      ))}
      {isolatedPoints.map(({ date, value }) => (
        <Circle
          key={date}
          cx={getX(date)}
          cy={getY(value)}
          r={3}
          fill={colors.primary}
        />
      ))}
      {fitted.length > 0 && (
        <Path
          d={buildLinePath(fitted, scale)}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      )}
      {projected.length > 0 && (
        <Path
          d={buildLinePath([...fitted.slice(-1), ...projected], scale)}
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="3 6"
        />
      )}
      {selectedPoint && (
        <>
          <Line
            x1={getX(selectedPoint.date)}
            x2={getX(selectedPoint.date)}
            y1={0}
            y2={height}
            stroke={colors.textMuted}
          />
          <Circle
            cx={getX(selectedPoint.date)}
            cy={getY(selectedPoint.value)}
            r={5}
            fill={colors.surface}
            stroke={colors.text}
            strokeWidth={2.5}
          />
        </>
      )}
    </Svg>
  );
}
