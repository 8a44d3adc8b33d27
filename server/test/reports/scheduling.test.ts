import { addMinutes, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { companies } from '../../src/database/schema/accounts.ts';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import { getWeekday } from '../../src/domain/serviceDates.ts';
import { generateReport } from '../../src/features/reports/generationService.ts';
import { createServiceRoute } from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import {
  listReportMails,
  listReports,
  readReportText,
  REPORT_TIME,
  runSchedulerAt,
} from '../support/reports.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import { SERVICE_WINDOW_CASES } from '../support/serviceWindowCases.ts';
import {
  runQueuedJobs,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

describe('the send time', () => {
  it.each(SERVICE_WINDOW_CASES)('is exact: $name', async testCase => {
    const {
      timezone,
      serviceDate,
      windowStart,
      windowEnd,
      reportSendTime,
      expectedReportAt,
    } = testCase;
    server.clock.setTime(testCase.expectedWindowStartAt);
    const { manager } = await createScenario(server, {
      property: { timezone },
      route: { windowStart, windowEnd, serviceDays: [getWeekday(serviceDate)] },
    });
    await server.database.update(companies).set({ timezone, reportSendTime });

    await runSchedulerAt(server, subMinutes(expectedReportAt, 1));
    await runSchedulerAt(server, expectedReportAt);

    expect(await listReports(manager)).toMatchObject([
      { serviceDate, generatedAt: expectedReportAt },
    ]);
  });

  it.each(['America/New_York', 'America/Los_Angeles'])(
    'is in company time for a property in %s',
    async timezone => {
      const { manager } = await createScenario(server, {
        property: { timezone },
      });

      await runSchedulerAt(server, subMinutes(REPORT_TIME, 1));
      await runSchedulerAt(server, REPORT_TIME);

      expect(await listReports(manager)).toMatchObject([
        { generatedAt: REPORT_TIME },
      ]);
    },
  );

  it('waits for the last window of a property with two routes', async () => {
    const { manager, property } = await createScenario(server);
    await createServiceRoute(server, property, {
      windowStart: '23:00',
      windowEnd: '08:00',
    });
    const windowEndAt = '2027-01-09T14:00:00.000Z';

    await runSchedulerAt(server, REPORT_TIME);
    await runSchedulerAt(server, windowEndAt);

    expect(await listReports(manager)).toMatchObject([
      { generatedAt: windowEndAt, unitCount: 3 },
    ]);
  });
});

describe('the scheduler', () => {
  it('reports every date after three weeks of downtime', async () => {
    const { manager } = await createOpenShift(server, {
      route: { serviceDays: [getWeekday(SERVICE_DATE)] },
    });

    await runSchedulerAt(server, '2027-01-29T18:00:00Z');

    const reports = await listReports(manager);
    expect(reports.map(report => report.serviceDate)).toEqual([
      '2027-01-22',
      '2027-01-15',
      SERVICE_DATE,
    ]);
  });

  it('sends one email when two workers run it at once', async () => {
    await createOpenShift(server);

    await Promise.all([
      runSchedulerAt(server, REPORT_TIME),
      runSchedulerAt(server, REPORT_TIME),
    ]);
    await runSchedulerAt(server, addMinutes(REPORT_TIME, 90));

    expect(listReportMails(server)).toHaveLength(1);
  });

  it('stores one revision when two workers generate the same report', async () => {
    const { manager, property } = await createOpenShift(server);
    const options = { property, serviceDate: SERVICE_DATE };

    await Promise.all([
      generateReport(server, options),
      generateReport(server, options),
    ]);
    await runQueuedJobs(server);

    expect(await listReports(manager)).toMatchObject([{ revision: 1 }]);
    expect(listReportMails(server)).toHaveLength(1);
  });

  it('makes no report of a service that was cancelled after it started', async () => {
    const { manager } = await createOpenShift(server);
    await server.database
      .update(scheduledServices)
      .set({ cancelledAt: server.clock.now() });

    await runSchedulerAt(server, REPORT_TIME);

    expect(await listReports(manager)).toEqual([]);
  });
});

describe('a failed generation', () => {
  /** Makes each write to the media store fail, and records its minutes after the send time. */
  function breakMediaStore() {
    const { mediaStore } = server;
    const attemptMinutes: number[] = [];
    server.mediaStore = {
      ...mediaStore,
      async put() {
        attemptMinutes.push(
          (server.clock.now().getTime() - Date.parse(REPORT_TIME)) / 60_000,
        );
        throw new Error('disk is full');
      },
    };
    return {
      attemptMinutes,
      restoreMediaStore: () => Object.assign(server, { mediaStore }),
    };
  }

  async function runSchedulerAtMinutes(minutes: number[]): Promise<void> {
    for (const minute of minutes) {
      await runSchedulerAt(server, addMinutes(REPORT_TIME, minute));
    }
  }

  it('is retried hourly, three times', async () => {
    await createOpenShift(server);
    const { attemptMinutes } = breakMediaStore();

    await runSchedulerAtMinutes([0, 59, 60, 120, 180, 240]);

    expect(attemptMinutes).toEqual([0, 60, 120, 180]);
  });

  it('alerts admins once, after the third retry', async () => {
    const { admin } = await createOpenShift(server);
    breakMediaStore();

    await runSchedulerAtMinutes([0, 60, 120]);
    expect(server.pushGateway.listContents(admin.id)).toEqual([]);

    await runSchedulerAtMinutes([180, 240]);
    expect(server.pushGateway.listContents(admin.id)).toMatchObject([
      { kind: 'report_failed', serviceDate: SERVICE_DATE },
    ]);
  });

  it('is sent when a retry succeeds', async () => {
    const { admin } = await createOpenShift(server);
    const { restoreMediaStore } = breakMediaStore();
    await runSchedulerAtMinutes([0]);
    restoreMediaStore();

    await runSchedulerAtMinutes([60]);

    expect(listReportMails(server)).toHaveLength(1);
    expect((await admin.client.get('/report-failures')).body.items).toEqual([]);
  });

  it('can be restarted by an admin after the last retry', async () => {
    const { admin } = await createOpenShift(server);
    const { restoreMediaStore } = breakMediaStore();
    await runSchedulerAtMinutes([0, 60, 120, 180]);
    restoreMediaStore();
    const [failure] = (await admin.client.get('/report-failures')).body.items;

    await admin.client.post(`/report-failures/${failure.id}/retry`);
    await runQueuedJobs(server);

    expect(failure).toMatchObject({
      serviceDate: SERVICE_DATE,
      willRetry: false,
    });
    expect(listReportMails(server)).toHaveLength(1);
  });

  it('does not exist for another company', async () => {
    const { admin } = await createOpenShift(server);
    breakMediaStore();
    await runSchedulerAtMinutes([0]);
    const [failure] = (await admin.client.get('/report-failures')).body.items;
    const { client } = (await createScenario(server)).admin;

    expect((await client.get('/report-failures')).body.items).toEqual([]);
    expect(
      (await client.post(`/report-failures/${failure.id}/retry`)).status,
    ).toBe(404);
  });

  it('is retried without a photo that stays unreadable', async () => {
    const scenario = await createOpenShift(server);
    await reportIssue(server, scenario);
    const { mediaStore } = server;
    server.mediaStore = {
      ...mediaStore,
      get: storageKey =>
        storageKey.endsWith('.pdf')
          ? mediaStore.get(storageKey)
          : Promise.reject(new Error('read failed')),
    };

    await runSchedulerAtMinutes([0, 60]);

    expect(await readReportText(scenario.manager)).toContain(
      'Photo unavailable',
    );
  });
});
