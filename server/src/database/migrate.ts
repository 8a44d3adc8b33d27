import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../logger.ts';
import type { Database } from './connection.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(
  database: Database,
  logger: Logger,
): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await runMigrations({
    pgPool: database.$client,
    logger: createWorkerLogger(logger),
  });
}
