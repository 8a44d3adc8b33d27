import { sql } from 'drizzle-orm';
import type { Executor } from '../database/connection.ts';
import type { JobType } from './jobTypes.ts';

/** Adds a job that becomes visible to workers when `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: Executor,
  jobType: JobType<Payload>,
  payload: Payload,
): Promise<void> {
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${jobType.name},
      ${JSON.stringify(payload)}::json,
      queue_name := ${jobType.queueName ?? null},
      priority := ${jobType.priority ?? 0}
    )
  `);
}
