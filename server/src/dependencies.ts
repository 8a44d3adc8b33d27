import type { Logger } from 'pino';
import { systemClock, type Clock } from './adapters/clock.ts';
import { createDiskMediaStore } from './adapters/diskMediaStore.ts';
import type { EventBus } from './adapters/eventBus.ts';
import { createHttpSmsGateway } from './adapters/httpSmsGateway.ts';
import { createInboxPushGateway } from './adapters/inboxPushGateway.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { MediaStore } from './adapters/mediaStore.ts';
import { createPostgresEventBus } from './adapters/postgresEventBus.ts';
import type { PushGateway } from './adapters/pushGateway.ts';
import { createS3MediaStore } from './adapters/s3MediaStore.ts';
import type { SmsGateway } from './adapters/smsGateway.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import type { Config } from './config.ts';
import { connectDatabase, type Database } from './database/connection.ts';
import { createLogger } from './logger.ts';

/** Everything outside the process that services use. The entry point builds it. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  eventBus: EventBus;
  mediaStore: MediaStore;
  mailer: Mailer;
  pushGateway: PushGateway;
  /** Null when SMS is not configured. */
  smsGateway: SmsGateway | null;
}

export async function createDependencies(
  config: Config,
): Promise<Dependencies> {
  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.databaseUrl, logger);
  const eventBus = await createPostgresEventBus(database.$client, logger);
  return {
    config,
    logger,
    clock: systemClock,
    database,
    eventBus,
    mediaStore:
      'bucketUrl' in config.media
        ? createS3MediaStore(config.media)
        : createDiskMediaStore(config.media.directory),
    mailer: createSmtpMailer(config),
    pushGateway: createInboxPushGateway(database, eventBus),
    smsGateway: config.smsGateway && createHttpSmsGateway(config.smsGateway),
  };
}

export async function closeDependencies({
  eventBus,
  database,
}: Dependencies): Promise<void> {
  await eventBus.close();
  await database.$client.end();
}
