import type { Dependencies } from '../../dependencies.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';
import { requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { getLocalDate } from '../schedule/serviceWindow.ts';
import * as pickupQueries from './pickupQueries.ts';
import * as resultQueries from './resultQueries.ts';
import {
  unitHistorySortKeySchema,
  unitResultSortKeySchema,
  unitSortKeySchema,
  type ArchivePickup,
  type ArchiveUnit,
  type PickupDetail,
  type UnitHistoryEntry,
  type UnitHistoryQuery,
  type UnitMatch,
  type UnitResult,
  type UnitResultQuery,
  type UnitSearchQuery,
} from './schemas.ts';
import { serializePickup } from './serializers.ts';
import * as unitQueries from './unitQueries.ts';

const UNIT_PREFIX_PATTERN = /^(apartment|apt|unidad|unit)\b/i;

/** Replaces the `pickupId` of each row with that pickup, in one query. The caller has checked access. */
export async function attachPickups<Row extends { pickupId: string | null }>(
  dependencies: Dependencies,
  actor: Actor,
  rows: Row[],
): Promise<(Omit<Row, 'pickupId'> & { pickup: ArchivePickup | null })[]> {
  const pickupRows = await pickupQueries.selectPickupsByIds(
    dependencies.database,
    rows.flatMap(row => row.pickupId ?? []),
  );
  const pickupsById = new Map<string | null, ArchivePickup>(
    pickupRows.map(row => [
      row.pickup.id,
      serializePickup(dependencies, actor, row),
    ]),
  );
  return rows.map(({ pickupId, ...row }) => ({
    ...row,
    pickup: pickupsById.get(pickupId) ?? null,
  }));
}

/** Loads a unit whose property `actor` may read. */
export async function getUnit(
  dependencies: Dependencies,
  actor: Actor,
  unitId: string,
): Promise<ArchiveUnit> {
  assertRole(actor, 'admin', 'manager');
  const unit = requireFound(
    await unitQueries.findCompanyUnit(
      dependencies.database,
      actor.companyId,
      unitId,
    ),
    `unit ${unitId}`,
  );
  await getAccessibleProperty(dependencies, actor, unit.propertyId);
  return unit;
}

/** Lists the units with a number, in every building of one property or of all that `actor` may read. */
export async function searchUnits(
  dependencies: Dependencies,
  actor: Actor,
  query: UnitSearchQuery,
): Promise<Page<UnitMatch>> {
  assertRole(actor, 'admin', 'manager');
  if (query.propertyId) {
    await getAccessibleProperty(dependencies, actor, query.propertyId);
  }
  const rows = await unitQueries.selectUnitsByNumber(dependencies.database, {
    ...query,
    number: query.number.replace(UNIT_PREFIX_PATTERN, ''),
    userId: actor.userId,
    now: dependencies.clock.now(),
    after: decodeCursor(query.cursor, unitSortKeySchema),
    limit: query.limit + 1,
  });
  const { items, nextCursor } = buildPage(
    rows,
    query.limit,
    row => row.sortKey,
  );
  const matches = items.map(({ unit, pickupId }) => ({ ...unit, pickupId }));
  return {
    items: await attachPickups(dependencies, actor, matches),
    nextCursor,
  };
}

/** Lists one result for each unit and service date of a property. */
export async function listUnitResults(
  dependencies: Dependencies,
  actor: Actor,
  query: UnitResultQuery,
): Promise<Page<UnitResult>> {
  assertRole(actor, 'admin', 'manager');
  if (query.filter === 'flagged') {
    assertRole(actor, 'admin');
  }
  await getAccessibleProperty(dependencies, actor, query.propertyId);
  const rows = await resultQueries.selectUnitResults(
    dependencies.database,
    { ...query, limit: query.limit + 1 },
    decodeCursor(query.cursor, unitResultSortKeySchema),
    dependencies.clock.now(),
  );
  const { items, nextCursor } = buildPage(
    rows,
    query.limit,
    row => row.sortKey,
  );
  const results = items.map(({ result, pickupId }) => ({
    ...result,
    pickupId,
  }));
  return {
    items: await attachPickups(dependencies, actor, results),
    nextCursor,
  };
}

/** Lists a unit's service dates, latest first, each with every record that porters made. */
export async function listUnitHistory(
  dependencies: Dependencies,
  actor: Actor,
  unitId: string,
  query: UnitHistoryQuery,
): Promise<Page<UnitHistoryEntry>> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const unit = await getUnit(dependencies, actor, unitId);
  const after = decodeCursor(query.cursor, unitHistorySortKeySchema);
  const endDate = after
    ? addServiceDays(after.serviceDate, -1)
    : (query.endDate ?? getLocalDate(now, unit.timezone));
  const rows = await resultQueries.selectUnitHistory(
    database,
    unit,
    { endDate, limit: query.limit + 1 },
    now,
  );
  const { items, nextCursor } = buildPage(
    rows,
    query.limit,
    ({ serviceDate }) => ({ serviceDate }),
  );
  const pickupRows = await pickupQueries.selectPickupsByDates(
    database,
    unitId,
    items.map(item => item.serviceDate),
  );
  const pickups = pickupRows.map(row =>
    serializePickup(dependencies, actor, row),
  );
  return {
    items: items.map(({ pickupId, ...entry }) => ({
      ...entry,
      pickup: pickups.find(pickup => pickup.id === pickupId) ?? null,
      otherPickups: pickups.filter(
        pickup =>
          pickup.serviceDate === entry.serviceDate && pickup.id !== pickupId,
      ),
    })),
    nextCursor,
  };
}

export async function getPickupDetail(
  dependencies: Dependencies,
  actor: Actor,
  pickupId: string,
): Promise<PickupDetail> {
  const { database } = dependencies;
  const row = requireFound(
    await pickupQueries.findCompanyPickup(database, actor.companyId, pickupId),
    `pickup ${pickupId}`,
  );
  const unit = await getUnit(dependencies, actor, row.pickup.unitId);
  const isResult = await pickupQueries.isUnitResult(database, row.pickup);
  return { ...serializePickup(dependencies, actor, row), unit, isResult };
}
