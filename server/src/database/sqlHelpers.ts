import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** Like `inArray`, but binds `ids` as one parameter, so their number is unlimited. */
export function isAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

function normalizeSearchText(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** Matches the rows whose `column` contains `searchText`, ignoring case and accents. */
export function containsText(column: SQLWrapper, searchText: string): SQL {
  return sql`strpos(${normalizeSearchText(column)}, ${normalizeSearchText(searchText)}) > 0`;
}

/** Returns the calendar date of `now` in the time zone that `timezoneColumn` holds. */
export function selectLocalDate(
  now: Date | Placeholder,
  timezoneColumn: SQLWrapper,
): SQL<string> {
  return sql<string>`(${now}::timestamptz at time zone ${timezoneColumn})::date`;
}

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('expected 1 row, received 0');
  }
  return row;
}

export function isUniqueViolation(
  error: unknown,
  constraintName: string,
): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION_SQLSTATE &&
    cause.constraint === constraintName
  );
}
