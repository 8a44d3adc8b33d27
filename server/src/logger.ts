import { DrizzleQueryError } from 'drizzle-orm';
import { Logger as WorkerLogger } from 'graphile-worker';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/** Returns the driver's error for a failed query. Drizzle's wrapper lists the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Omits all other error properties, which can hold row values or addresses. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  return cause instanceof Error
    ? { type: cause.name, message: cause.message, stack: cause.stack }
    : { message: String(cause) };
}

/** Creates a JSON logger. Log an exception under the `error` key. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') {
      logger.error(message);
    } else {
      logger.debug(message);
    }
  });
}
