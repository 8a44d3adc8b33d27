import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { reportIssue } from '../support/issues.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createIssueScenario() {
  const scenario = await createScenario(server, {
    property: { unitNumbersByBuilding: { '1': ['101', '102', '=1+1'] } },
  });
  const { manager, property } = scenario;
  return {
    ...scenario,
    reportAtUnit: (
      unitNumber: string,
      overrides: Parameters<typeof reportIssue>[2] = {},
    ) =>
      reportIssue(server, scenario, {
        unitId: property.getUnitId(unitNumber),
        ...overrides,
      }),
    getSummary: async (query = '') =>
      (
        await manager.client.get(
          `/properties/${property.id}/compliance${query}`,
        )
      ).body,
  };
}

describe('violations', () => {
  it('are counted by category, most frequent first, without other issue types', async () => {
    const { reportAtUnit, getSummary } = await createIssueScenario();
    await reportAtUnit('101');
    await reportAtUnit('101', { category: 'untied' });
    await reportAtUnit('102', { category: 'untied' });
    await reportAtUnit('102', { type: 'debris', category: 'mattress' });

    expect(await getSummary()).toMatchObject({
      violationCount: 3,
      violationsByCategory: [
        { category: 'untied', violationCount: 2 },
        { category: null, violationCount: 1 },
      ],
    });
  });

  it('make a repeat unit from the second one', async () => {
    const { reportAtUnit, getSummary } = await createIssueScenario();
    await reportAtUnit('101');
    await reportAtUnit('102');
    server.clock.advanceTime({ days: 2 });
    await reportAtUnit('101');

    expect((await getSummary()).repeatUnits).toMatchObject([
      {
        number: '101',
        buildingLabel: '1',
        violationCount: 2,
        lastServiceDate: '2027-01-10',
      },
    ]);
  });

  it('are left out when dismissed', async () => {
    const { manager, reportAtUnit, getSummary } = await createIssueScenario();
    await reportAtUnit('101');
    const issueId = await reportAtUnit('101');

    await manager.client.put(`/issues/${issueId}/outcome`, {
      outcome: 'dismissed',
    });

    expect(await getSummary()).toMatchObject({
      violationCount: 1,
      repeatUnits: [],
    });
  });

  it('are left out outside the range', async () => {
    const { reportAtUnit, getSummary } = await createIssueScenario();
    await reportAtUnit('101');

    expect((await getSummary('?endDate=2027-01-07')).violationCount).toBe(0);
  });

  it('are exported with a formula-like unit number as text', async () => {
    const { manager, property, reportAtUnit } = await createIssueScenario();
    await reportAtUnit('=1+1');
    await reportAtUnit('=1+1');

    const response = await manager.client.get(
      `/properties/${property.id}/compliance.csv`,
    );

    expect(
      parse(response.body, { bom: true, relax_column_count: true }),
    ).toContainEqual(["'=1+1", '1', '2', '2027-01-08']);
  });
});

describe('the time to acknowledge', () => {
  it('is the median, with the waiting issues counted beside it', async () => {
    const { manager, reportAtUnit, getSummary } = await createIssueScenario();
    await reportAtUnit('102');
    for (const minutes of [10, 30, 600]) {
      const issueId = await reportAtUnit('101');
      server.clock.advanceTime({ minutes });
      await manager.client.post('/issues/acknowledge', { issueIds: [issueId] });
    }

    expect((await getSummary()).acknowledgement).toEqual({
      medianMinutes: 30,
      acknowledgedCount: 3,
      unacknowledgedCount: 1,
    });
  });

  it('does not include the time that the phone was offline', async () => {
    const { manager, reportAtUnit, getSummary } = await createIssueScenario();
    const issueId = await reportAtUnit('101', {
      createdAt: '2027-01-09T02:00:00Z',
    });
    server.clock.setTime('2027-01-09T02:35:00Z');

    await manager.client.post('/issues/acknowledge', { issueIds: [issueId] });

    expect((await getSummary()).acknowledgement.medianMinutes).toBe(5);
  });

  it('is null without an acknowledged issue', async () => {
    const { reportAtUnit, getSummary } = await createIssueScenario();
    await reportAtUnit('101');

    expect((await getSummary()).acknowledgement.medianMinutes).toBeNull();
  });
});
