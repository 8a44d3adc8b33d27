import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

export const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Every query is short, and a high row estimate alone can trigger a much longer JIT compilation.
    options: '-c jit=off',
  });
  // Without these listeners, a dropped connection terminates the process.
  const logError = (error: Error): void =>
    logger.warn({ error }, 'database connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return drizzle(pool, DRIZZLE_CONFIG);
}
