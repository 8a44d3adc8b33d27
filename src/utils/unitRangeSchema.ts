import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  MAX_UNIT_LIST_UNIT_COUNT,
  MAX_UNIT_NUMBER_LENGTH,
  parseUnitRanges,
} from '../domain';

/** Returns the schema of a field that turns "101-124, 201-224" into unit numbers. */
export function createUnitRangeSchema(
  t: TFunction<'units'>,
): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const { unitNumbers, error } = parseUnitRanges(text);
    if (error) {
      context.addIssue(
        t(`ranges.errors.${error.code}`, {
          entry: error.entry,
          maxLength: MAX_UNIT_NUMBER_LENGTH,
          maxCount: MAX_UNIT_LIST_UNIT_COUNT,
        }),
      );
      return z.NEVER;
    }
    if (unitNumbers.length === 0) {
      context.addIssue(t('ranges.errors.empty'));
    }
    return unitNumbers;
  });
}
