import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  calculateCompletionPct,
  sumUnitCounts,
  type UnitCounts,
} from '../../domain/completion.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import * as queries from './queries.ts';
import type { Completion, PropertyProgress } from './schemas.ts';

/** Sums `countsList` and derives the percentage from the sums. */
export function summarizeCounts(countsList: readonly UnitCounts[]): Completion {
  const totals = sumUnitCounts(countsList);
  return { completionPct: calculateCompletionPct(totals), ...totals };
}

/** Loads the figures of one property and date. The caller has checked access. */
export async function loadProgress(
  executor: Executor,
  propertyDate: PropertyDate,
): Promise<PropertyProgress> {
  const buildings = await queries.selectBuildingCounts(executor, [
    propertyDate,
  ]);
  return {
    serviceDate: propertyDate.serviceDate,
    ...summarizeCounts(buildings),
    buildings: buildings.map(building => ({
      id: building.id,
      label: building.label,
      ...summarizeCounts([building]),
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
