import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  downloadReport,
  getLatestReportId,
  listReportMails,
  listReports,
  readReportText,
  REPORT_TIME,
  runSchedulerAt,
} from '../support/reports.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Runs the scheduler now and after `minuteCount` minutes. */
async function advanceScheduler(minuteCount: number): Promise<void> {
  await runSchedulerAt(server, server.clock.now());
  await runSchedulerAt(server, addMinutes(server.clock.now(), minuteCount));
}

describe('late data', () => {
  it('produces a revision that states what it replaces', async () => {
    const { manager, shift } = await createOpenShift(server);
    await runSchedulerAt(server, REPORT_TIME);

    await shift.postPickup('101', { capturedAt: START_TIME });
    await advanceScheduler(30);

    expect(await listReports(manager)).toMatchObject([
      { revision: 2, completionPct: 33.3 },
    ]);
    expect(await readReportText(manager)).toMatch(
      /Revision 2\..*Jan 9, 7:00 AM CST, which showed 0 collected/,
    );
  });

  it('leaves the original PDF unchanged', async () => {
    const { manager, shift } = await createOpenShift(server);
    await runSchedulerAt(server, REPORT_TIME);
    const originalId = await getLatestReportId(manager);
    const originalPdf = await downloadReport(manager);

    await shift.postPickup('101', { capturedAt: START_TIME });
    await advanceScheduler(30);

    expect(await listReports(manager)).toMatchObject([
      { earlierRevisions: [{ id: originalId, revision: 1 }] },
    ]);
    expect(originalPdf.equals(await downloadReport(manager, originalId))).toBe(
      true,
    );
  });

  it('causes one correction email when its upload takes an hour', async () => {
    const { shift } = await createOpenShift(server);
    await runSchedulerAt(server, REPORT_TIME);

    for (const unitNumber of ['101', '102', '201']) {
      await shift.postPickup(unitNumber, { capturedAt: START_TIME });
      await advanceScheduler(29);
    }
    await advanceScheduler(1);
    await advanceScheduler(120);

    expect(listReportMails(server).map(mail => mail.subject)).toEqual([
      'Alder Creek: nightly report for Fri, Jan 8 (0 of 3 collected)',
      'Alder Creek: corrected report for Fri, Jan 8 (3 of 3 collected)',
    ]);
  });

  it('causes no revision when the totals stay the same', async () => {
    const { manager, shift } = await createOpenShift(server);
    await shift.postPickup('101');
    await runSchedulerAt(server, REPORT_TIME);

    await shift.postPickup('101', { revision: 2, capturedAt: START_TIME });
    await advanceScheduler(30);

    expect(await listReports(manager)).toMatchObject([{ revision: 1 }]);
  });

  it('corrects a date that was reported as not serviced', async () => {
    const scenario = await createScenario(server);
    await runSchedulerAt(server, REPORT_TIME);

    const shift = await openShift(server, scenario, { clockInAt: START_TIME });
    await shift.postPickup('101', { capturedAt: START_TIME });
    await advanceScheduler(30);

    expect(await listReports(scenario.manager)).toMatchObject([
      { revision: 2, isServiced: true },
    ]);
  });
});
