import { parseConfig } from '../config.ts';
import { connectDatabase } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { createLogger } from '../logger.ts';

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);
const database = connectDatabase(config.databaseUrl, logger);
await migrateDatabase(database, logger);
await database.$client.end();
logger.info('migrations applied');
