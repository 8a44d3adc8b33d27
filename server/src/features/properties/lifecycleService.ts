import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import type { Actor } from '../auth/actor.ts';
import { assertKnownTimezone, getCompany } from '../company/service.ts';
import {
  moveServiceWindows,
  resumePropertySchedule,
  suspendPropertySchedule,
} from '../schedule/propertyScheduleService.ts';
import * as queries from './lifecycleQueries.ts';
import {
  replaceActiveManagers,
  selectRolesByUserId,
} from './managerQueries.ts';
import type {
  PropertyChanges,
  PropertyInput,
  PropertySetup,
} from './schemas.ts';
import {
  assertNoHistory,
  changePropertySetup,
  getPropertySetup,
} from './setupService.ts';

async function setManagers(
  transaction: Executor,
  property: PropertyRow,
  managerIds: string[],
): Promise<void> {
  const roles = await selectRolesByUserId(
    transaction,
    property.companyId,
    managerIds,
  );
  for (const userId of managerIds) {
    const role = requireFound(roles.get(userId), `user ${userId}`);
    if (role !== 'manager') {
      throw new ApiError(
        'invalid_request',
        `managerIds: user ${userId} has role "${role}", not "manager"`,
      );
    }
  }
  await replaceActiveManagers(transaction, property, managerIds);
}

/** Addresses the company, because a property's event does not reach a user who just lost access. */
function publishPropertyList(
  { eventBus }: Dependencies,
  { companyId }: Actor,
): void {
  eventBus.publish({ topic: 'properties', companyId });
}

export async function createProperty(
  dependencies: Dependencies,
  actor: Actor,
  { managerIds = [], ...fields }: PropertyInput,
): Promise<PropertySetup> {
  const company = await getCompany(dependencies, actor.companyId);
  const timezone = fields.timezone ?? company.timezone;
  await assertKnownTimezone(dependencies.database, timezone);
  const { id } = await dependencies.database.transaction(async transaction => {
    const property = await queries.insertProperty(transaction, {
      ...fields,
      companyId: company.id,
      timezone,
    });
    await setManagers(transaction, property, managerIds);
    return property;
  });
  publishPropertyList(dependencies, actor);
  return getPropertySetup(dependencies, actor, id);
}

export async function updateProperty(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  { managerIds, ...fields }: PropertyChanges,
): Promise<PropertySetup> {
  const now = dependencies.clock.now();
  await changePropertySetup(
    dependencies,
    actor,
    id,
    async (transaction, property) => {
      if (fields.timezone && fields.timezone !== property.timezone) {
        await assertKnownTimezone(transaction, fields.timezone);
        await moveServiceWindows(transaction, id, fields.timezone, now);
      }
      if (managerIds) {
        await setManagers(transaction, property, managerIds);
      }
      await queries.updateProperty(transaction, id, fields);
    },
  );
  publishPropertyList(dependencies, actor);
  return getPropertySetup(dependencies, actor, id);
}

export async function archiveProperty(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<PropertySetup> {
  const now = dependencies.clock.now();
  await changePropertySetup(
    dependencies,
    actor,
    id,
    async (transaction, property) => {
      if (!property.archivedAt) {
        await queries.updateProperty(transaction, id, { archivedAt: now });
        await suspendPropertySchedule(transaction, property, now);
      }
    },
  );
  publishPropertyList(dependencies, actor);
  dependencies.eventBus.publish({
    topic: 'assignments',
    companyId: actor.companyId,
  });
  return getPropertySetup(dependencies, actor, id);
}

export async function restoreProperty(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<PropertySetup> {
  const now = dependencies.clock.now();
  await changePropertySetup(
    dependencies,
    actor,
    id,
    async (transaction, property) => {
      const { archivedAt } = property;
      if (archivedAt) {
        await queries.updateProperty(transaction, id, { archivedAt: null });
        await resumePropertySchedule(transaction, property, archivedAt, now);
      }
    },
  );
  return getPropertySetup(dependencies, actor, id);
}

export async function deleteProperty(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  await changePropertySetup(
    dependencies,
    actor,
    id,
    async (transaction, property) => {
      await assertNoHistory(transaction, property, dependencies.clock.now());
      await queries.deleteProperty(transaction, id);
    },
  );
  publishPropertyList(dependencies, actor);
}
