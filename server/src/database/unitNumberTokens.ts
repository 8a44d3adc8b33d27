import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Splits a unit number into its lowercase runs of letters and runs of digits:
 * "A-204" and "a204" both yield {a,204}. The unit search and its index share this expression.
 */
export function tokenizeUnitNumber(unitNumber: SQLWrapper | string): SQL {
  return sql`array_remove(regexp_split_to_array(lower(${unitNumber}), '[^[:alnum:]]+|(?<=[0-9])(?=[[:alpha:]])|(?<=[[:alpha:]])(?=[0-9])'), '')`;
}
