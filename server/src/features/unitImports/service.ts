import type { Dependencies } from '../../dependencies.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { changePropertySetup } from '../properties/setupService.ts';
import { countAdditions, mergeBuildings } from '../units/mergeService.ts';
import type { AddedCounts, BuildingInput } from '../units/schemas.ts';
import { assertUnitCount } from './limits.ts';
import { parseUnitList } from './parseUnitList.ts';
import type { ImportOptions, ImportPreview } from './schemas.ts';

/** Reads `content` in memory and stores nothing. */
export async function previewUnitImport(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  { content, options }: { content: Buffer; options: ImportOptions },
): Promise<ImportPreview> {
  await getAccessibleProperty(dependencies, actor, propertyId);
  const unitList = await parseUnitList(content, options);
  const addedCounts = await countAdditions(
    dependencies.database,
    propertyId,
    unitList.buildings,
  );
  return { ...unitList, ...addedCounts };
}

export async function importUnits(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  buildings: BuildingInput[],
): Promise<AddedCounts> {
  assertUnitCount(buildings.flatMap(building => building.unitNumbers).length);
  return changePropertySetup(dependencies, actor, propertyId, transaction =>
    mergeBuildings(transaction, propertyId, buildings),
  );
}
