import { describe, expect, it } from 'vitest';
import {
  createProperty,
  createServiceRoute,
  createUser,
} from '../support/factories.ts';
import {
  getLatestReportId,
  listReports,
  REPORT_TIME,
  runSchedulerAt,
} from '../support/reports.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createReport(name = 'Alder Creek') {
  const scenario = await createScenario(server, { property: { name } });
  await runSchedulerAt(server, REPORT_TIME);
  return {
    ...scenario,
    pdfPath: `/reports/${await getLatestReportId(scenario.admin)}/pdf`,
  };
}

describe('a report', () => {
  it('is refused to the manager of another property', async () => {
    const { company, property, pdfPath } = await createReport();
    const manager = await createUser(server, {
      companyId: company.id,
      role: 'manager',
    });
    await createProperty(server, {
      companyId: company.id,
      managerIds: [manager.id],
    });

    expect((await manager.client.get(pdfPath)).status).toBe(403);
    expect(
      (await manager.client.get(`/reports?propertyId=${property.id}`)).status,
    ).toBe(403);
    expect(await listReports(manager)).toEqual([]);
  });

  it('does not exist for another company', async () => {
    const { pdfPath } = await createReport();
    const { admin } = await createScenario(server);

    expect((await admin.client.get(pdfPath)).status).toBe(404);
    expect(await listReports(admin)).toEqual([]);
  });

  it('is refused to a porter', async () => {
    const { porter, pdfPath } = await createReport();

    expect((await porter.client.get(pdfPath)).status).toBe(403);
  });

  it('hides its recipients and storage key from a manager', async () => {
    const [report] = await listReports((await createReport()).manager);

    expect(report).toMatchObject({ deliveries: null });
    expect(report).not.toHaveProperty('pdfKey');
  });

  it('has an ASCII file name for any property name', async () => {
    const { manager, pdfPath } = await createReport('Peña "Court"; East');

    const { headers } = await manager.client.get(pdfPath);

    expect(headers.get('Content-Disposition')).toBe(
      'attachment; filename="pena-court-east-2027-01-08.pdf"',
    );
  });
});

describe('the report list', () => {
  it('continues by date and property from its cursor', async () => {
    const { admin, company } = await createScenario(server);
    await createServiceRoute(
      server,
      await createProperty(server, {
        companyId: company.id,
        name: 'Birch Row',
      }),
    );
    await runSchedulerAt(server, '2027-01-10T13:00:00Z');

    const firstPage = (await admin.client.get('/reports?limit=1')).body;
    const secondPage = (
      await admin.client.get(`/reports?limit=2&cursor=${firstPage.nextCursor}`)
    ).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { serviceDate: '2027-01-09', propertyName: 'Alder Creek' },
      { serviceDate: '2027-01-09', propertyName: 'Birch Row' },
      { serviceDate: '2027-01-08', propertyName: 'Alder Creek' },
    ]);
  });
});
