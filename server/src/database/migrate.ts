import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../logger.ts';
import type { Database } from './connection.ts';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
/** Drizzle's default. It has one row for each applied migration. */
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(
  database: Database,
  logger: Logger,
): Promise<void> {
  await migrate(database, MIGRATION_CONFIG);
  await runMigrations({
    pgPool: database.$client,
    logger: createWorkerLogger(logger),
  });
}

async function countAppliedMigrations(database: Database): Promise<number> {
  const tables = await database.execute(
    `select where to_regclass('${MIGRATIONS_TABLE}') is not null`,
  );
  if (tables.rows.length === 0) {
    return 0;
  }
  const migrations = await database.execute(`select from ${MIGRATIONS_TABLE}`);
  return migrations.rows.length;
}

export async function assertMigrated(database: Database): Promise<void> {
  const expectedCount = readMigrationFiles(MIGRATION_CONFIG).length;
  const appliedCount = await countAppliedMigrations(database);
  if (appliedCount < expectedCount) {
    throw new Error(
      `the database of DATABASE_URL has ${appliedCount} of ${expectedCount} migrations; run "npm run migrate"`,
    );
  }
}
