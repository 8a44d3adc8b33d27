/** Services are generated this many days ahead. */
export const SCHEDULE_HORIZON_DAYS = 35;
export const MAX_SERVICE_PORTER_COUNT = 20;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A `windowEnd` at or before `windowStart` (both `HH:mm`) is on the day after the service date. */
export function isOvernightWindow(
  windowStart: string,
  windowEnd: string,
): boolean {
  return windowEnd <= windowStart;
}
