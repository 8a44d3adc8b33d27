import type { Dependencies } from '../../dependencies.ts';
import { getAccessibleProperty } from '../access/service.ts';
import { countFlaggedUnits } from '../archive/resultQueries.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { getCurrentServiceDate } from '../progress/queries.ts';
import { loadProgress } from '../progress/service.ts';
import { serializeProperty } from '../properties/serializers.ts';
import * as queries from './queries.ts';
import type { PropertyOverview } from './schemas.ts';
import {
  serializeService,
  serializeShift,
  summarizeStatus,
} from './serializers.ts';

/** Returns the status, figures, services and shifts of a property. `date` defaults to its current service date. */
export async function getPropertyOverview(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  date?: string,
): Promise<PropertyOverview> {
  assertRole(actor, 'admin', 'manager');
  const { database, clock } = dependencies;
  const now = clock.now();
  const property = await getAccessibleProperty(dependencies, actor, propertyId);
  const currentServiceDate = await getCurrentServiceDate(
    database,
    propertyId,
    now,
  );
  const propertyDate = { propertyId, serviceDate: date ?? currentServiceDate };
  const [progress, services, shifts, overviewShifts, flaggedUnitCount] =
    await Promise.all([
      loadProgress(database, propertyDate),
      queries.selectPropertyServices(database, [propertyDate]),
      queries.selectPropertyShifts(database, [propertyDate]),
      queries.selectOverviewShifts(database, propertyDate),
      actor.role === 'admin' ? countFlaggedUnits(database, propertyDate) : 0,
    ]);
  return {
    property: serializeProperty(property, actor),
    currentServiceDate,
    ...summarizeStatus({ services, shifts }, actor, now),
    ...progress,
    services: services.map(service => serializeService(service, actor)),
    shifts: overviewShifts.map(shift => serializeShift(shift, actor)),
    flaggedUnitCount,
  };
}
