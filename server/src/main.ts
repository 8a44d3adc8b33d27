import { once } from 'node:events';
import { parseConfig } from './config.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { startHttpServer } from './httpServer.ts';
import { startJobRunner } from './jobs/runner.ts';

const dependencies = await createDependencies(parseConfig(process.env));
const httpServer = await startHttpServer(dependencies);
const jobRunner = await startJobRunner(dependencies);
dependencies.logger.info({ port: httpServer.port }, 'server started');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

await Promise.all([httpServer.stop(), jobRunner.stop()]);
await closeDependencies(dependencies);
dependencies.logger.info('server stopped');
