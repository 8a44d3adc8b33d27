import { MAX_UNIT_LIST_UNIT_COUNT } from '../../domain/limits.ts';
import { ApiError } from '../../errors.ts';

/** Allows ten rows, such as charges, for each unit of the largest list. */
const MAX_ROW_COUNT = 10 * MAX_UNIT_LIST_UNIT_COUNT;

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ApiError(
      'unit_list_too_long',
      `the file exceeds the limit of ${MAX_UNIT_LIST_UNIT_COUNT} units in ${MAX_ROW_COUNT} rows`,
    );
  }
}

export function assertUnitCount(unitCount: number): void {
  if (unitCount > MAX_UNIT_LIST_UNIT_COUNT) {
    throw new ApiError(
      'unit_list_too_long',
      `the list exceeds the limit of ${MAX_UNIT_LIST_UNIT_COUNT} units`,
    );
  }
}
