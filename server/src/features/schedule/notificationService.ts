import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { NotificationContent } from '../notifications/contentSchemas.ts';
import { notifyUsers } from '../notifications/service.ts';
import { selectPartlyAffectedPropertyIds } from './cancellationQueries.ts';
import { selectServicesById } from './queries.ts';
import type { CancellationChange, ScheduledService } from './schemas.ts';

type ServiceSubject = Pick<ScheduledService, 'id' | 'serviceDate' | 'property'>;

function buildServiceFields({ id, serviceDate, property }: ServiceSubject) {
  return { scheduledServiceId: id, serviceDate, propertyId: property.id, propertyName: property.name };
}

export function notifyAssignmentChange(transaction: Executor, kind: 'assignment_added' | 'assignment_removed', service: ServiceSubject, porterIds: string[]): Promise<void> {
  return notifyUsers(transaction, {
    recipients: { userIds: porterIds },
    idempotencyKey: randomUUID(),
    content: { kind, ...buildServiceFields(service) },
  });
}

/** Names the route when the property's other routes are unaffected. */
function buildCancellationContent(service: ScheduledService, isPartlyAffected: boolean): NotificationContent {
  const { property, route, cancelReason } = service;
  const fields = {
    ...buildServiceFields(service),
    propertyName: isPartlyAffected ? `${property.name} (${route.name})` : property.name,
  };
  return cancelReason === null
    ? { ...fields, kind: 'service_restored' }
    : { ...fields, kind: 'service_cancelled', reason: cancelReason };
}

/** Notifies each porter and manager once per property. Skips a service that has changed again since. */
export async function notifyCancellationChange({ database, clock }: Dependencies, { changeId, serviceIds, cancelReason }: CancellationChange): Promise<void> {
  const services = await selectServicesById(database, serviceIds, clock.now());
  const partlyAffectedIds = await selectPartlyAffectedPropertyIds(database, serviceIds);
  const unchangedServices = services.filter(service =>
    cancelReason === null ? service.status !== 'cancelled' : service.cancelReason === cancelReason,
  );
  for (const service of unchangedServices) {
    const propertyId = service.property.id;
    const userIds = service.porters.map(porter => porter.id);
    const notification = {
      idempotencyKey: `${changeId}:${propertyId}`,
      content: buildCancellationContent(service, partlyAffectedIds.has(propertyId)),
    };
    await database.transaction(async transaction => {
      for (const recipients of [{ userIds }, { managersOfPropertyId: propertyId }]) {
        await notifyUsers(transaction, { ...notification, recipients });
      }
    });
  }
}
