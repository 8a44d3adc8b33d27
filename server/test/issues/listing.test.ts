import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import { createScenario, openTeammateShift } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listNotes(user: TestUser, query = ''): Promise<string[]> {
  const { body } = await user.client.get(`/issues?${query}`);
  return body.items.map((issue: { note: string }) => issue.note);
}

/** Reports a hazard, a violation and debris on three consecutive nights. Each has its name as its note. */
async function createIssues() {
  const scenario = await createScenario(server);
  const { getUnitId } = scenario.property;
  const hazardId = await reportIssue(server, scenario, {
    type: 'other',
    category: 'hazard',
    note: 'hazard',
  });
  server.clock.advanceTime({ days: 1 });
  const violationId = await reportIssue(server, scenario, {
    note: 'violation',
    unitId: getUnitId('101'),
  });
  server.clock.advanceTime({ days: 1 });
  await reportIssue(server, scenario, {
    type: 'debris',
    note: 'debris',
    unitId: getUnitId('201'),
  });
  await scenario.manager.client.post(`/issues/${violationId}/acknowledge`);
  return { ...scenario, hazardId };
}

describe('GET /issues', () => {
  it('lists unresolved hazards first, then the newest issues', async () => {
    const { manager } = await createIssues();

    expect(await listNotes(manager)).toEqual(['hazard', 'debris', 'violation']);
  });

  it('sorts a resolved hazard by time', async () => {
    const { admin, hazardId } = await createIssues();

    await admin.client.post(`/issues/${hazardId}/resolve`, {});

    expect(await listNotes(admin)).toEqual(['debris', 'violation', 'hazard']);
  });

  it('continues after a hazard on the next page', async () => {
    const { admin } = await createIssues();

    const { nextCursor } = (await admin.client.get('/issues?limit=1')).body;

    expect(await listNotes(admin, `cursor=${nextCursor}`)).toEqual([
      'debris',
      'violation',
    ]);
  });

  it.each([
    ['status=unacknowledged', ['hazard', 'debris']],
    ['status=acknowledged', ['violation']],
    ['type=debris', ['debris']],
    ['unitNumber=10', ['violation']],
    ['startDate=2027-01-09&endDate=2027-01-09', ['violation']],
  ])('filters by %s', async (query, expectedNotes) => {
    const { admin } = await createIssues();

    expect(await listNotes(admin, query)).toEqual(expectedNotes);
  });

  it('shows a porter only their own reports', async () => {
    const scenario = await createScenario(server);
    await reportIssue(server, scenario);
    const { property } = scenario;
    const { porter } = await openTeammateShift(server, property);
    await reportIssue(server, { porter, property }, { note: 'own' });

    expect(await listNotes(porter)).toEqual(['own']);
  });

  it('refuses a porter the outcome filter', async () => {
    const { porter } = await createScenario(server);

    expect(await porter.client.get('/issues?outcome=fined')).toMatchObject({
      status: 403,
    });
  });
});

describe('issue access', () => {
  it('shows nothing to a manager who is not linked to the property', async () => {
    const { company, property, hazardId } = await createIssues();
    const manager = await createUser(server, {
      companyId: company.id,
      role: 'manager',
    });

    expect(await listNotes(manager)).toEqual([]);
    expect(await manager.client.get(`/issues/${hazardId}`)).toMatchObject({
      status: 403,
    });
    expect(
      await manager.client.get(`/issues/export?propertyId=${property.id}`),
    ).toMatchObject({ status: 403 });
  });

  it("shows nothing to another company's admin", async () => {
    const { hazardId } = await createIssues();
    const { admin } = await createScenario(server);

    expect(await listNotes(admin)).toEqual([]);
    expect(await admin.client.get(`/issues/${hazardId}`)).toMatchObject({
      status: 404,
    });
  });
});

it('counts the issues that need action', async () => {
  const { admin, manager, hazardId } = await createIssues();
  await admin.client.post(`/issues/${hazardId}/resolve`, {});

  expect((await manager.client.get('/issues/counts')).body).toEqual({
    unacknowledgedCount: 1,
    unresolvedCount: 2,
  });
});

describe('violationCount', () => {
  async function createViolation() {
    const scenario = await createScenario(server);
    const reportViolation = async (unitNumber: string) => {
      const unitId = scenario.property.getUnitId(unitNumber);
      const issueId = await reportIssue(server, scenario, { unitId });
      return (await scenario.manager.client.get(`/issues/${issueId}`)).body;
    };
    const { id: issueId } = await reportViolation('101');
    server.clock.advanceTime({ minutes: 1 });
    return { ...scenario, issueId, reportViolation };
  }

  it.each([
    [89, 2],
    [90, 1],
  ])(
    "%i days after the unit's first violation is %i",
    async (days, expectedCount) => {
      const { reportViolation } = await createViolation();

      server.clock.advanceTime({ days });

      expect((await reportViolation('101')).violationCount).toBe(expectedCount);
    },
  );

  it('omits the violations of other units', async () => {
    const { reportViolation } = await createViolation();

    expect((await reportViolation('102')).violationCount).toBe(1);
  });

  it('omits a dismissed violation', async () => {
    const { manager, issueId, reportViolation } = await createViolation();

    await manager.client.put(`/issues/${issueId}/outcome`, {
      outcome: 'dismissed',
    });

    expect((await reportViolation('101')).violationCount).toBe(1);
  });
});

describe('GET /issues/export', () => {
  async function exportIssues(user: TestUser) {
    return parse((await user.client.get('/issues/export')).body, {
      bom: true,
      columns: true,
    });
  }

  it('returns one billing row for each issue', async () => {
    const scenario = await createScenario(server);
    const unitId = scenario.property.getUnitId('201');
    const issueId = await reportIssue(server, scenario, {
      category: 'leaking',
      unitId,
    });
    await scenario.manager.client.put(`/issues/${issueId}/outcome`, {
      outcome: 'fined',
      note: '$25',
    });

    expect(await exportIssues(scenario.manager)).toMatchObject([
      {
        'Service date': '2027-01-08',
        Building: '2',
        Unit: '201',
        Category: 'Leaking bag',
        Outcome: 'Fined',
        'Manager note': '$25',
        'Reported (property time)': '2027-01-08 8:30 PM',
      },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@A1'])(
    'keeps the note "%s" as text',
    async note => {
      const scenario = await createScenario(server);
      await reportIssue(server, scenario, { note });

      expect(await exportIssues(scenario.manager)).toMatchObject([
        { 'Porter note': `'${note}` },
      ]);
    },
  );
});
