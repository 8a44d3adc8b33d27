import {
  addHours,
  addMinutes,
  max,
  roundToNearestMinutes,
  subMinutes,
  subSeconds,
} from 'date-fns';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Executor } from '../../src/database/connection.ts';
import {
  scheduledServices,
  serviceRoutes,
} from '../../src/database/schema/schedule.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import {
  getLocalDate,
  getZonedInstant,
} from '../../src/features/schedule/serviceWindow.ts';
import { snapshotService } from '../../src/features/snapshots/service.ts';
import type { SeededCompany } from './seedCompany.ts';
import {
  HISTORY_DAY_COUNT,
  listUnitNumbers,
  type PropertyDefinition,
} from './seedProperty.ts';
import { seedShift, type ShiftPlan } from './seedShift.ts';

type ScheduledService = typeof scheduledServices.$inferSelect;

/** Keyed by `<property name>:<days ago>`. */
const INCIDENTS: Record<
  string,
  'missed' | 'cancelled' | 'auto_closed' | 'incomplete'
> = {
  'Juniper Flats:19': 'missed',
  'Juniper Flats:11': 'cancelled',
  'Stonegate:11': 'cancelled',
  'Harbor Point:3': 'auto_closed',
  'The Marlowe:5': 'incomplete',
};

interface PropertyContext {
  transaction: Executor;
  company: SeededCompany;
  definition: PropertyDefinition;
  buildingIds: string[];
}

/** Divides the route's buildings evenly among the porters. */
function divideRoute(
  { company, definition, buildingIds }: PropertyContext,
  porterEmails: string[],
) {
  const buildingCount = buildingIds.length / porterEmails.length;
  return porterEmails.map((email, index) => ({
    porterId: company.getUserId(email),
    location: definition,
    buildingIds: buildingIds.slice(
      index * buildingCount,
      (index + 1) * buildingCount,
    ),
    unitCount: buildingCount * listUnitNumbers(definition).length,
    // An arbitrary but constant speed for each porter.
    unitsPerMinute: 1.6 + (email.charCodeAt(0) % 7) / 10,
  }));
}

async function seedPastService(
  context: PropertyContext,
  service: ScheduledService,
  daysAgo: number,
): Promise<void> {
  const { transaction, definition } = context;
  const incident = INCIDENTS[`${definition.name}:${daysAgo}`];
  if (incident === 'cancelled') {
    await transaction
      .update(scheduledServices)
      .set({
        cancelledAt: addHours(service.windowStartAt, -5),
        cancelReason: 'Ice storm',
      })
      .where(eq(scheduledServices.id, service.id));
    return;
  }
  await snapshotService(transaction, service);
  if (incident === 'missed') {
    return;
  }
  for (const share of divideRoute(context, definition.porterEmails)) {
    const clockInAt = addMinutes(
      service.windowStartAt,
      ((daysAgo * 7 + share.unitCount) % 23) - 5,
    );
    const doneCount = Math.round(
      share.unitCount * (incident === 'incomplete' ? 0.9 : 1),
    );
    const slowdownFactor = 1 + daysAgo / 300 + ((daysAgo * 5) % 9) / 100;
    await seedShift(transaction, {
      ...share,
      service,
      status: incident === 'auto_closed' ? 'auto_closed' : 'closed',
      clockInAt,
      lastActivityAt: addMinutes(
        clockInAt,
        (doneCount / share.unitsPerMinute) * slowdownFactor,
      ),
      doneCount,
      skipRate: 0.012 + (0.022 * daysAgo) / HISTORY_DAY_COUNT,
    });
  }
}

/** Moves today's window to the current hour, so that work is in progress whenever the seed runs. */
async function seedCurrentService(
  context: PropertyContext,
  service: ScheduledService,
  now: Date,
): Promise<void> {
  const { transaction, company, definition } = context;
  if (!definition.today) {
    return;
  }
  const windowStartAt = max([
    roundToNearestMinutes(subMinutes(now, 45), {
      nearestTo: 30,
      roundingMethod: 'floor',
    }),
    getZonedInstant(service.serviceDate, '00:00', company.timezone),
  ]);
  await transaction
    .update(scheduledServices)
    .set({ windowStartAt, windowEndAt: addHours(windowStartAt, 3) })
    .where(eq(scheduledServices.id, service.id));
  await snapshotService(transaction, service);

  const { doneFraction, porterEmails } = definition.today;
  const status: ShiftPlan['status'] = doneFraction === 1 ? 'closed' : 'open';
  for (const share of divideRoute(context, porterEmails)) {
    await seedShift(transaction, {
      ...share,
      service,
      status,
      clockInAt: windowStartAt,
      lastActivityAt: max([windowStartAt, subSeconds(now, 30)]),
      doneCount: Math.round(share.unitCount * doneFraction),
      skipRate: status === 'open' ? 0.02 : 0,
    });
  }
}

/** Fills the property's schedule with work, up to and including today. */
export async function seedServices(
  transaction: Executor,
  company: SeededCompany,
  definition: PropertyDefinition & { id: string },
  now: Date,
): Promise<void> {
  const route = getSingleRow(
    await transaction
      .select()
      .from(serviceRoutes)
      .where(eq(serviceRoutes.propertyId, definition.id)),
  );
  const services = await transaction
    .select()
    .from(scheduledServices)
    .where(
      and(
        eq(scheduledServices.serviceRouteId, route.id),
        lte(scheduledServices.serviceDate, getLocalDate(now, company.timezone)),
      ),
    )
    .orderBy(desc(scheduledServices.serviceDate));
  const context = {
    transaction,
    company,
    definition,
    buildingIds: route.buildingOrder,
  };
  for (const [daysAgo, service] of services.entries()) {
    await (daysAgo === 0
      ? seedCurrentService(context, service, now)
      : seedPastService(context, service, daysAgo));
  }
}
