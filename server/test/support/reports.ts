import { expect } from 'vitest';
import type { Mail } from '../../src/adapters/mailer.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import type { TestUser } from './factories.ts';
import { extractPdfText } from './pdf.ts';
import { runScheduler, type TestServer } from './testServer.ts';

/** 7 AM in Chicago on the day after `SERVICE_DATE`. */
export const REPORT_TIME = '2027-01-09T13:00:00.000Z';

export async function runSchedulerAt(
  server: TestServer,
  time: string | Date,
): Promise<void> {
  server.clock.setTime(new Date(time).toISOString());
  await runScheduler(server);
}

export function listReportMails(server: TestServer): Mail[] {
  return server.mailer.sentMails.filter(mail =>
    mail.subject.includes('report for'),
  );
}

export async function listReports(
  user: TestUser,
): Promise<{ id: string; serviceDate: string }[]> {
  return (await user.client.get('/reports')).body.items;
}

export async function getLatestReportId(user: TestUser): Promise<string> {
  return getSingleRow(await listReports(user)).id;
}

/** Downloads a report; by default the latest one. */
export async function downloadReport(
  user: TestUser,
  reportId?: string,
): Promise<Buffer> {
  const response = await user.client.fetch(
    `/reports/${reportId ?? (await getLatestReportId(user))}/pdf`,
  );
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

export async function readReportText(
  user: TestUser,
  reportId?: string,
): Promise<string> {
  return extractPdfText(await downloadReport(user, reportId));
}
