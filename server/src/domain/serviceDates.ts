// A service date is a `YYYY-MM-DD` string. `Date` parses that format as midnight UTC.

export function addServiceDays(serviceDate: string, dayCount: number): string {
  const date = new Date(serviceDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(serviceDate: string): number {
  return new Date(serviceDate).getUTCDay();
}

/** Returns every date from `firstDate` through `lastDate`. */
export function listServiceDates(
  firstDate: string,
  lastDate: string,
): string[] {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addServiceDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}
