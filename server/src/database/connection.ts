import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { memoizeByObject } from '../memoizeByObject.ts';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Long, because a new connection has to load the catalog and plan the prepared queries again. */
const IDLE_TIMEOUT_MS = 120_000;
const PLANNER_SETTINGS = [
  // Every query is shorter than a JIT compilation or the start of a parallel worker.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default assumes a rotating disk, and prefers scanning all service dates to 500 index lookups.
  'random_page_cost=1.1',
];

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const getConnectionExecutor = memoizeByObject((connection: pg.PoolClient) =>
  drizzle(connection, DRIZZLE_CONFIG),
);

/** Calls `runStatements` with an executor that is bound to one pooled connection and lives as long as it. */
export async function runOnConnection<Result>(
  pool: pg.Pool,
  runStatements: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    return await runStatements(getConnectionExecutor(connection));
  } finally {
    connection.release();
  }
}

/** Replaces `transaction`, which in Drizzle 0.45 never releases a connection on which `begin` fails. */
function createDatabase(pool: pg.Pool): Database {
  const database = drizzle(pool, DRIZZLE_CONFIG);
  database.transaction = (runStatements, config) =>
    runOnConnection(pool, executor =>
      executor.transaction(runStatements, config),
    );
  return database;
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    options: PLANNER_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  // Without these listeners, a dropped connection terminates the process.
  const logError = (error: Error): void =>
    logger.warn({ error }, 'database connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return createDatabase(pool);
}
