import { expect, it } from 'vitest';
import { createServiceRoute } from '../support/factories.ts';
import { createOpenShift, openTeammateShift } from '../support/scenarios.ts';
import { listServices, postCancellation } from '../support/schedule.ts';
import {
  runScheduler,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

const REPORT_TIME = '2027-01-09T13:00:00Z';
const RANGE_QUERY = `startDate=${SERVICE_DATE}&endDate=${SERVICE_DATE}`;

/** Building 1 has five units: two collected, one without a bin, one skipped and one pending. */
const FIGURES = {
  unitCount: 5,
  collectedCount: 2,
  noBinCount: 1,
  completionPct: 50,
};

const EXPECTED_FIGURES = {
  dashboard: FIGURES,
  overview: FIGURES,
  compliance: FIGURES,
  analytics: FIGURES,
  report: FIGURES,
};

/** Two routes share building 1. The route of building 2 is cancelled after one pickup there. */
async function createReportedService() {
  const scenario = await createOpenShift(server, {
    property: {
      unitNumbersByBuilding: {
        '1': ['101', '102', '103', '104', '105'],
        '2': ['201'],
      },
    },
  });
  const { admin, property, route, shift } = scenario;
  const firstBuildingOnly = {
    ...property,
    buildings: property.buildings.slice(0, 1),
  };
  await createServiceRoute(server, firstBuildingOnly);
  const teammate = await openTeammateShift(server, firstBuildingOnly);
  await shift.postPickup('201');
  await shift.postPickup('101');
  await teammate.shift.postPickup('101');
  await teammate.shift.postPickup('102');
  await teammate.shift.postPickup('103', { status: 'no_bin' });
  await teammate.shift.postPickup('104', { status: 'skipped' });
  const services = await listServices(scenario);
  await postCancellation(scenario, {
    scheduledServiceId: services.find(service => service.route.id === route.id)
      ?.id,
  });
  await admin.client.patch(`/units/${property.getUnitId('105')}`, {
    active: false,
  });
  server.clock.setTime(REPORT_TIME);
  await runScheduler(server);
  return scenario;
}

async function getFiguresByView({
  admin,
  property,
}: Awaited<ReturnType<typeof createReportedService>>) {
  const getBody = async (path: string) => (await admin.client.get(path)).body;
  return {
    dashboard: (await getBody(`/dashboard?date=${SERVICE_DATE}`)).totals,
    overview: await getBody(
      `/properties/${property.id}/overview?date=${SERVICE_DATE}`,
    ),
    compliance: (
      await getBody(`/properties/${property.id}/compliance?${RANGE_QUERY}`)
    ).completion,
    analytics: (await getBody(`/analytics?${RANGE_QUERY}`)).totals,
    report: (await getBody(`/reports?date=${SERVICE_DATE}`)).items[0],
  };
}

it('shows the same figures in every view', async () => {
  const scenario = await createReportedService();

  expect(await getFiguresByView(scenario)).toMatchObject(EXPECTED_FIGURES);
});

it('keeps the past figures of an archived property in every view', async () => {
  const scenario = await createReportedService();

  await scenario.admin.client.post(
    `/properties/${scenario.property.id}/archive`,
  );

  expect(await getFiguresByView(scenario)).toMatchObject(EXPECTED_FIGURES);
});
