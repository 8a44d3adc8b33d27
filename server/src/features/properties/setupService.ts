import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SetupStep } from '../../domain/properties.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { snapshotDueServices } from '../snapshots/service.ts';
import { lockProperty } from './lifecycleQueries.ts';
import { selectActiveManagers } from './managerQueries.ts';
import {
  propertySortKeySchema,
  type PropertySetup,
  type PropertySummary,
  type SetupQuery,
  type SetupStatus,
} from './schemas.ts';
import { serializeProperty } from './serializers.ts';
import * as queries from './setupQueries.ts';

const SETUP_TOPICS = [
  'assignments',
  'progress',
  'properties',
  'schedule',
] as const;

/**
 * Runs `applyChange` in a transaction that locks the property, then announces it. The services
 * that have started are snapshotted first, so the change cannot alter their figures.
 */
export async function changePropertySetup<Result>(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  applyChange: (
    transaction: Executor,
    property: PropertyRow,
  ) => Promise<Result>,
): Promise<Result> {
  await getAccessibleProperty(dependencies, actor, propertyId);
  await snapshotDueServices(dependencies, propertyId);
  const result = await dependencies.database.transaction(async transaction => {
    const property = await lockProperty(transaction, propertyId);
    return applyChange(
      transaction,
      requireFound(property, `property ${propertyId}`),
    );
  });
  for (const topic of SETUP_TOPICS) {
    dependencies.eventBus.publish({ topic, propertyId });
  }
  return result;
}

export async function assertNoHistory(
  executor: Executor,
  property: PropertyRow,
  now: Date,
): Promise<void> {
  if (await queries.hasPropertyHistory(executor, property, now)) {
    throw new ApiError(
      'property_has_history',
      `property ${property.id} has history; archive it, or deactivate its buildings and units`,
    );
  }
}

export async function listPropertySummaries(
  { database }: Dependencies,
  actor: Actor,
  query: SetupQuery,
): Promise<Page<PropertySummary>> {
  const rows = await queries.selectCountedProperties(database, {
    ...query,
    companyId: actor.companyId,
    after: decodeCursor(query.cursor, propertySortKeySchema),
    limit: query.limit + 1,
  });
  const summaries = rows.map(({ property, counts }) => ({
    ...serializeProperty(property, actor),
    ...counts,
  }));
  return buildPage(summaries, query.limit, ({ name, id }) => ({ name, id }));
}

export async function getPropertySetup(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<PropertySetup> {
  const { database, clock } = dependencies;
  const property = await getAccessibleProperty(dependencies, actor, propertyId);
  const [counts, managers, hasHistory] = await Promise.all([
    queries.selectSetupCounts(database, propertyId),
    selectActiveManagers(database, propertyId),
    queries.hasPropertyHistory(database, property, clock.now()),
  ]);
  return {
    ...serializeProperty(property, actor),
    ...counts,
    managers,
    hasHistory,
  };
}

function getNextStep(progress: queries.SetupProgress): SetupStep | null {
  if (progress.hasRoute && progress.hasPorter) {
    return null;
  }
  if (!progress.propertyId) {
    return 'property';
  }
  if (!progress.hasUnits) {
    return 'units';
  }
  return progress.hasPorter ? 'route' : 'porter';
}

export async function getSetupStatus(
  { database }: Dependencies,
  actor: Actor,
): Promise<SetupStatus> {
  const progress = await queries.selectSetupProgress(database, actor.companyId);
  return { nextStep: getNextStep(progress), propertyId: progress.propertyId };
}
