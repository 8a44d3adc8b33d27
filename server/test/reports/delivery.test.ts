import { describe, expect, it } from 'vitest';
import { propertyManagers } from '../../src/database/schema/properties.ts';
import {
  createUser,
  type TestProperty,
  type TestUser,
} from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import {
  downloadReport,
  getLatestReportId,
  listReportMails,
  listReports,
  REPORT_TIME,
  runSchedulerAt,
} from '../support/reports.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import {
  retryFailedJobs,
  runQueuedJobs,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function addManager({ id, companyId }: TestProperty): Promise<TestUser> {
  const manager = await createUser(server, {
    companyId,
    role: 'manager',
    displayName: 'Pat Kim',
  });
  await server.database
    .insert(propertyManagers)
    .values({ propertyId: id, userId: manager.id });
  return manager;
}

async function resendLatestReport(
  admin: TestUser,
  manager: TestUser,
): Promise<number> {
  const { status } = await admin.client.post(
    `/reports/${await getLatestReportId(admin)}/resend`,
    { managerId: manager.id },
  );
  await runQueuedJobs(server);
  return status;
}

function listRecipients(): string[] {
  return listReportMails(server).map(mail => mail.to);
}

describe('the report email', () => {
  it('goes once to each manager', async () => {
    const { manager, property } = await createOpenShift(server);
    const secondManager = await addManager(property);

    await runSchedulerAt(server, REPORT_TIME);
    await runSchedulerAt(server, '2027-01-09T18:00:00Z');

    expect(listRecipients().sort()).toEqual(
      [manager.email, secondManager.email].sort(),
    );
  });

  it('attaches the PDF and embeds the thumbnails of issues', async () => {
    const scenario = await createOpenShift(server);
    await reportIssue(server, scenario);

    await runSchedulerAt(server, REPORT_TIME);

    expect(listReportMails(server)[0]?.attachments).toMatchObject([
      { contentType: 'image/jpeg', cid: expect.any(String) },
      {
        filename: 'alder-creek-2027-01-08.pdf',
        content: await downloadReport(scenario.manager),
      },
    ]);
  });

  it('links only to the portal', async () => {
    const scenario = await createOpenShift(server);
    await reportIssue(server, scenario);

    await runSchedulerAt(server, REPORT_TIME);

    const urls = new Set(
      listReportMails(server)[0]?.html.match(/http:[^"<]+/g),
    );
    expect([...urls]).toEqual([
      `${server.url}/portal/properties/${scenario.property.id}?date=2027-01-08`,
    ]);
  });

  it('comes with a push', async () => {
    const { manager } = await createOpenShift(server);

    await runSchedulerAt(server, REPORT_TIME);

    expect(server.pushGateway.listContents(manager.id)).toMatchObject([
      { kind: 'report_ready', reportId: await getLatestReportId(manager) },
    ]);
  });
});

describe('while SMTP is down', () => {
  async function createFailedDelivery() {
    const scenario = await createOpenShift(server);
    server.mailer.isAvailable = false;
    await runSchedulerAt(server, REPORT_TIME);
    return scenario;
  }

  it('shows admins the failure, then the delivery', async () => {
    const { admin } = await createFailedDelivery();
    expect(await listReports(admin)).toMatchObject([
      { deliveredAt: null, deliveries: [{ status: 'failed' }] },
    ]);

    server.mailer.isAvailable = true;
    await retryFailedJobs(server);

    expect(await listReports(admin)).toMatchObject([
      { deliveredAt: REPORT_TIME, deliveries: [{ status: 'sent' }] },
    ]);
  });

  it('alerts admins once after repeated failures', async () => {
    const { admin } = await createFailedDelivery();

    for (let retryCount = 0; retryCount < 8; retryCount += 1) {
      await retryFailedJobs(server);
    }

    expect(server.pushGateway.listContents(admin.id)).toMatchObject([
      { kind: 'report_failed' },
    ]);
  });

  it('drops the email of a manager who is unlinked meanwhile', async () => {
    await createFailedDelivery();
    await server.database.delete(propertyManagers);

    server.mailer.isAvailable = true;
    await retryFailedJobs(server);

    expect(listRecipients()).toEqual([]);
  });

  it('sends no duplicate after a resend', async () => {
    const { admin, manager } = await createFailedDelivery();
    server.mailer.isAvailable = true;

    await resendLatestReport(admin, manager);
    await retryFailedJobs(server);

    expect(listRecipients()).toEqual([manager.email]);
  });
});

describe('a resend', () => {
  it('has a new Message-ID, so that a mail client shows it', async () => {
    const { admin, manager } = await createOpenShift(server);
    await runSchedulerAt(server, REPORT_TIME);

    await resendLatestReport(admin, manager);

    expect(
      new Set(listReportMails(server).map(mail => mail.messageId)).size,
    ).toBe(2);
  });

  it('reaches only the chosen manager', async () => {
    const { admin, manager, property } = await createOpenShift(server);
    await runSchedulerAt(server, REPORT_TIME);
    const newManager = await addManager(property);
    expect(await listReports(admin)).toMatchObject([
      { deliveries: [{ status: 'sent' }, { status: 'not_sent' }] },
    ]);

    await resendLatestReport(admin, newManager);

    expect(listRecipients()).toEqual([manager.email, newManager.email]);
  });

  it('is refused for a user who does not manage the property', async () => {
    const { admin } = await createOpenShift(server);
    await runSchedulerAt(server, REPORT_TIME);
    const otherCompany = await createScenario(server);

    expect(await resendLatestReport(admin, otherCompany.manager)).toBe(404);
  });

  it('is refused to a manager', async () => {
    const { manager } = await createOpenShift(server);
    await runSchedulerAt(server, REPORT_TIME);

    expect(await resendLatestReport(manager, manager)).toBe(403);
  });
});
