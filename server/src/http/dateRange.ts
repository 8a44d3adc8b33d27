import { findDateRangeError, type DateRange } from '../domain/dateRanges.ts';
import { MAX_DATE_RANGE_DAYS } from '../domain/limits.ts';
import { ApiError } from '../errors.ts';

export function assertValidDateRange(range: DateRange): void {
  if (findDateRangeError(range)) {
    throw new ApiError(
      'invalid_request',
      `startDate ${range.startDate} through endDate ${range.endDate} must span 1 to ${MAX_DATE_RANGE_DAYS} days`,
    );
  }
}
