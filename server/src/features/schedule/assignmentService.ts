import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Actor } from '../auth/actor.ts';
import { lockCompany } from '../company/queries.ts';
import { changePropertySetup } from '../properties/setupService.ts';
import * as queries from './assignmentQueries.ts';
import { notifyAssignmentChange } from './notificationService.ts';
import type { ScheduledService, ScheduledServiceDetail } from './schemas.ts';
import { getCompanyService, getServiceDetail } from './service.ts';

/** Call it under `lockCompany`, which a deactivation or role change also takes. */
export async function assertActivePorters(
  transaction: Executor,
  companyId: string,
  porterIds: string[],
): Promise<void> {
  const users = await queries.selectCompanyUsers(
    transaction,
    companyId,
    porterIds,
  );
  for (const porterId of porterIds) {
    const { role, active } = requireFound(
      users.find(user => user.id === porterId),
      `user ${porterId}`,
    );
    if (role !== 'porter' || !active) {
      throw new ApiError(
        'porter_unavailable',
        `porterIds: user ${porterId} is not an active porter`,
      );
    }
  }
}

/** Addresses each porter, because a property's event does not reach a user who cannot read it. */
export function publishAssignmentChanges(
  { eventBus }: Dependencies,
  porterIds: string[],
): void {
  for (const userId of porterIds) {
    eventBus.publish({ topic: 'assignments', userId });
  }
}

/** Returns the ids of the porters who were added or removed. */
async function reassignService(
  transaction: Executor,
  service: ScheduledService,
  porterIds: string[],
  now: Date,
): Promise<string[]> {
  const { id, status } = service;
  if (status === 'cancelled' || status === 'ended') {
    throw new ApiError(
      'service_closed',
      `scheduled service ${id} has status "${status}"; its porters cannot change`,
    );
  }
  const addedIds = await queries.upsertAssignments(
    transaction,
    service,
    porterIds,
  );
  const removedIds = await queries.revokeOtherAssignments(
    transaction,
    id,
    porterIds,
    now,
  );
  const changedIds = [...addedIds, ...removedIds];
  if (changedIds.length > 0) {
    await queries.markServiceReassigned(transaction, id);
    await notifyAssignmentChange(
      transaction,
      'assignment_added',
      service,
      addedIds,
    );
    await notifyAssignmentChange(
      transaction,
      'assignment_removed',
      service,
      removedIds,
    );
  }
  return changedIds;
}

/** Replaces the porters of one service. A removed porter's open shift continues. */
export async function setServicePorters(
  dependencies: Dependencies,
  actor: Actor,
  serviceId: string,
  porterIds: string[],
): Promise<ScheduledServiceDetail> {
  const now = dependencies.clock.now();
  const { property } = await getCompanyService(
    dependencies.database,
    actor,
    serviceId,
    now,
  );
  const changedPorterIds = await changePropertySetup(
    dependencies,
    actor,
    property.id,
    async transaction => {
      await lockCompany(transaction, actor.companyId);
      await assertActivePorters(transaction, actor.companyId, porterIds);
      const service = await getCompanyService(
        transaction,
        actor,
        serviceId,
        now,
      );
      return reassignService(transaction, service, porterIds, now);
    },
  );
  publishAssignmentChanges(dependencies, changedPorterIds);
  return getServiceDetail(dependencies, actor, serviceId);
}
