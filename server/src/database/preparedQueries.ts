import {
  getTableColumns,
  sql,
  type SQL,
  type SQLWrapper,
  type Table,
} from 'drizzle-orm';
import { memoizeByObject } from '../memoizeByObject.ts';
import { runOnConnection, type Database, type Executor } from './connection.ts';

/**
 * Declares a query that Drizzle builds once for each executor and PostgreSQL plans once for each
 * connection. For the short statements of an upload, those steps cost more than the execution.
 */
export function definePreparedQuery<Query>(
  name: string,
  buildQuery: (executor: Executor) => { prepare(name: string): Query },
): (executor: Executor) => Query {
  return memoizeByObject(executor => buildQuery(executor).prepare(name));
}

/** Like `database.transaction`, but the executor lives as long as its connection, and so do its prepared queries. */
export function runPreparedTransaction<Result>(
  database: Database,
  runStatements: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(database.$client, executor =>
    executor.transaction(() => runStatements(executor)),
  );
}

/** `isAnyId` for a prepared query. The subquery hides the array's length, for which PostgreSQL would plan again. */
export function isAnyPlaceholderId(
  column: SQLWrapper,
  placeholderName: string,
): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::uuid[])::uuid[])`;
}

/** The rows that `bindRows` encodes, as the table `input`. `columnTypes` maps each key to its SQL type. */
export function fromBoundRows(columnTypes: Record<string, string>): SQL {
  const columnDefinitions = Object.entries(columnTypes).map(
    ([key, type]) => sql`${sql.identifier(key)} ${sql.raw(type)}`,
  );
  return sql`json_to_recordset(${sql.placeholder('rowsJson')}) as input(${sql.join(columnDefinitions, sql`, `)})`;
}

/** Selects the bound rows with the columns of `table`, so that one prepared insert takes any number of them. */
export function selectBoundRows(table: Table): SQL {
  const columnTypes = Object.entries(getTableColumns(table)).map(
    ([key, column]) => [key, column.getSQLType()] as const,
  );
  return sql`select * from ${fromBoundRows(Object.fromEntries(columnTypes))}`;
}

/** Returns the placeholder values for `fromBoundRows`. An omitted column is null, not its default. */
export function bindRows(rows: object[]): { rowsJson: string } {
  return { rowsJson: JSON.stringify(rows) };
}
