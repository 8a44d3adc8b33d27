import { addServiceDays, listServiceDates } from './serviceDates.ts';

export const TREND_DAY_COUNT = 28;
const PROJECTION_DAY_COUNT = 7;

export interface DatedValue {
  date: string;
  value: number;
}

export interface Trend {
  /** The fitted value of each date from the first sample through `endDate`. */
  fitted: DatedValue[];
  /** The values of the week after `endDate`. */
  projected: DatedValue[];
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the least-squares line through `samples` as a function of the date. */
function fitLine(samples: DatedValue[]): (date: string) => number {
  const meanTime = calculateMean(samples.map(({ date }) => Date.parse(date)));
  const meanValue = calculateMean(samples.map(({ value }) => value));
  const getOffset = (date: string): number => Date.parse(date) - meanTime;
  const covariance = calculateMean(
    samples.map(({ date, value }) => getOffset(date) * (value - meanValue)),
  );
  const variance = calculateMean(
    samples.map(({ date }) => getOffset(date) ** 2),
  );
  return date => meanValue + (covariance / variance) * getOffset(date);
}

/**
 * Fits a line to the samples of the 28 dates through `endDate`. Returns null for fewer than
 * two samples. `samples` has distinct dates in ascending order; a missing date stays a gap.
 */
export function calculateTrend(
  samples: DatedValue[],
  endDate: string,
  normalizeValue: (value: number) => number,
): Trend | null {
  const startDate = addServiceDays(endDate, 1 - TREND_DAY_COUNT);
  const recentSamples = samples.filter(
    ({ date }) => date >= startDate && date <= endDate,
  );
  const [firstSample, secondSample] = recentSamples;
  if (!firstSample || !secondSample) {
    return null;
  }
  const getValue = fitLine(recentSamples);
  const values = listServiceDates(
    firstSample.date,
    addServiceDays(endDate, PROJECTION_DAY_COUNT),
  ).map(date => ({ date, value: normalizeValue(getValue(date)) }));
  return {
    fitted: values.slice(0, -PROJECTION_DAY_COUNT),
    projected: values.slice(-PROJECTION_DAY_COUNT),
  };
}
