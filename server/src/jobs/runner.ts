import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { createWorkerLogger, unwrapQueryError } from '../logger.ts';
import { createRunnerEvents } from './abandonedJobs.ts';
import { jobHandlers } from './handlers.ts';

const CONCURRENT_JOB_COUNT = 6;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const taskList: TaskList = {};
  for (const handler of jobHandlers) {
    taskList[handler.name] = async payload => {
      try {
        await handler.run(dependencies, payload);
      } catch (error) {
        // The worker logs and stores the message of the thrown error.
        throw unwrapQueryError(error);
      }
    };
  }
  return {
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList,
  };
}

/** Starts running queued and recurring jobs. Any number of processes may do so at once. */
export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobHandlers.flatMap(({ name, cronPattern }) =>
    // The next occurrence replaces a retry, and `jobKey` prevents a backlog of occurrences.
    cronPattern
      ? [
          {
            task: name,
            match: cronPattern,
            options: { maxAttempts: 1, jobKey: name },
          },
        ]
      : [],
  );
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    events: createRunnerEvents(dependencies.logger),
    parsedCronItems: parseCronItems(cronItems),
  });
}
