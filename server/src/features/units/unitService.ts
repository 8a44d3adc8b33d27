import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Actor } from '../auth/actor.ts';
import {
  assertNoHistory,
  changePropertySetup,
} from '../properties/setupService.ts';
import { getCompanyBuilding } from './buildingService.ts';
import { completeSortOrder, isNameInUse, mergeNames } from './namedRows.ts';
import type { AddedCounts, UnitChanges } from './schemas.ts';
import * as queries from './unitQueries.ts';

async function getUnitParents(
  { database }: Dependencies,
  { companyId }: Actor,
  unitId: string,
): Promise<queries.UnitParents> {
  return requireFound(
    await queries.findUnitParents(database, companyId, unitId),
    `unit ${unitId}`,
  );
}

export async function addUnits(
  dependencies: Dependencies,
  actor: Actor,
  buildingId: string,
  unitNumbers: string[],
): Promise<AddedCounts> {
  const { property } = await getCompanyBuilding(
    dependencies,
    actor,
    buildingId,
  );
  return changePropertySetup(
    dependencies,
    actor,
    property.id,
    async transaction => {
      const storedUnits = await queries.selectUnitNames(transaction, [
        buildingId,
      ]);
      const units = mergeNames(storedUnits, unitNumbers);
      await queries.upsertUnits(
        transaction,
        units.map(unit => ({ ...unit, buildingId })),
      );
      return {
        addedBuildingCount: 0,
        addedUnitCount: units.length - storedUnits.length,
      };
    },
  );
}

export async function updateUnit(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  changes: UnitChanges,
): Promise<void> {
  const { buildingId, propertyId } = await getUnitParents(
    dependencies,
    actor,
    id,
  );
  await changePropertySetup(
    dependencies,
    actor,
    propertyId,
    async transaction => {
      const units = await queries.selectUnitNames(transaction, [buildingId]);
      if (changes.number && isNameInUse(units, changes.number, id)) {
        throw new ApiError(
          'unit_number_in_use',
          `building ${buildingId} already has a unit with number "${changes.number}"`,
        );
      }
      await queries.updateUnit(transaction, id, changes);
    },
  );
}

export async function reorderUnits(
  dependencies: Dependencies,
  actor: Actor,
  buildingId: string,
  ids: string[],
): Promise<void> {
  const { property } = await getCompanyBuilding(
    dependencies,
    actor,
    buildingId,
  );
  await changePropertySetup(
    dependencies,
    actor,
    property.id,
    async transaction => {
      const units = await queries.selectUnitNames(transaction, [buildingId]);
      await queries.updateUnitOrder(transaction, completeSortOrder(units, ids));
    },
  );
}

export async function deleteUnit(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  const { propertyId } = await getUnitParents(dependencies, actor, id);
  await changePropertySetup(
    dependencies,
    actor,
    propertyId,
    async (transaction, property) => {
      await assertNoHistory(transaction, property, dependencies.clock.now());
      await queries.deleteUnit(transaction, id);
    },
  );
}
