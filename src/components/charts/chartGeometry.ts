import {
  addServiceDays,
  countCalendarDays,
  type DatedValue,
  type DateRange,
} from '../../domain';

const MAX_INTERVAL_COUNT = 3;
const TICK_STEP_FACTORS = [1, 2, 5];
/** Keeps the line and its markers inside the drawing. */
const PLOT_INSET = 8;

/** Returns evenly spaced round values, ascending, that enclose the non-negative `values`. */
export function calculateTicks(values: readonly number[]): number[] {
  const maxValue = Math.max(...values, 1);
  const minValue = Math.min(...values, maxValue - 1);
  const minStep = Math.max((maxValue - minValue) / MAX_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    (TICK_STEP_FACTORS.find(factor => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(minValue / step);
  return Array.from(
    { length: Math.ceil(maxValue / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Splits `points` into runs of consecutive dates. */
export function splitAtGaps(points: readonly DatedValue[]): DatedValue[][] {
  const runs: DatedValue[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run?.at(-1)?.date === addServiceDays(point.date, -1)) {
      run.push(point);
    } else {
      runs.push([point]);
    }
  }
  return runs;
}

export interface ChartScale {
  width: number;
  height: number;
  ticks: number[];
  getX(date: string): number;
  getY(value: number): number;
}

export function createChartScale(
  range: DateRange,
  ticks: number[],
  { width, height }: { width: number; height: number },
): ChartScale {
  const maxValue = Math.max(...ticks);
  const valueHeight =
    (height - 2 * PLOT_INSET) / (maxValue - Math.min(...ticks));
  const dayWidth =
    (width - 2 * PLOT_INSET) / Math.max(countCalendarDays(range) - 1, 1);
  return {
    width,
    height,
    ticks,
    getX: date =>
      PLOT_INSET +
      (countCalendarDays({ ...range, endDate: date }) - 1) * dayWidth,
    getY: value => PLOT_INSET + (maxValue - value) * valueHeight,
  };
}

export function findNearestPoint(
  points: readonly DatedValue[],
  scale: ChartScale,
  x: number,
): DatedValue | undefined {
  const distances = points.map(({ date }) => Math.abs(scale.getX(date) - x));
  return points[distances.indexOf(Math.min(...distances))];
}
