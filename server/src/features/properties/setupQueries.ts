import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { containsText, getSingleRow } from '../../database/sqlHelpers.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { isHistoricalService } from '../schedule/propertyScheduleQueries.ts';
import { getLocalDate } from '../schedule/serviceWindow.ts';
import { isAfterProperty } from './queries.ts';
import type { PropertySortKey, SetupCounts, SetupQuery } from './schemas.ts';

/** Matches the `buildings` rows that an active route covers. */
export const isRoutedBuilding = sql<boolean>`exists (
  select from service_routes
  where service_routes.property_id = buildings.property_id
    and service_routes.archived_at is null
    and buildings.id = any(building_order)
)`;

const isActiveBuilding = sql`buildings.property_id = properties.id and buildings.active`;

const setupCounts = {
  buildingCount: sql<number>`(select count(*)::int from buildings where ${isActiveBuilding})`,
  unitCount: sql<number>`(select coalesce(sum(active_unit_count), 0)::int from buildings where ${isActiveBuilding})`,
  routeCount: sql<number>`(
    select count(*)::int from service_routes
    where service_routes.property_id = properties.id and service_routes.archived_at is null
  )`,
  unroutedBuildingCount: sql<number>`(
    select count(*)::int from buildings where ${isActiveBuilding} and not ${isRoutedBuilding}
  )`,
};

interface SetupFilter extends Pick<SetupQuery, 'status' | 'search' | 'limit'> {
  companyId: string;
  after: PropertySortKey | undefined;
}

function matchesSearch(search: string): SQL | undefined {
  const searchedText = sql`concat_ws(' ', ${properties.name}, ${properties.address}, ${properties.region})`;
  return and(
    ...search.split(/\s+/).map(word => containsText(searchedText, word)),
  );
}

export function selectCountedProperties(
  executor: Executor,
  { companyId, status, search, after, limit }: SetupFilter,
): Promise<{ property: PropertyRow; counts: SetupCounts }[]> {
  return executor
    .select({ property: properties, counts: setupCounts })
    .from(properties)
    .where(
      and(
        eq(properties.companyId, companyId),
        status === 'archived'
          ? isNotNull(properties.archivedAt)
          : isNull(properties.archivedAt),
        search ? matchesSearch(search) : undefined,
        isAfterProperty(after),
      ),
    )
    .orderBy(properties.name, properties.id)
    .limit(limit);
}

export async function selectSetupCounts(
  executor: Executor,
  propertyId: string,
): Promise<SetupCounts> {
  return getSingleRow(
    await executor
      .select(setupCounts)
      .from(properties)
      .where(eq(properties.id, propertyId)),
  );
}

/** An assignment that a porter could have seen counts, because its work may still be offline. */
export async function hasPropertyHistory(
  executor: Executor,
  { id, timezone }: PropertyRow,
  now: Date,
): Promise<boolean> {
  const isHistorical = isHistoricalService(getLocalDate(now, timezone), now);
  const { rows } = await executor.execute<{ hasHistory: boolean }>(sql`
    select exists (select from scheduled_services where property_id = ${id} and ${isHistorical})
      or exists (select from issues where property_id = ${id})
      or exists (select from messages where property_id = ${id})
      or exists (select from resident_contacts where property_id = ${id})
      as "hasHistory"
  `);
  return getSingleRow(rows).hasHistory;
}

export type SetupProgress = {
  /** An active property; one with units when there is any. */
  propertyId: string | null;
  hasUnits: boolean;
  hasPorter: boolean;
  hasRoute: boolean;
};

export async function selectSetupProgress(
  executor: Executor,
  companyId: string,
): Promise<SetupProgress> {
  const { rows } = await executor.execute<SetupProgress>(sql`
    with first_property as (
      select id, exists (
        select from buildings join units on units.building_id = buildings.id and units.active
        where ${isActiveBuilding}
      ) as has_units
      from properties
      where company_id = ${companyId} and archived_at is null
      order by has_units desc, name
      limit 1
    )
    select
      (select id from first_property) as "propertyId",
      exists (select from first_property where has_units) as "hasUnits",
      exists (select from users where company_id = ${companyId} and role = 'porter')
        or exists (select from invitations where company_id = ${companyId} and role = 'porter')
        as "hasPorter",
      exists (
        select from service_routes join properties on properties.id = property_id
        where company_id = ${companyId}
      ) as "hasRoute"
  `);
  return getSingleRow(rows);
}
