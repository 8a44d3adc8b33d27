import { once } from 'node:events';
import { parseConfig } from './config.ts';
import { assertMigrated } from './database/migrate.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { startHttpServer } from './httpServer.ts';
import { startJobRunner } from './jobs/runner.ts';

const config = parseConfig(process.env);
const dependencies = await createDependencies(config);
await assertMigrated(dependencies.database);
const { processRole } = config;
const httpServer =
  processRole === 'worker' ? null : await startHttpServer(dependencies);
const jobRunner =
  processRole === 'web' ? null : await startJobRunner(dependencies);
dependencies.logger.info(
  { processRole, port: httpServer?.port },
  'server started',
);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

await Promise.all([httpServer?.stop(), jobRunner?.stop()]);
await closeDependencies(dependencies);
dependencies.logger.info('server stopped');
