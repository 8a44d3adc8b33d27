import { parseArgs } from 'node:util';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startHttpServer } from '../src/httpServer.ts';
import { startJobRunner } from '../src/jobs/runner.ts';
import accounts from './accounts.json' with { type: 'json' };
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
} from './databaseAdmin.ts';
import { parseDevConfig } from './devConfig.ts';
import { FakeSmsGateway } from './fakeSmsGateway.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { addSeededPhotos } from './seed/seedPhotos.ts';
import { addSeededReports } from './seed/seedReports.ts';
import { startToolsServer } from './tools/toolsServer.ts';

const { values: options } = parseArgs({
  options: {
    // Drops the database first.
    reset: { type: 'boolean' },
    // Starts the clock at this ISO instant, so that browser tests do not depend on the time of day.
    'start-time': { type: 'string' },
  },
});
if (options.reset) {
  await dropDatabase(getDatabaseName());
}
await createDatabaseIfMissing(getDatabaseName());

const dependencies = await createDependencies(parseDevConfig(process.env));
const smsGateway = new FakeSmsGateway();
dependencies.smsGateway = smsGateway;
if (options['start-time']) {
  const offsetMs = Date.parse(options['start-time']) - Date.now();
  dependencies.clock = { now: () => new Date(Date.now() + offsetMs) };
}
await migrateDatabase(dependencies.database, dependencies.logger);
await seedDatabase(dependencies);
dependencies.mediaStore = addSeededPhotos(dependencies.mediaStore);
dependencies.mediaStore = addSeededReports(dependencies);
const toolsUrl = await startToolsServer(dependencies, smsGateway);
await startHttpServer(dependencies);
await startJobRunner(dependencies);

console.log(`API: ${dependencies.config.publicUrl}`);
console.log(`Portal: ${dependencies.config.publicUrl}/portal`);
console.log(`Mail and SMS: ${toolsUrl}`);
console.table(accounts);
