import type { FC } from 'hono/jsx';
import { trendingUp } from 'ionicons/icons';
import { formatPercent } from '../../domain/numberFormat.ts';
import { listServiceDates } from '../../domain/serviceDates.ts';
import type { ComplianceDate } from '../../features/compliance/schemas.ts';
import { formatServiceDate } from '../../formatting/dates.ts';
import { EmptyState } from './EmptyState.tsx';

/** Width and height of the view box, which is stretched to fill the chart. */
const PLOT_SIZE = 100;
const AXIS_STEP_PCT = 10;

interface ChartValue {
  serviceDate: string;
  completionPct: number;
}

function calculateLayout(
  values: ChartValue[],
  firstDate: string,
  lastDate: string,
) {
  const dates = listServiceDates(firstDate, lastDate);
  const lowestPct = Math.min(...values.map(value => value.completionPct));
  const axisMinPct = Math.min(
    Math.floor(lowestPct / AXIS_STEP_PCT) * AXIS_STEP_PCT,
    100 - AXIS_STEP_PCT,
  );
  const columnWidth = PLOT_SIZE / dates.length;
  const middleDate =
    dates.length > 2 ? dates[Math.floor(dates.length / 2)] : undefined;
  return {
    lowestPct,
    columnWidth,
    pctTicks: [100, (100 + axisMinPct) / 2, axisMinPct],
    dateTicks: [...new Set([firstDate, middleDate ?? firstDate, lastDate])],
    points: values.map(value => ({
      ...value,
      x: (dates.indexOf(value.serviceDate) + 0.5) * columnWidth,
      y: ((100 - value.completionPct) / (100 - axisMinPct)) * PLOT_SIZE,
    })),
  };
}

export const CompletionChart: FC<{ series: ComplianceDate[] }> = ({
  series,
}) => {
  const values = series.flatMap(({ serviceDate, completionPct }) =>
    completionPct === null ? [] : [{ serviceDate, completionPct }],
  );
  const firstDate = values[0]?.serviceDate;
  const lastDate = values.at(-1)?.serviceDate;
  if (!firstDate || !lastDate) {
    return (
      <EmptyState
        icon={trendingUp}
        title="No finished nights"
        description="Each night is added when its service window ends."
      />
    );
  }
  const { lowestPct, columnWidth, pctTicks, dateTicks, points } =
    calculateLayout(values, firstDate, lastDate);
  const linePoints = points.map(
    ({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`,
  );
  const areaPoints = [
    `${columnWidth / 2},${PLOT_SIZE}`,
    ...linePoints,
    `${PLOT_SIZE - columnWidth / 2},${PLOT_SIZE}`,
  ];
  return (
    <div
      class="chart"
      role="img"
      aria-label={`Completion by night. The lowest is ${formatPercent(lowestPct)}.`}
    >
      <div class="chart-y-axis">
        {pctTicks.map(pct => (
          <span>{pct}%</span>
        ))}
      </div>
      <svg viewBox={`0 0 ${PLOT_SIZE} ${PLOT_SIZE}`} preserveAspectRatio="none">
        <linearGradient id="chart-fill" x2="0" y2="1">
          <stop stop-color="currentColor" stop-opacity="0.28" />
          <stop offset="1" stop-color="currentColor" stop-opacity="0" />
        </linearGradient>
        {[0, PLOT_SIZE / 2, PLOT_SIZE].map(y => (
          <line class="chart-gridline" x2={PLOT_SIZE} y1={y} y2={y} />
        ))}
        <polygon points={areaPoints.join(' ')} fill="url(#chart-fill)" />
        {/* The first point is repeated, so that a single value is drawn as a dot. */}
        <polyline
          class="chart-line"
          points={[linePoints[0], ...linePoints].join(' ')}
          stroke-width={points.length === 1 ? 10 : 2.5}
        />
        {points.map(({ x, serviceDate, completionPct }) => (
          <rect
            class="chart-column"
            x={(x - columnWidth / 2).toFixed(2)}
            width={columnWidth.toFixed(2)}
            height={PLOT_SIZE}
          >
            <title>{`${formatServiceDate(serviceDate)}: ${formatPercent(completionPct)}`}</title>
          </rect>
        ))}
      </svg>
      <div class="chart-x-axis">
        {dateTicks.map(date => (
          <span>{formatServiceDate(date, 'short')}</span>
        ))}
      </div>
    </div>
  );
};
