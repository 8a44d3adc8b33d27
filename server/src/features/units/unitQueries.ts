import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  buildings,
  properties,
  units,
} from '../../database/schema/properties.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { NamedRow, SortedRow } from './namedRows.ts';
import type { BuildingUnit, UnitChanges } from './schemas.ts';

export interface UnitParents {
  buildingId: string;
  propertyId: string;
}

export function selectUnits(
  executor: Executor,
  buildingId: string,
): Promise<BuildingUnit[]> {
  return executor
    .select({ id: units.id, number: units.number, active: units.active })
    .from(units)
    .where(eq(units.buildingId, buildingId))
    .orderBy(units.sortOrder, units.id);
}

export function selectUnitNames(
  executor: Executor,
  buildingIds: string[],
): Promise<(NamedRow & { buildingId: string })[]> {
  return executor
    .select({ id: units.id, name: units.number, buildingId: units.buildingId })
    .from(units)
    .where(isAnyId(units.buildingId, buildingIds))
    .orderBy(units.sortOrder, units.id);
}

export async function findUnitParents(
  executor: Executor,
  companyId: string,
  unitId: string,
): Promise<UnitParents | undefined> {
  const [parents] = await executor
    .select({ buildingId: buildings.id, propertyId: properties.id })
    .from(units)
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .innerJoin(properties, eq(properties.id, buildings.propertyId))
    .where(and(eq(units.id, unitId), eq(properties.companyId, companyId)));
  return parents;
}

/** Inserts the `rows` that do not exist and updates the sort order of the others. */
export async function upsertUnits(
  executor: Executor,
  rows: (SortedRow & { buildingId: string })[],
): Promise<void> {
  await executor.execute(sql`
    insert into units (id, building_id, number, sort_order)
    select id, "buildingId", name, "sortOrder"
    from json_to_recordset(${JSON.stringify(rows)}) as (id uuid, "buildingId" uuid, name text, "sortOrder" int)
    on conflict (id) do update set sort_order = excluded.sort_order
    where units.sort_order <> excluded.sort_order
  `);
}

export async function updateUnitOrder(
  executor: Executor,
  unitIds: string[],
): Promise<void> {
  await executor.execute(sql`
    update units set sort_order = ordinality - 1
    from unnest(${sql.param(unitIds)}::uuid[]) with ordinality as sorted (id)
    where units.id = sorted.id
  `);
}

export async function updateUnit(
  executor: Executor,
  unitId: string,
  changes: UnitChanges,
): Promise<void> {
  if (Object.keys(changes).length > 0) {
    await executor.update(units).set(changes).where(eq(units.id, unitId));
  }
}

export async function deleteUnit(
  executor: Executor,
  unitId: string,
): Promise<void> {
  await executor.delete(units).where(eq(units.id, unitId));
}
