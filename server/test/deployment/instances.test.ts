import { describe, expect, it } from 'vitest';
import { abandonedJobHandler } from '../../src/jobs/abandonedJobs.ts';
import { recordEventStream } from '../support/eventStream.ts';
import { PASSWORD, type TestUser } from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import { getProgress } from '../support/progress.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import type { TestClient } from '../support/testClient.ts';
import type { TestServer } from '../support/testServer.ts';
import { createDeployment } from './deployment.ts';

const WEB_ROLE = { PROCESS_ROLE: 'web' };
const WORKER_ROLE = { PROCESS_ROLE: 'worker' };

async function countRows(
  { database }: TestServer,
  relation: string,
): Promise<number | null> {
  return (await database.execute(`select from ${relation}`)).rowCount;
}

async function startTwoWebProcesses() {
  const deployment = await createDeployment();
  return Promise.all([
    deployment.startProcess(WEB_ROLE),
    deployment.startProcess(WEB_ROLE),
  ]);
}

async function signIn(
  { client }: TestServer,
  { email }: TestUser,
): Promise<TestClient> {
  const session = await client.post('/auth/login', {
    email,
    password: PASSWORD,
  });
  return client.withHeaders({
    Authorization: `Bearer ${session.body.accessToken}`,
  });
}

describe('several instances', () => {
  it('deliver an event from one instance to a client of the other', async () => {
    const [first, second] = await startTwoWebProcesses();
    const scenario = await createScenario(first.server);
    const stream = await recordEventStream(
      await signIn(second.server, scenario.manager),
    );

    await reportIssue(first.server, scenario);

    await expect
      .poll(() => stream.changes)
      .toContainEqual({ topic: 'issues', propertyId: scenario.property.id });
  });

  it('count each pickup once when both receive it at the same time', async () => {
    const unitNumbers = Array.from({ length: 60 }, (_, index) => `${index}`);
    const [first, second] = await startTwoWebProcesses();
    const scenario = await createOpenShift(first.server, {
      property: { unitNumbersByBuilding: { A: unitNumbers } },
    });
    const { porter, shift } = scenario;
    const clients = [porter.client, await signIn(second.server, porter)];

    await Promise.all(
      unitNumbers.map(async unitNumber => {
        const pickup = await shift.buildPickup(unitNumber);
        const responses = await Promise.all(
          clients.map(client => client.post('/pickups', pickup)),
        );
        expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
      }),
    );

    expect(await getProgress(scenario)).toMatchObject({
      collectedCount: unitNumbers.length,
    });
  });

  it('run each job once with two worker processes', async () => {
    const issueCount = 20;
    const deployment = await createDeployment();
    const [{ server }] = await Promise.all([
      deployment.startProcess(WEB_ROLE),
      deployment.startProcess(WORKER_ROLE),
      deployment.startProcess(WORKER_ROLE),
    ]);
    const scenario = await createScenario(server);

    await Promise.all(
      Array.from({ length: issueCount }, () =>
        reportIssue(server, scenario, { note: 'Leaking bag' }),
      ),
    );

    await expect.poll(() => countRows(server, 'graphile_worker.jobs')).toBe(0);
    const issueMails = deployment.smtpServer.mails.filter(mail =>
      mail.message.text?.includes('Leaking bag'),
    );
    expect(issueMails).toHaveLength(issueCount);
  });
});

describe('a job that a worker has held for five minutes', () => {
  const RUNNER_CONNECTIONS =
    "pg_stat_activity where datname = current_database() and application_name like 'pool-%'";
  const LOCKED_JOBS =
    "graphile_worker.jobs where task_identifier = 'slow_task' and locked_by is not null";

  async function startWorkerWithLockedJob() {
    const worker = await (await createDeployment()).startProcess(WORKER_ROLE);
    await expect
      .poll(() => countRows(worker.server, RUNNER_CONNECTIONS))
      .toBe(1);
    await worker.server.database.execute(
      "select graphile_worker.add_job('slow_task')",
    );
    await worker.server.database.execute(`
      update graphile_worker._private_jobs
      set locked_at = now() - interval '5 minutes', locked_by = (select application_name from ${RUNNER_CONNECTIONS})
    `);
    return worker;
  }

  it('stays locked while the worker is alive', async () => {
    const { server } = await startWorkerWithLockedJob();

    await abandonedJobHandler.run(server);

    expect(await countRows(server, LOCKED_JOBS)).toBe(1);
  });

  it('is unlocked after the worker is killed', async () => {
    const { server, stop } = await startWorkerWithLockedJob();
    await stop('SIGKILL');
    await expect.poll(() => countRows(server, RUNNER_CONNECTIONS)).toBe(0);

    await abandonedJobHandler.run(server);

    expect(await countRows(server, LOCKED_JOBS)).toBe(0);
  });
});
