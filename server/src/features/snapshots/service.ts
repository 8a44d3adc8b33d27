import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  listBuildingDates,
  lockSummaries,
  recountBuildings,
  updateCancelledBuildings,
} from '../summaries/queries.ts';
import * as queries from './queries.ts';

/** Records which units the service covers, once. Later setup changes do not alter its figures. */
export async function snapshotService(
  transaction: Executor,
  service: queries.ServiceReference,
): Promise<void> {
  await lockSummaries(transaction, [service]);
  const buildingIds = await queries.snapshotBuildings(transaction, service.id);
  if (!buildingIds) {
    return;
  }
  await queries.snapshotUnits(transaction, service, buildingIds);
  await recountBuildings(transaction, listBuildingDates(service, buildingIds));
  await updateCancelledBuildings(transaction, service);
}

/**
 * Snapshots every service whose window has started. A setup change calls this first with
 * its `propertyId`, because the recurring job may be behind.
 */
export async function snapshotDueServices(
  { database, clock, eventBus }: Dependencies,
  propertyId?: string,
): Promise<void> {
  for (const service of await queries.selectDueServices(
    database,
    clock.now(),
    propertyId,
  )) {
    await database.transaction(transaction =>
      snapshotService(transaction, service),
    );
    eventBus.publish({ topic: 'progress', propertyId: service.propertyId });
  }
}
