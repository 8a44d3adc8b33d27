import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { notifyUsers } from '../notifications/service.ts';
import * as queries from './deliveryQueries.ts';
import { findReport, type ReportRow } from './queries.ts';
import { sendReportMail } from './reportMail.ts';
import { deliverReportJob } from './schemas.ts';
import { getAccessibleReport } from './service.ts';

/** The job queue's backoff reaches this attempt after about ten minutes. */
const ALERT_FAILURE_COUNT = 7;

export function alertAdmins(
  transaction: Executor,
  {
    companyId,
    propertyId,
    propertyName,
    serviceDate,
  }: Pick<
    ReportRow,
    'companyId' | 'propertyId' | 'propertyName' | 'serviceDate'
  >,
  idempotencyKey: string,
): Promise<void> {
  return notifyUsers(transaction, {
    recipients: { adminsOfCompanyId: companyId },
    idempotencyKey,
    content: { kind: 'report_failed', propertyId, propertyName, serviceDate },
  });
}

/** Enqueues an email to `managerId`, or to every manager, so that each retries alone. Returns their number. */
export async function enqueueDeliveries(
  transaction: Executor,
  reportId: string,
  managerId?: string,
): Promise<number> {
  const deliveryIds = await queries.upsertDeliveries(
    transaction,
    reportId,
    managerId,
  );
  for (const deliveryId of deliveryIds) {
    await enqueueJob(transaction, deliverReportJob, { deliveryId });
  }
  return deliveryIds.length;
}

export async function deliverReport(
  dependencies: Dependencies,
  { deliveryId }: { deliveryId: string },
): Promise<void> {
  const { database, clock, eventBus } = dependencies;
  const delivery = await queries.findPendingDelivery(database, deliveryId);
  if (!delivery) {
    return;
  }
  const report = requireFound(
    await findReport(database, delivery.reportId),
    `report ${delivery.reportId}`,
  );
  try {
    await sendReportMail(dependencies, delivery, report);
    await database.transaction(transaction =>
      queries.markDeliveryAccepted(transaction, delivery, clock.now()),
    );
  } catch (error) {
    await database.transaction(async transaction => {
      const failureCount = await queries.recordDeliveryFailure(
        transaction,
        deliveryId,
      );
      if (failureCount === ALERT_FAILURE_COUNT) {
        await alertAdmins(transaction, report, report.id);
      }
    });
    throw error;
  } finally {
    eventBus.publish({ topic: 'reports', propertyId: report.propertyId });
  }
}

export async function resendReport(
  dependencies: Dependencies,
  actor: Actor,
  reportId: string,
  managerId: string,
): Promise<void> {
  assertRole(actor, 'admin');
  const { database, eventBus } = dependencies;
  const { propertyId } = await getAccessibleReport(
    dependencies,
    actor,
    reportId,
  );
  const deliveryCount = await database.transaction(transaction =>
    enqueueDeliveries(transaction, reportId, managerId),
  );
  if (deliveryCount === 0) {
    throw new ApiError(
      'not_found',
      `report ${reportId} is superseded, or user ${managerId} does not manage its property`,
    );
  }
  eventBus.publish({ topic: 'reports', propertyId });
}
