import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { buildings, properties } from '../../database/schema/properties.ts';
import { serviceRoutes } from '../../database/schema/schedule.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { isRoutedBuilding } from '../properties/setupQueries.ts';
import type { NamedRow, SortedRow } from './namedRows.ts';
import type { Building, BuildingChanges } from './schemas.ts';

const buildingColumns = {
  id: buildings.id,
  label: buildings.label,
  active: buildings.active,
  unitCount: buildings.activeUnitCount,
  isRouted: isRoutedBuilding,
};

export interface PropertyBuilding {
  building: Building;
  property: PropertyRow;
}

export function selectBuildings(
  executor: Executor,
  propertyId: string,
): Promise<Building[]> {
  return executor
    .select(buildingColumns)
    .from(buildings)
    .where(eq(buildings.propertyId, propertyId))
    .orderBy(buildings.sortOrder, buildings.id);
}

export function selectBuildingNames(
  executor: Executor,
  propertyId: string,
): Promise<NamedRow[]> {
  return executor
    .select({ id: buildings.id, name: buildings.label })
    .from(buildings)
    .where(eq(buildings.propertyId, propertyId))
    .orderBy(buildings.sortOrder, buildings.id);
}

export async function findCompanyBuilding(
  executor: Executor,
  companyId: string,
  buildingId: string,
): Promise<PropertyBuilding | undefined> {
  const [row] = await executor
    .select({ building: buildingColumns, property: properties })
    .from(buildings)
    .innerJoin(properties, eq(properties.id, buildings.propertyId))
    .where(
      and(eq(buildings.id, buildingId), eq(properties.companyId, companyId)),
    );
  return row;
}

/** Inserts the `rows` that do not exist and updates the sort order of the others. */
export async function upsertBuildings(
  executor: Executor,
  propertyId: string,
  rows: SortedRow[],
): Promise<void> {
  await executor.execute(sql`
    insert into buildings (id, property_id, label, sort_order)
    select id, ${propertyId}, name, "sortOrder"
    from json_to_recordset(${JSON.stringify(rows)}) as (id uuid, name text, "sortOrder" int)
    on conflict (id) do update set sort_order = excluded.sort_order
    where buildings.sort_order <> excluded.sort_order
  `);
}

export async function updateBuildingOrder(
  executor: Executor,
  buildingIds: string[],
): Promise<void> {
  await executor.execute(sql`
    update buildings set sort_order = ordinality - 1
    from unnest(${sql.param(buildingIds)}::uuid[]) with ordinality as sorted (id)
    where buildings.id = sorted.id
  `);
}

export async function updateBuilding(
  executor: Executor,
  buildingId: string,
  changes: BuildingChanges,
): Promise<void> {
  if (Object.keys(changes).length > 0) {
    await executor
      .update(buildings)
      .set(changes)
      .where(eq(buildings.id, buildingId));
  }
}

/** Deletes the building with its units, and removes it from the property's routes. */
export async function deleteBuilding(
  transaction: Executor,
  propertyId: string,
  buildingId: string,
): Promise<void> {
  await transaction
    .update(serviceRoutes)
    .set({ buildingOrder: sql`array_remove(building_order, ${buildingId})` })
    .where(eq(serviceRoutes.propertyId, propertyId));
  await transaction.delete(buildings).where(eq(buildings.id, buildingId));
}
