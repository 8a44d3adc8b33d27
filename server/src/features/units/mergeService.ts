import { groupByKey, sumField } from '../../collections.ts';
import type { Executor } from '../../database/connection.ts';
import { getNameKey } from '../../domain/units.ts';
import { appendToFullRoutes } from '../schedule/propertyScheduleQueries.ts';
import { selectBuildingNames, upsertBuildings } from './buildingQueries.ts';
import { mergeNames, type SortedRow } from './namedRows.ts';
import type { AddedCounts, BuildingInput } from './schemas.ts';
import { selectUnitNames, upsertUnits } from './unitQueries.ts';

interface MergedBuilding {
  building: SortedRow;
  isNew: boolean;
  units: SortedRow[];
  addedUnitCount: number;
}

/** Returns every building of the property as it is once `inputs` are added. */
async function planMerge(
  executor: Executor,
  propertyId: string,
  inputs: BuildingInput[],
): Promise<MergedBuilding[]> {
  const storedBuildings = await selectBuildingNames(executor, propertyId);
  const storedIds = new Set(storedBuildings.map(building => building.id));
  const storedUnitsByBuildingId = groupByKey(
    await selectUnitNames(executor, [...storedIds]),
    unit => unit.buildingId,
  );
  const inputsByKey = groupByKey(inputs, input => getNameKey(input.label));
  const labels = inputs.map(input => input.label);

  return mergeNames(storedBuildings, labels).map(building => {
    const storedUnits = storedUnitsByBuildingId.get(building.id) ?? [];
    const buildingInputs = inputsByKey.get(getNameKey(building.name)) ?? [];
    const unitNumbers = buildingInputs.flatMap(input => input.unitNumbers);
    const units = mergeNames(storedUnits, unitNumbers);
    return {
      building,
      isNew: !storedIds.has(building.id),
      units,
      addedUnitCount: units.length - storedUnits.length,
    };
  });
}

function sumAddedCounts(plan: MergedBuilding[]): AddedCounts {
  return {
    addedBuildingCount: plan.filter(({ isNew }) => isNew).length,
    addedUnitCount: sumField(plan, 'addedUnitCount'),
  };
}

/** Returns what `mergeBuildings` would add. */
export async function countAdditions(
  executor: Executor,
  propertyId: string,
  inputs: BuildingInput[],
): Promise<AddedCounts> {
  return sumAddedCounts(await planMerge(executor, propertyId, inputs));
}

/**
 * Adds the buildings and units of `inputs` that the property lacks. It removes, renames and
 * reactivates nothing. `transaction` must hold the property's lock.
 */
export async function mergeBuildings(
  transaction: Executor,
  propertyId: string,
  inputs: BuildingInput[],
): Promise<AddedCounts> {
  const plan = await planMerge(transaction, propertyId, inputs);
  const buildings = plan.map(({ building }) => building);
  const newBuildingIds = plan
    .filter(({ isNew }) => isNew)
    .map(({ building }) => building.id);
  const changedUnits = plan
    .filter(({ addedUnitCount }) => addedUnitCount > 0)
    .flatMap(({ building, units }) =>
      units.map(unit => ({ ...unit, buildingId: building.id })),
    );
  await upsertBuildings(transaction, propertyId, buildings);
  await upsertUnits(transaction, changedUnits);
  await appendToFullRoutes(transaction, propertyId, newBuildingIds);
  return sumAddedCounts(plan);
}
