import { describe, expect, it, vi } from 'vitest';
import { getPageText, signInToPortal } from '../support/portal.ts';
import { getLatestReportId, REPORT_TIME } from '../support/reports.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import {
  runQueuedJobs,
  runScheduler,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function createFinishedService() {
  const scenario = await createOpenShift(server);
  await scenario.shift.postPickup('101');
  await scenario.shift.postPickup('102', { status: 'no_bin' });
  await scenario.shift.clockOut();
  server.clock.setTime(REPORT_TIME);
  return {
    ...scenario,
    listPath: `/portal/properties/${scenario.property.id}/reports`,
  };
}

async function createReport() {
  const scenario = await createFinishedService();
  await runScheduler(server);
  const reportId = await getLatestReportId(scenario.admin);
  return {
    ...scenario,
    reportId,
    resendForm: new URLSearchParams({
      reportId,
      managerId: scenario.manager.id,
    }),
  };
}

describe('a manager', () => {
  it('is told when reports will appear', async () => {
    const { manager, listPath } = await createFinishedService();

    expect(
      await getPageText(await signInToPortal(server, manager), listPath),
    ).toContain('Reports appear after the first serviced night.');
  });

  it("sees a report's counts without its deliveries", async () => {
    const { manager, listPath } = await createReport();

    const text = await getPageText(
      await signInToPortal(server, manager),
      listPath,
    );

    expect(text).toContain(
      'Fri, Jan 8, 2027 Partly serviced · 50% complete · No issues PDF 1 collected · 1 no bin out · 0 skipped · 1 not visited',
    );
    expect(text).not.toContain('Resend');
  });

  it('downloads the PDF', async () => {
    const { manager, reportId } = await createReport();
    const portal = await signInToPortal(server, manager);

    expect((await portal.get(`/portal/reports/${reportId}/pdf`)).body).toMatch(
      /^%PDF-/,
    );
  });

  it.each(['resend', 'retry'])('cannot %s a report', async action => {
    const { manager, resendForm } = await createReport();
    const portal = await signInToPortal(server, manager);

    const response = await portal.post(
      `/portal/report-actions/${action}`,
      resendForm,
    );

    expect(response.status).toBe(403);
  });
});

describe('an admin', () => {
  it('resends a report and sees the new delivery time', async () => {
    const { admin, listPath, resendForm } = await createReport();
    const portal = await signInToPortal(server, admin);
    server.clock.advanceTime({ hours: 2 });

    await portal.post('/portal/report-actions/resend', resendForm);
    await runQueuedJobs(server);

    expect(await getPageText(portal, listPath)).toContain(
      'Morgan Lee · Jan 9, 9:00 AM Emailed',
    );
  });

  it("cannot resend another company's report", async () => {
    const { resendForm } = await createReport();
    const portal = await signInToPortal(
      server,
      (await createScenario(server)).admin,
    );

    expect(
      (await portal.post('/portal/report-actions/resend', resendForm)).status,
    ).toBe(404);
  });

  it('retries a report that could not be created', async () => {
    const { admin, listPath } = await createFinishedService();
    const portal = await signInToPortal(server, admin);
    const failingPut = vi
      .spyOn(server.mediaStore, 'put')
      .mockRejectedValue(new Error('disk is full'));
    await runScheduler(server);
    failingPut.mockRestore();
    const [, requestId] = (await portal.get(listPath)).body.match(
      /name="requestId" value="([^"]+)"/,
    );

    await portal.post(
      '/portal/report-actions/retry',
      new URLSearchParams({ requestId }),
    );
    await runQueuedJobs(server);

    expect(await getPageText(portal, listPath)).toContain('50% complete');
  });
});
