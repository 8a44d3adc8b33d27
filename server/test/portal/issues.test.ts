import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { reportIssue } from '../support/issues.ts';
import { getPageText, signInToPortal } from '../support/portal.ts';
import { createScenario } from '../support/scenarios.ts';
import { runQueuedJobs, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createReportedIssue(note = 'Blocking the walkway') {
  const scenario = await createScenario(server);
  const { property, manager } = scenario;
  const issueId = await reportIssue(server, scenario, {
    type: 'debris',
    category: 'mattress',
    unitId: property.getUnitId('101'),
    note,
  });
  return {
    ...scenario,
    issueId,
    issuePath: `/portal/issues/${issueId}`,
    listPath: `/portal/properties/${property.id}/issues`,
    portal: await signInToPortal(server, manager),
    getIssue: async (id = issueId) =>
      (await manager.client.get(`/issues/${id}`)).body,
  };
}

describe('the issue list', () => {
  it("shows an issue's title, note, unit and local time", async () => {
    const { portal, listPath } = await createReportedIssue();

    expect(await getPageText(portal, listPath)).toContain(
      'Bulk debris · Mattress Blocking the walkway Building 1 · Unit 101 · 8:30 PM Acknowledge',
    );
  });

  it('counts the unacknowledged issues in the navigation', async () => {
    const { portal, listPath } = await createReportedIssue();

    expect(await getPageText(portal, listPath)).toContain('Issues 1 new');
  });

  it('applies a filter and ignores the empty fields of the form', async () => {
    const scenario = await createReportedIssue();
    await reportIssue(server, scenario, { category: 'leaking' });

    const text = await getPageText(
      scenario.portal,
      `${scenario.listPath}?type=violation&status=&startDate=&unitNumber=`,
    );

    expect(text).toContain('Leaking bag');
    expect(text).not.toContain('Mattress');
  });

  it("shows only that unit's issues when opened from a unit's page", async () => {
    const scenario = await createScenario(server, {
      property: { unitNumbersByBuilding: { '1': ['101'], '10': ['1010'] } },
    });
    const { property, manager } = scenario;
    const unitId = property.getUnitId('101');
    await reportIssue(server, scenario, { unitId });
    await reportIssue(server, scenario, { unitId: property.getUnitId('1010') });
    const portal = await signInToPortal(server, manager);
    const unitPage = await portal.get(`/portal/units/${unitId}`);
    const [viewAllPath] = unitPage.body.match(/[^"]+\/issues\?[^"]+/);

    const text = await getPageText(portal, viewAllPath);

    expect(text).toContain('Unit 101 · 8:30 PM');
    expect(text).not.toContain('Unit 1010');
  });

  it('acknowledges the selected issues only', async () => {
    const scenario = await createReportedIssue();
    const selectedIds = [
      await reportIssue(server, scenario),
      await reportIssue(server, scenario),
    ];

    await scenario.portal.post(
      '/portal/issue-actions/acknowledge',
      new URLSearchParams(
        selectedIds.map((id): [string, string] => ['issueId', id]),
      ),
    );

    const issues = await Promise.all(
      [...selectedIds, scenario.issueId].map(id => scenario.getIssue(id)),
    );
    expect(issues.map(issue => issue.status)).toEqual([
      'acknowledged',
      'acknowledged',
      'open',
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'exports the note %s as text',
    async note => {
      const { portal, listPath } = await createReportedIssue(note);

      const response = await portal.get(`${listPath}.csv`);

      expect(parse(response.body, { bom: true, columns: true })).toMatchObject([
        { Unit: '101', 'Porter note': `'${note}` },
      ]);
    },
  );

  it('applies the filter to the export', async () => {
    const { portal, listPath } = await createReportedIssue();

    const response = await portal.get(`${listPath}.csv?outcome=fined`);

    expect(parse(response.body, { bom: true, columns: true })).toEqual([]);
  });
});

describe("an issue's page", () => {
  it('shows who did what and when', async () => {
    const { portal, issuePath } = await createReportedIssue();
    await runQueuedJobs(server);
    server.clock.advanceTime({ hours: 12 });

    await portal.post(
      issuePath,
      new URLSearchParams({ outcome: 'fined', note: '$25' }),
    );

    expect(await getPageText(portal, issuePath)).toContain(
      'Reported by Luis Ortega Jan 8, 8:30 PM Sent to Morgan Lee Jan 8, 8:30 PM ' +
        'Acknowledged by Morgan Lee Jan 9, 8:30 AM Fined by Morgan Lee Jan 9, 8:30 AM $25',
    );
  });

  it('counts a line break in the note as one character', async () => {
    const { portal, issuePath, getIssue } = await createReportedIssue();

    await portal.post(
      issuePath,
      new URLSearchParams({ note: `${'a'.repeat(498)}\r\nb` }),
    );

    expect((await getIssue()).outcomeNote).toHaveLength(500);
  });

  it('keeps a note that is too long in the form', async () => {
    const { portal, issuePath } = await createReportedIssue();
    const note = 'a'.repeat(501);

    const response = await portal.post(
      issuePath,
      new URLSearchParams({ note }),
    );

    expect(response.status).toBe(400);
    expect(response.body).toContain(`${note}</textarea>`);
  });

  it('lets an admin resolve the issue', async () => {
    const { admin, issuePath, getIssue } = await createReportedIssue();
    const portal = await signInToPortal(server, admin);

    await portal.post(issuePath, new URLSearchParams({ action: 'resolve' }));

    expect((await getIssue()).status).toBe('resolved');
  });

  it('does not let a manager resolve the issue', async () => {
    const { portal, issuePath } = await createReportedIssue();

    const response = await portal.post(
      issuePath,
      new URLSearchParams({ action: 'resolve' }),
    );

    expect(response.status).toBe(403);
  });
});
