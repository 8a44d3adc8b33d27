import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  calculateCompletionPct,
  sumUnitCounts,
} from '../../domain/completion.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import * as queries from './queries.ts';
import type { PropertyProgress } from './schemas.ts';

/** Loads the figures of one property and date. The caller has checked access. */
export async function loadProgress(
  executor: Executor,
  propertyDate: PropertyDate,
): Promise<PropertyProgress> {
  const buildings = await queries.selectBuildingCounts(executor, propertyDate);
  const totals = sumUnitCounts(buildings);
  return {
    serviceDate: propertyDate.serviceDate,
    ...totals,
    completionPct: calculateCompletionPct(totals),
    buildings: buildings.map(building => ({
      ...building,
      completionPct: calculateCompletionPct(building),
    })),
  };
}

export async function getPropertyProgress(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  date?: string,
): Promise<PropertyProgress> {
  const { database, clock } = dependencies;
  await getAccessibleProperty(dependencies, actor, propertyId);
  const serviceDate =
    date ??
    (await queries.getCurrentServiceDate(database, propertyId, clock.now()));
  return loadProgress(database, { propertyId, serviceDate });
}
