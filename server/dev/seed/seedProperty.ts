import type { Executor } from '../../src/database/connection.ts';
import {
  buildings,
  properties,
  propertyManagers,
  units,
} from '../../src/database/schema/properties.ts';
import {
  defaultPorters,
  serviceRoutes,
} from '../../src/database/schema/schedule.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { addServiceDays } from '../../src/domain/serviceDates.ts';
import { extendRouteSchedule } from '../../src/features/schedule/generationService.ts';
import { getLocalDate } from '../../src/features/schedule/serviceWindow.ts';
import type propertyDefinitions from './properties.json';
import type { SeededCompany } from './seedCompany.ts';

export const HISTORY_DAY_COUNT = 28;
const SERVICE_DAYS = [0, 1, 2, 3, 4, 5, 6];

export type PropertyDefinition = (typeof propertyDefinitions)[number];

/** Returns the unit numbers of one building: 101, 102, ..., 201, ... */
export function listUnitNumbers({
  floorCount,
  unitsPerFloor,
}: PropertyDefinition): string[] {
  return Array.from({ length: floorCount * unitsPerFloor }, (_, index) => {
    const floor = Math.floor(index / unitsPerFloor) + 1;
    return String(floor * 100 + (index % unitsPerFloor) + 1);
  });
}

/** Creates a property with its units, its route and a schedule that starts in the past. Returns its id. */
export async function seedProperty(
  transaction: Executor,
  company: SeededCompany,
  definition: PropertyDefinition,
  now: Date,
): Promise<string> {
  const { id: propertyId } = getSingleRow(
    await transaction
      .insert(properties)
      .values({
        ...definition,
        companyId: company.id,
        timezone: company.timezone,
      })
      .returning(),
  );
  await transaction
    .insert(propertyManagers)
    .values({ propertyId, userId: company.getUserId(definition.managerEmail) });

  const buildingRows = await transaction
    .insert(buildings)
    .values(
      definition.buildingLabels.map((label, sortOrder) => ({
        propertyId,
        label,
        sortOrder,
      })),
    )
    .returning();
  const buildingOrder = buildingRows.map(building => building.id);
  const unitNumbers = listUnitNumbers(definition);
  await transaction.insert(units).values(
    buildingOrder.flatMap(buildingId =>
      unitNumbers.map((number, sortOrder) => ({
        buildingId,
        number,
        sortOrder,
      })),
    ),
  );

  const route = {
    propertyId,
    name: 'Evening route',
    buildingOrder,
    serviceDays: SERVICE_DAYS,
    windowStart: definition.windowStart,
    windowEnd: definition.windowEnd,
    generatedThroughDate: addServiceDays(
      getLocalDate(now, company.timezone),
      -HISTORY_DAY_COUNT - 1,
    ),
  };
  const { id: serviceRouteId } = getSingleRow(
    await transaction.insert(serviceRoutes).values(route).returning(),
  );
  const porterIds = definition.porterEmails.map(company.getUserId);
  await transaction
    .insert(defaultPorters)
    .values(
      porterIds.flatMap(porterId =>
        SERVICE_DAYS.map(weekday => ({ serviceRouteId, weekday, porterId })),
      ),
    );
  await extendRouteSchedule(transaction, serviceRouteId, now);
  return propertyId;
}
