import { cp } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/accounts.ts';
import { recordEventStream } from '../support/eventStream.ts';
import { PASSWORD } from '../support/factories.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import { createDeployment, runProgram } from './deployment.ts';

describe('production build', () => {
  it('has no account after migration', async () => {
    const deployment = await createDeployment();

    const { server } = await deployment.startProcess();

    expect(await server.database.$count(users)).toBe(0);
  });

  it('refuses to start without SIGNING_SECRET', async () => {
    const deployment = await createDeployment();

    const start = deployment.runScript('start', [], {
      SIGNING_SECRET: undefined,
    });

    await expect(start).rejects.toThrow('SIGNING_SECRET');
  });

  it('refuses to start with a pending migration', async () => {
    const deployment = await createDeployment();
    const { server } = await deployment.startProcess();
    await server.database.execute('drop schema drizzle cascade');

    const start = deployment.runScript('start');

    await expect(start).rejects.toThrow('run "npm run migrate"');
  });

  it('serves the invitation page that create-company prints', async () => {
    const deployment = await createDeployment();
    const { server } = await deployment.startProcess();
    const { stdout } = await deployment.runScript('create-company', [
      '--name=Summit Valet',
      '--timezone=America/Chicago',
      '--admin-name=Alex Rivera',
      '--admin-email=alex@example.com',
    ]);
    const invitationUrl = new URL(stdout.slice(stdout.indexOf('https://')));

    const response = await server.client.get(
      invitationUrl.pathname + invitationUrl.search,
    );

    expect(response).toMatchObject({
      status: 200,
      body: expect.stringContaining('Summit Valet'),
    });
  });

  it('exits with code 0 on SIGTERM while an event stream is open', async () => {
    const serverProcess = await (await createDeployment()).startProcess();
    const { admin } = await createScenario(serverProcess.server);
    await recordEventStream(admin.client);

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });

  it('logs each request as JSON', async () => {
    const { server, logLines } = await (
      await createDeployment()
    ).startProcess();

    await server.client.get('/health');

    await expect
      .poll(() => logLines.map(line => JSON.parse(line)))
      .toContainEqual(
        expect.objectContaining({ route: '/health', status: 200 }),
      );
  });

  it("serves a pickup's photo from a restored backup", async () => {
    const [original, restored] = await Promise.all([
      createDeployment(),
      createDeployment(),
    ]);
    const { admin, shift } = await createOpenShift(
      (await original.startProcess()).server,
    );
    const pickupId = (await shift.postPickup('101')).body.id;
    const dumpPath = path.join(original.directory, 'nightround.dump');

    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      original.databaseUrl,
    ]);
    await cp(original.mediaDirectory, restored.mediaDirectory, {
      recursive: true,
    });
    await runProgram('pg_restore', [
      '--clean',
      '--if-exists',
      '--no-owner',
      `--dbname=${restored.databaseUrl}`,
      dumpPath,
    ]);

    const { client } = (await restored.startProcess()).server;
    const session = await client.post('/auth/login', {
      email: admin.email,
      password: PASSWORD,
    });
    const pickup = await client
      .withHeaders({ Authorization: `Bearer ${session.body.accessToken}` })
      .get(`/archive/pickups/${pickupId}`);
    expect(await client.get(pickup.body.photo.url)).toMatchObject({
      status: 200,
    });
  });
});
