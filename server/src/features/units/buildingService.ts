import type { Executor } from '../../database/connection.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Page } from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { hasPropertyHistory } from '../properties/setupQueries.ts';
import {
  assertNoHistory,
  changePropertySetup,
} from '../properties/setupService.ts';
import * as queries from './buildingQueries.ts';
import { mergeBuildings } from './mergeService.ts';
import { completeSortOrder, isNameInUse } from './namedRows.ts';
import type {
  Building,
  BuildingChanges,
  BuildingDetail,
  BuildingInput,
} from './schemas.ts';
import { selectUnits } from './unitQueries.ts';

export async function getCompanyBuilding(
  { database }: Dependencies,
  { companyId }: Actor,
  buildingId: string,
): Promise<queries.PropertyBuilding> {
  return requireFound(
    await queries.findCompanyBuilding(database, companyId, buildingId),
    `building ${buildingId}`,
  );
}

async function assertUnusedLabel(
  executor: Executor,
  propertyId: string,
  label: string,
  exceptId?: string,
): Promise<void> {
  const buildings = await queries.selectBuildingNames(executor, propertyId);
  if (isNameInUse(buildings, label, exceptId)) {
    throw new ApiError(
      'building_label_in_use',
      `property ${propertyId} already has a building with label "${label}"`,
    );
  }
}

export async function listBuildings(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<Page<Building>> {
  await getAccessibleProperty(dependencies, actor, propertyId);
  const items = await queries.selectBuildings(
    dependencies.database,
    propertyId,
  );
  return { items, nextCursor: null };
}

export async function getBuilding(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<BuildingDetail> {
  const { database, clock } = dependencies;
  const { building, property } = await getCompanyBuilding(
    dependencies,
    actor,
    id,
  );
  const [units, hasHistory] = await Promise.all([
    selectUnits(database, id),
    hasPropertyHistory(database, property, clock.now()),
  ]);
  return {
    ...building,
    property: { id: property.id, name: property.name, hasHistory },
    units,
  };
}

export async function createBuilding(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  input: BuildingInput,
): Promise<BuildingDetail> {
  const { id } = await changePropertySetup(
    dependencies,
    actor,
    propertyId,
    async transaction => {
      await assertUnusedLabel(transaction, propertyId, input.label);
      await mergeBuildings(transaction, propertyId, [input]);
      const rows = await queries.selectBuildingNames(transaction, propertyId);
      return getSingleRow(rows.filter(row => row.name === input.label));
    },
  );
  return getBuilding(dependencies, actor, id);
}

export async function updateBuilding(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  changes: BuildingChanges,
): Promise<BuildingDetail> {
  const { property } = await getCompanyBuilding(dependencies, actor, id);
  await changePropertySetup(
    dependencies,
    actor,
    property.id,
    async transaction => {
      if (changes.label) {
        await assertUnusedLabel(transaction, property.id, changes.label, id);
      }
      await queries.updateBuilding(transaction, id, changes);
    },
  );
  return getBuilding(dependencies, actor, id);
}

export function reorderBuildings(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  ids: string[],
): Promise<void> {
  return changePropertySetup(
    dependencies,
    actor,
    propertyId,
    async transaction => {
      const rows = await queries.selectBuildingNames(transaction, propertyId);
      await queries.updateBuildingOrder(
        transaction,
        completeSortOrder(rows, ids),
      );
    },
  );
}

export async function deleteBuilding(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  const { property } = await getCompanyBuilding(dependencies, actor, id);
  await changePropertySetup(
    dependencies,
    actor,
    property.id,
    async transaction => {
      await assertNoHistory(transaction, property, dependencies.clock.now());
      await queries.deleteBuilding(transaction, property.id, id);
    },
  );
}
