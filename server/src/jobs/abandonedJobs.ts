import { EventEmitter } from 'node:events';
import type { WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Dependencies } from '../dependencies.ts';
import { createRecurringJobHandler } from './jobTypes.ts';

// graphile-worker keeps the jobs of a killed process locked for four hours. Each runner
// therefore names its LISTEN connection after itself, which shows whether it is alive.

export function createRunnerEvents(logger: Logger): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ workerPool, client }) => {
    // The runner sends LISTEN on this client right after the event.
    client.once('drain', () => {
      client
        .query("select set_config('application_name', $1, false)", [
          workerPool.id,
        ])
        .catch((error: unknown) =>
          logger.warn({ error }, "naming the job runner's connection failed"),
        );
    });
  });
  return events;
}

/** Unlocks the jobs of each runner that has held a lock for a minute and has no connection. */
async function unlockAbandonedJobs({ database }: Dependencies): Promise<void> {
  await database.execute(`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '1 minute'
      except
      select application_name from pg_stat_activity
    ))
  `);
}

export const abandonedJobHandler = createRecurringJobHandler(
  'unlock_abandoned_jobs',
  unlockAbandonedJobs,
);
