import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { sendBrandedMail } from '../../emails/brandedMail.tsx';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { selectUser } from '../auth/queries.ts';
import type { NotificationContent } from '../notifications/contentSchemas.ts';
import { enqueuePushes, notifyUsers } from '../notifications/service.ts';
import {
  formatNotificationBody,
  formatNotificationTitle,
  NOTIFICATION_TITLES,
} from '../notifications/wording.ts';
import { selectActiveManagers } from '../properties/managerQueries.ts';
import { selectPartlyAffectedPropertyIds } from './cancellationQueries.ts';
import { selectServicesById } from './queries.ts';
import {
  sendCancellationMailJob,
  type CancellationChange,
  type CancellationMail,
  type ScheduledService,
} from './schemas.ts';

type ServiceSubject = Pick<ScheduledService, 'id' | 'serviceDate' | 'property'>;

function buildServiceFields({ id, serviceDate, property }: ServiceSubject) {
  return {
    scheduledServiceId: id,
    serviceDate,
    propertyId: property.id,
    propertyName: property.name,
  };
}

export async function notifyAssignmentChange(
  transaction: Executor,
  kind: 'assignment_added' | 'assignment_removed',
  service: ServiceSubject,
  porterIds: string[],
): Promise<void> {
  await notifyUsers(transaction, {
    recipients: { userIds: porterIds },
    idempotencyKey: randomUUID(),
    content: { kind, ...buildServiceFields(service) },
  });
}

/** Names the route when the property's other routes are unaffected. */
function buildCancellationContent(
  service: ScheduledService,
  isPartlyAffected: boolean,
): NotificationContent {
  const { property, route, cancelReason } = service;
  const fields = {
    ...buildServiceFields(service),
    propertyName: isPartlyAffected
      ? `${property.name} (${route.name})`
      : property.name,
  };
  return cancelReason === null
    ? { ...fields, kind: 'service_restored' }
    : { ...fields, kind: 'service_cancelled', reason: cancelReason };
}

async function notifyManagers(
  transaction: Executor,
  idempotencyKey: string,
  content: NotificationContent,
): Promise<void> {
  const managers = await selectActiveManagers(transaction, content.propertyId);
  const userIds = managers.map(manager => manager.id);
  const notifiedIds = await enqueuePushes(transaction, {
    recipients: { userIds },
    idempotencyKey,
    content,
  });
  for (const managerId of notifiedIds) {
    await enqueueJob(transaction, sendCancellationMailJob, {
      managerId,
      content,
    });
  }
}

/** Notifies each porter and manager once per property. Skips a service that has changed again since. */
export async function notifyCancellationChange(
  { database, clock }: Dependencies,
  { changeId, serviceIds, cancelReason }: CancellationChange,
): Promise<void> {
  const services = await selectServicesById(database, serviceIds, clock.now());
  const partlyAffectedIds = await selectPartlyAffectedPropertyIds(
    database,
    serviceIds,
  );
  const unchangedServices = services.filter(service =>
    cancelReason === null
      ? service.status !== 'cancelled'
      : service.cancelReason === cancelReason,
  );
  await database.transaction(async transaction => {
    for (const service of unchangedServices) {
      const propertyId = service.property.id;
      const idempotencyKey = `${changeId}:${propertyId}`;
      const content = buildCancellationContent(
        service,
        partlyAffectedIds.has(propertyId),
      );
      const recipients = { userIds: service.porters.map(porter => porter.id) };
      await notifyUsers(transaction, { recipients, idempotencyKey, content });
      await notifyManagers(transaction, idempotencyKey, content);
    }
  });
}

/** Skips a manager who lost access to the property while the job was waiting. */
export async function sendCancellationMail(
  dependencies: Dependencies,
  { managerId, content }: CancellationMail,
): Promise<void> {
  const { database, config } = dependencies;
  const managers = await selectActiveManagers(database, content.propertyId);
  if (!managers.some(({ id }) => id === managerId)) {
    return;
  }
  const manager = await selectUser(database, managerId);
  await sendBrandedMail(dependencies, manager.companyId, {
    to: manager.email,
    subject: formatNotificationTitle(content),
    heading: NOTIFICATION_TITLES[content.kind],
    subheading: content.propertyName,
    paragraphs: [formatNotificationBody(content)],
    button: {
      label: 'Open the portal',
      url: `${config.publicUrl}/portal/properties/${content.propertyId}`,
    },
    footnote: 'You get this email because you manage this property.',
  });
}
