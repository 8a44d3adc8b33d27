import { randomUUID } from 'node:crypto';
import { addHours, subHours, subMinutes } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../src/database/connection.ts';
import { pickups } from '../../src/database/schema/pickups.ts';
import { properties } from '../../src/database/schema/properties.ts';
import { returnVisits } from '../../src/database/schema/returnVisits.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { addServiceDays } from '../../src/domain/serviceDates.ts';
import type { Pickup } from '../../src/features/pickups/schemas.ts';
import { getLocalDate } from '../../src/features/schedule/serviceWindow.ts';
import type { SeededCompany } from './seedCompany.ts';

/** About 420 m to the north. */
const OFF_SITE_LAT_OFFSET = 0.0038;

type SeededPickup = Pickup & { propertyId: string };

interface SeedContext {
  transaction: Executor;
  company: SeededCompany;
  now: Date;
}

/** Returns the collected pickup at `index` of the property's previous service date. */
async function selectPreviousPickup(
  { transaction, company, now }: SeedContext,
  propertyName: string,
  index: number,
): Promise<SeededPickup> {
  const serviceDate = addServiceDays(getLocalDate(now, company.timezone), -1);
  const { pickup, propertyId } = getSingleRow(
    await transaction
      .select({ pickup: pickups, propertyId: properties.id })
      .from(pickups)
      .innerJoin(shifts, eq(shifts.id, pickups.shiftId))
      .innerJoin(properties, eq(properties.id, shifts.propertyId))
      .where(
        and(
          eq(properties.name, propertyName),
          eq(shifts.serviceDate, serviceDate),
          eq(pickups.status, 'collected'),
        ),
      )
      .orderBy(pickups.capturedAt)
      .offset(index)
      .limit(1),
  );
  return { ...pickup, propertyId };
}

async function updatePickup(
  { transaction }: SeedContext,
  { id }: Pickup,
  values: Partial<Pickup>,
): Promise<void> {
  await transaction.update(pickups).set(values).where(eq(pickups.id, id));
}

async function seedAnomalies(context: SeedContext): Promise<void> {
  const withoutFix = await selectPreviousPickup(context, 'Harbor Point', 3);
  await updatePickup(context, withoutFix, {
    lat: null,
    lng: null,
    accuracyM: null,
    anomalyCodes: ['no_location_fix'],
  });

  const delayed = await selectPreviousPickup(context, 'Harbor Point', 9);
  await updatePickup(context, delayed, {
    receivedAt: addHours(delayed.capturedAt, 7),
    anomalyCodes: ['late_upload'],
  });

  const offSite = await selectPreviousPickup(context, 'Harbor Point', 0);
  const lat = Number(offSite.lat) + OFF_SITE_LAT_OFFSET;
  await updatePickup(context, offSite, { lat, anomalyCodes: ['off_site'] });
  await context.transaction
    .update(shifts)
    .set({ clockInLat: lat, clockInAnomalyCodes: ['off_site'] })
    .where(eq(shifts.id, offSite.shiftId));
}

/** Adds the no-bin revision that preceded a pickup whose bin was put out late. */
async function seedCorrection(
  context: SeedContext,
  pickup: Pickup,
): Promise<void> {
  const capturedAt = subMinutes(pickup.capturedAt, 4);
  await context.transaction.insert(pickups).values({
    ...pickup,
    id: randomUUID(),
    status: 'no_bin',
    reason: 'nothing_at_door',
    photoKey: null,
    capturedAt,
    receivedAt: capturedAt,
  });
  await updatePickup(context, pickup, { revision: pickup.revision + 1 });
}

async function seedReturnVisits(context: SeedContext): Promise<void> {
  const { transaction, company, now } = context;
  const closingPickup = await selectPreviousPickup(context, 'Alder Creek', 12);
  const lastPickup = await selectPreviousPickup(context, 'Harbor Point', 20);
  await transaction.insert(returnVisits).values([
    {
      unitId: closingPickup.unitId,
      propertyId: closingPickup.propertyId,
      requesterId: company.getUserId('morgan@aldercreek.example'),
      note: 'The resident says a second bag was left beside the door.',
      requestedAt: subHours(closingPickup.capturedAt, 9),
      pickupId: closingPickup.id,
    },
    {
      unitId: lastPickup.unitId,
      propertyId: lastPickup.propertyId,
      requesterId: company.getUserId('priya@harborpoint.example'),
      note: 'The bin went out late. Please stop by again before you leave.',
      requestedAt: now,
    },
  ]);
}

/** Adds anomalies, corrections and return visits. No unit's result changes. */
export async function seedOperations(
  transaction: Executor,
  company: SeededCompany,
  now: Date,
): Promise<void> {
  const context = { transaction, company, now };
  await seedAnomalies(context);
  await seedReturnVisits(context);
  for (const index of [12, 40]) {
    await seedCorrection(
      context,
      await selectPreviousPickup(context, 'Alder Creek', index),
    );
  }
}
