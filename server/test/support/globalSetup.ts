import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  listDatabaseNames,
} from '../../dev/databaseAdmin.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createLogger } from '../../src/logger.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Creates the migrated database that each worker copies, and drops all of them after the run. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const templateName = `${getDatabaseName()}_${process.pid}_test`;
  await createDatabaseIfMissing(templateName);
  const logger = createLogger('error');
  const database = connectDatabase(getDatabaseUrl(templateName), logger);
  await migrateDatabase(database, logger);
  await database.$client.end();
  project.provide('templateDatabaseName', templateName);

  return async () => {
    await Promise.all(
      (await listDatabaseNames(templateName)).map(dropDatabase),
    );
  };
}
