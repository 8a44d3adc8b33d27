import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { lockCompany } from '../company/queries.ts';
import type { ServiceReference } from '../snapshots/queries.ts';
import {
  lockSummaries,
  updateCancelledBuildings,
} from '../summaries/queries.ts';
import * as queries from './cancellationQueries.ts';
import {
  notifyCancellationChangeJob,
  type CancellationInput,
  type CancellationPreview,
  type CancellationScope,
  type ServiceCount,
} from './schemas.ts';
import { getCompanyService } from './service.ts';

const CANCELLATION_TOPICS = ['assignments', 'progress', 'schedule'] as const;

/** Throws `not_found` when `scope` has an id of another company. */
async function getCompanyScope(
  dependencies: Dependencies,
  actor: Actor,
  scope: CancellationScope,
): Promise<queries.CompanyScope> {
  const { database, clock } = dependencies;
  if (scope.propertyId) {
    await getAccessibleProperty(dependencies, actor, scope.propertyId);
  }
  if (scope.scheduledServiceId) {
    await getCompanyService(
      database,
      actor,
      scope.scheduledServiceId,
      clock.now(),
    );
  }
  return { ...scope, companyId: actor.companyId };
}

async function storeCancellation(
  transaction: Executor,
  services: ServiceReference[],
  cancellation: queries.Cancellation,
): Promise<void> {
  await lockSummaries(transaction, services);
  const serviceIds = services.map(service => service.id);
  const rows = await queries.updateCancellations(
    transaction,
    serviceIds,
    cancellation,
  );
  // A service without a snapshot is not part of any summary.
  for (const service of rows.filter(row => row.snapshotBuildingIds)) {
    await updateCancelledBuildings(transaction, service);
  }
  await enqueueJob(transaction, notifyCancellationChangeJob, {
    changeId: randomUUID(),
    serviceIds,
    cancelReason: cancellation.cancelReason,
  });
}

async function applyCancellation(
  { database, eventBus }: Dependencies,
  { companyId }: Actor,
  cancellation: queries.Cancellation,
  selectServices: (transaction: Executor) => Promise<ServiceReference[]>,
): Promise<ServiceCount> {
  const serviceCount = await database.transaction(async transaction => {
    await lockCompany(transaction, companyId);
    const services = await selectServices(transaction);
    await storeCancellation(transaction, services, cancellation);
    return services.length;
  });
  for (const topic of CANCELLATION_TOPICS) {
    eventBus.publish({ topic, companyId });
  }
  return { serviceCount };
}

export async function previewCancellation(
  dependencies: Dependencies,
  actor: Actor,
  input: CancellationScope,
): Promise<CancellationPreview> {
  const { database, clock } = dependencies;
  const scope = await getCompanyScope(dependencies, actor, input);
  const [counts, restorableServices] = await Promise.all([
    queries.selectCancellationCounts(database, scope, clock.now()),
    queries.selectRestorableServices(database, scope, clock.now()),
  ]);
  return { ...counts, restorableCount: restorableServices.length };
}

/** Cancels the services of the scope whose window has not ended. Their assignments stay, for a restore. */
export async function cancelServices(
  dependencies: Dependencies,
  actor: Actor,
  { reason, ...input }: CancellationInput,
): Promise<ServiceCount> {
  const now = dependencies.clock.now();
  const scope = await getCompanyScope(dependencies, actor, input);
  return applyCancellation(
    dependencies,
    actor,
    { cancelledAt: now, cancelReason: reason },
    transaction => queries.selectCancellableServices(transaction, scope, now),
  );
}

export async function restoreServices(
  dependencies: Dependencies,
  actor: Actor,
  input: CancellationScope,
): Promise<ServiceCount> {
  const now = dependencies.clock.now();
  const scope = await getCompanyScope(dependencies, actor, input);
  return applyCancellation(
    dependencies,
    actor,
    { cancelledAt: null, cancelReason: null },
    transaction => queries.selectRestorableServices(transaction, scope, now),
  );
}
