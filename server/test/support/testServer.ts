import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
} from '../../dev/databaseAdmin.ts';
import { parseDevConfig } from '../../dev/devConfig.ts';
import { FakeClock } from '../../dev/fakeClock.ts';
import { FakeMailer } from '../../dev/fakeMailer.ts';
import { FakePushGateway } from '../../dev/fakePushGateway.ts';
import { FakeSmsGateway } from '../../dev/fakeSmsGateway.ts';
import type { Database } from '../../src/database/connection.ts';
import {
  closeDependencies,
  createDependencies,
  type Dependencies,
} from '../../src/dependencies.ts';
import { startHttpServer } from '../../src/httpServer.ts';
import { jobHandlers } from '../../src/jobs/handlers.ts';
import { createRunnerOptions } from '../../src/jobs/runner.ts';
import { TestClient } from './testClient.ts';

/** Friday, 8:30 PM in Chicago: 30 minutes into the default service window. */
export const START_TIME = '2027-01-09T02:30:00.000Z';
export const SERVICE_DATE = '2027-01-08';

export function createFakes() {
  return {
    clock: new FakeClock(START_TIME),
    mailer: new FakeMailer(),
    pushGateway: new FakePushGateway(),
    smsGateway: new FakeSmsGateway(),
  };
}

/** The dependencies of a running server. A test may replace one; the next test gets the original. */
export type TestServer = Dependencies &
  ReturnType<typeof createFakes> & {
    url: string;
    mediaDirectory: string;
    /** A client that is not signed in. */
    client: TestClient;
  };

/** Deletes in one statement, which is faster than TRUNCATE and satisfies the foreign keys. */
export async function deleteAllRows(database: Database): Promise<void> {
  const { rows } = await database.execute<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await database.execute(
    `with ${deletions.join(', ')} select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}

function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/** Starts a server with an empty database. The tests of the file share its state. */
export async function startSharedTestServer(
  environment: Record<string, string> = {},
): Promise<TestServer> {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${process.env.VITEST_POOL_ID}`;
  await createDatabaseIfMissing(databaseName, templateName);
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), 'nightround-media-'),
  );
  const originals = await createDependencies(
    parseDevConfig({
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    }),
  );
  await deleteAllRows(originals.database);
  const dependencies = { ...originals, ...createFakes() };
  const httpServer = await startHttpServer(dependencies);
  const url = `http://127.0.0.1:${httpServer.port}`;
  dependencies.config.publicUrl = environment.PUBLIC_URL ?? url;

  afterAll(async () => {
    await httpServer.stop();
    await closeDependencies(originals);
    await deleteDirectory(mediaDirectory);
  });
  return Object.assign(dependencies, {
    url,
    mediaDirectory,
    client: new TestClient(url),
  });
}

/** Starts a server for one test file. Each test begins with an empty database and new fakes. */
export async function startTestServer(
  environment?: Record<string, string>,
): Promise<TestServer> {
  const server = await startSharedTestServer(environment);
  const originals = { ...server };
  beforeEach(async () => {
    Object.assign(server, originals, createFakes());
    await Promise.all([
      deleteAllRows(server.database),
      deleteDirectory(server.mediaDirectory),
    ]);
  });
  return server;
}

/** Runs the queued jobs until none is due. A job that fails stays queued; see `retryFailedJobs`. */
export async function runQueuedJobs(server: TestServer): Promise<void> {
  // Only with batching does `runOnce` wait until each job's result is stored.
  const worker = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };
  await runOnce({ ...createRunnerOptions(server), preset: { worker } });
}

/** Runs the queued jobs without waiting for their backoff delay. */
export async function retryFailedJobs(server: TestServer): Promise<void> {
  await server.database.execute(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
  );
  await runQueuedJobs(server);
}

/** Runs each recurring job once at the fake clock's time, then the queued jobs. */
export async function runScheduler(server: TestServer): Promise<void> {
  for (const handler of jobHandlers.filter(({ cronPattern }) => cronPattern)) {
    await handler.run(server);
  }
  await runQueuedJobs(server);
}
