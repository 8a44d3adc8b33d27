import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  buildings,
  properties,
  units,
} from '../../database/schema/properties.ts';
import { tokenizeUnitNumber } from '../../database/unitNumberTokens.ts';
import { isAccessibleProperty } from '../access/queries.ts';
import type { ArchiveUnit, UnitSearchQuery, UnitSortKey } from './schemas.ts';

const unitColumns = {
  id: units.id,
  number: units.number,
  active: sql<boolean>`${units.active} and ${buildings.active} and ${properties.archivedAt} is null`,
  buildingId: buildings.id,
  buildingLabel: buildings.label,
  propertyId: properties.id,
  propertyName: properties.name,
  timezone: properties.timezone,
};

export async function findCompanyUnit(
  executor: Executor,
  companyId: string,
  unitId: string,
): Promise<ArchiveUnit | undefined> {
  const [unit] = await executor
    .select(unitColumns)
    .from(units)
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .innerJoin(properties, eq(properties.id, buildings.propertyId))
    .where(and(eq(units.id, unitId), eq(properties.companyId, companyId)));
  return unit;
}

interface UnitFilter extends UnitSearchQuery {
  userId: string;
  now: Date;
  after: UnitSortKey | undefined;
}

export function selectUnitsByNumber(
  executor: Executor,
  { number, propertyId, date, userId, now, after, limit }: UnitFilter,
): Promise<
  { unit: ArchiveUnit; sortKey: UnitSortKey; pickupId: string | null }[]
> {
  const tokens = tokenizeUnitNumber(number);
  return executor
    .select({
      unit: unitColumns,
      sortKey: {
        propertyName: properties.name,
        buildingSortOrder: buildings.sortOrder,
        id: units.id,
      },
      pickupId: sql<string | null>`(
        select pickup_id
        from unit_results
        where unit_id = units.id and ${date ? sql`service_date = ${date}` : sql`pickup_id is not null`}
        order by service_date desc
        limit 1
      )`,
    })
    .from(units)
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .innerJoin(properties, eq(properties.id, buildings.propertyId))
    .where(
      and(
        sql`${tokens} <> '{}' and ${tokenizeUnitNumber(units.number)} @> ${tokens}`,
        isAccessibleProperty(properties.id, userId, now),
        propertyId ? eq(properties.id, propertyId) : undefined,
        after &&
          sql`(${properties.name}, ${buildings.sortOrder}, ${units.id}) > (${after.propertyName}, ${after.buildingSortOrder}, ${after.id})`,
      ),
    )
    .orderBy(properties.name, buildings.sortOrder, units.id)
    .limit(limit);
}
