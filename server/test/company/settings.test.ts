import { expect, it } from 'vitest';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const SETTINGS = {
  name: 'Lakeside Valet',
  timezone: 'America/Denver',
  reportSendTime: '06:30',
};

it("changes only the caller's company", async () => {
  const { admin, porter } = await createScenario(server);
  const other = await createScenario(server);

  await admin.client.put('/company/settings', SETTINGS);

  expect((await porter.client.get('/me')).body.company).toMatchObject(SETTINGS);
  expect((await other.admin.client.get('/me')).body.company.name).toBe(
    'Summit Valet',
  );
});

it.each([
  ['name', ' '],
  ['timezone', 'America/Atlantis'],
  ['timezone', '+05:00'],
  ['timezone', 'CST'],
  ['reportSendTime', '24:00'],
  ['reportSendTime', '07:00:00'],
])('refuses %s "%s" and names the field', async (field, value) => {
  const { admin } = await createScenario(server);

  const response = await admin.client.put('/company/settings', {
    ...SETTINGS,
    [field]: value,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(field) },
  });
});
