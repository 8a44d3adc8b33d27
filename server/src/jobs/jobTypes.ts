import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';

/** Runs a job ahead of a backlog, such as the morning's reports. */
export const URGENT_JOB_PRIORITY = -1;

/** A kind of queued job. Services import it to enqueue; `jobs.ts` binds it to a service. */
export interface JobType<Payload> {
  name: string;
  /** Lower values run first; the default is 0. */
  priority?: number;
  payloadSchema: z.ZodType<Payload>;
  /** Jobs with the same `queueName` run one at a time, so that bulk work cannot occupy every worker. */
  queueName?: string;
}

/** `run` must be safe to call twice with one payload. Throwing schedules a retry. */
export interface JobHandler {
  name: string;
  /** Cron pattern in UTC; set only for a recurring job. */
  cronPattern?: string;
  run(dependencies: Dependencies, payload?: unknown): Promise<void>;
}

export function createJobHandler<Payload>(
  jobType: JobType<Payload>,
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: jobType.name,
    run: (dependencies, payload) =>
      run(dependencies, jobType.payloadSchema.parse(payload)),
  };
}

/** `run` must select all overdue work, so that downtime skips nothing. The default is every minute. */
export function createRecurringJobHandler(
  name: string,
  run: (dependencies: Dependencies) => Promise<void>,
  cronPattern = '* * * * *',
): JobHandler {
  return { name, cronPattern, run: dependencies => run(dependencies) };
}
