import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { expect } from 'vitest';
import { reportRequests } from '../../../src/database/schema/reports.ts';
import { generateReport } from '../../../src/features/reports/generationService.ts';
import { submitPageForm } from '../../support/accounts.ts';
import { recordShift } from '../../support/analytics.ts';
import { createProperty, getAssignmentId } from '../../support/factories.ts';
import { reportIssue } from '../../support/issues.ts';
import { postMessage } from '../../support/messages.ts';
import {
  buildUploadForm,
  createJpeg,
  uploadPhoto,
} from '../../support/photos.ts';
import {
  createScenario,
  openShift,
  type Scenario,
} from '../../support/scenarios.ts';
import { getService } from '../../support/schedule.ts';
import type { TestResponse } from '../../support/testClient.ts';
import {
  runQueuedJobs,
  START_TIME,
  type TestServer,
} from '../../support/testServer.ts';

export const PREVIOUS_DATE = '2027-01-07';
export const ACCESS_NOTES = 'Gate code 8203';
export const RESIDENT_PHONE = '+12145550142';

/** A company with at least one record of every kind. */
export type Tenant = Awaited<ReturnType<typeof createTenant>>;

async function getSuccessBody(
  request: Promise<TestResponse>,
): Promise<TestResponse['body']> {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(400);
  return body;
}

/** Works and reports the previous service date, and leaves its correction failed. */
async function recordPreviousService(server: TestServer, scenario: Scenario) {
  const { admin, property } = scenario;
  const serviceDate = PREVIOUS_DATE;
  await recordShift(server, {
    ...scenario,
    serviceDate,
    collected: ['101'],
    noBin: ['102'],
    durationMinutes: 60,
  });
  server.clock.setTime(START_TIME);
  await generateReport(server, { property, serviceDate });
  const reportFailureId = randomUUID();
  await server.database.insert(reportRequests).values({
    id: reportFailureId,
    propertyId: property.id,
    serviceDate,
    changedAt: server.clock.now(),
    nextAttemptAt: server.clock.now(),
    failureCount: 1,
  });
  const reports = await getSuccessBody(admin.client.get('/reports'));
  return { reportId: String(reports.items[0].id), reportFailureId };
}

async function recordCurrentService(server: TestServer, scenario: Scenario) {
  const { admin, manager, porter, property } = scenario;
  const unitId = property.getUnitId('101');
  const shift = await openShift(server, scenario);
  const pickupId = String((await getSuccessBody(shift.postPickup('101'))).id);
  const { photo } = await getSuccessBody(
    admin.client.get(`/archive/pickups/${pickupId}`),
  );
  const returnVisit = await getSuccessBody(
    manager.client.post('/return-visits', { unitId, note: 'Bag left behind' }),
  );
  await getSuccessBody(
    postMessage(porter, property, { refPickupId: pickupId }),
  );
  return {
    unitId,
    pickupId,
    shiftId: shift.id,
    assignmentId: await getAssignmentId(server, porter),
    scheduledServiceId: (await getService(scenario)).id,
    signedPhotoUrl: new URL(photo.thumbnailUrl, server.url),
    unusedPhotoKey: await uploadPhoto(porter.client),
    issueId: await reportIssue(server, scenario, { unitId }),
    returnVisitId: String(returnVisit.id),
  };
}

async function registerResident(
  server: TestServer,
  { admin, property }: Scenario,
): Promise<string> {
  const form = { unitNumber: '101', phone: RESIDENT_PHONE, consent: 'on' };
  await getSuccessBody(submitPageForm(server, `/r/${property.qrToken}`, form));
  await getSuccessBody(
    admin.client.post(`/properties/${property.id}/announcements`, {
      id: randomUUID(),
      text: 'New bins arrive on Monday.',
    }),
  );
  const contacts = await getSuccessBody(
    admin.client.get(`/properties/${property.id}/resident-contacts`),
  );
  return contacts.items[0].id;
}

async function createAccountRecords({ admin: { client }, porter }: Scenario) {
  const { logoUrl } = await getSuccessBody(
    client.post('/company/logo', buildUploadForm(await createJpeg())),
  );
  const invitation = await getSuccessBody(
    client.post('/invitations', {
      email: 'rosa@example.com',
      displayName: 'Rosa Jiménez',
      role: 'porter',
    }),
  );
  const invitationLink = await getSuccessBody(
    client.post(`/invitations/${invitation.id}/links`),
  );
  const resetLink = await getSuccessBody(
    client.post(`/users/${porter.id}/reset-links`),
  );
  return {
    logoId: path.posix.basename(logoUrl),
    invitationId: String(invitation.id),
    invitationToken: path.posix.basename(invitationLink.url),
    resetToken: path.posix.basename(resetLink.url),
  };
}

/** Requires the inbox push gateway. */
export async function createTenant(server: TestServer, propertyName: string) {
  server.clock.setTime(`${PREVIOUS_DATE}T18:00:00Z`);
  const scenario = await createScenario(server, {
    property: {
      name: propertyName,
      accessNotes: ACCESS_NOTES,
      region: 'North',
    },
    route: { serviceDays: [4, 5, 6] },
  });
  const { company, manager } = scenario;
  await getSuccessBody(manager.client.put('/push/registration'));
  const records = {
    ...(await recordPreviousService(server, scenario)),
    ...(await recordCurrentService(server, scenario)),
    ...(await createAccountRecords(scenario)),
    residentContactId: await registerResident(server, scenario),
    propertyWithoutHistory: await createProperty(server, {
      companyId: company.id,
      name: `${propertyName} Annex`,
    }),
  };
  await runQueuedJobs(server);
  const inbox = await getSuccessBody(manager.client.get('/notifications'));
  return { ...scenario, ...records, notificationId: String(inbox.items[0].id) };
}
