import { addHours, subHours } from 'date-fns';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getServiceStatus } from '../../domain/serviceStatus.ts';
import { notifyUsers } from '../notifications/service.ts';
import * as queries from './alertQueries.ts';
import type { ServiceRow } from './queries.ts';

/** Covers a weekend of downtime. Older services are history, which must not flood the inbox. */
const MAX_ALERT_AGE_HOURS = 72;
/** A 24-hour window is one hour longer when daylight saving time ends. */
const MAX_WINDOW_HOURS = 25;

const NOTIFICATION_KINDS = {
  late: 'late_start',
  not_serviced: 'service_missed',
} as const;

async function notifyAdmins(
  transaction: Executor,
  service: ServiceRow,
  status: keyof typeof NOTIFICATION_KINDS,
): Promise<void> {
  const property = await queries.selectServiceProperty(transaction, service);
  if (property.archivedAt) {
    return;
  }
  await notifyUsers(transaction, {
    recipients: { adminsOfCompanyId: property.companyId },
    idempotencyKey: service.id,
    content: {
      kind: NOTIFICATION_KINDS[status],
      propertyId: property.id,
      propertyName: property.name,
      scheduledServiceId: service.id,
      serviceDate: service.serviceDate,
    },
  });
}

/** Notifies each admin once of a late start, and once of a window that ended without a shift. */
export async function sendServiceAlerts({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now();
  const services = await queries.selectServicesWithoutShift(database, now, {
    earliestEndAt: subHours(now, MAX_ALERT_AGE_HOURS),
    latestEndAt: addHours(now, MAX_WINDOW_HOURS),
  });
  for (const service of services) {
    // A service without a porter also starts late, so `isAssigned` is ignored.
    const status = getServiceStatus(
      { ...service, isAssigned: true, shifts: [] },
      now,
    );
    if (status === 'late' || status === 'not_serviced') {
      await database.transaction(transaction =>
        notifyAdmins(transaction, service, status),
      );
    }
  }
}
