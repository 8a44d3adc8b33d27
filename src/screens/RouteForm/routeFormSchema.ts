import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { WEEKDAYS } from '../../domain';
import type {
  ServiceRoute,
  ServiceRouteInput,
} from '../../services/serviceRouteQueries';
import type { Building } from '../../services/unitSetupQueries';
import { nameSchema } from '../../utils/fieldSchemas';

const SUNDAY_THROUGH_THURSDAY = [0, 1, 2, 3, 4];

export interface RouteFormValues extends Omit<
  ServiceRouteInput,
  'defaultPorters'
> {
  /** Has an entry for every weekday, so that switching a service day off and on keeps its porters. */
  porterIdsByWeekday: string[][];
}

export interface RouteFieldProps {
  control: Control<RouteFormValues, unknown, ServiceRouteInput>;
}

export function createRouteSchema(
  t: TFunction<'schedule'>,
): z.ZodType<ServiceRouteInput, RouteFormValues> {
  return z
    .object({
      name: nameSchema,
      buildingOrder: z.array(z.string()).min(1, t('form.buildingsRequired')),
      serviceDays: z.array(z.number()).min(1, t('form.daysRequired')),
      windowStart: z.string(),
      windowEnd: z.string(),
      porterIdsByWeekday: z.array(z.array(z.string())),
    })
    .transform(({ porterIdsByWeekday, ...fields }) => ({
      ...fields,
      defaultPorters: fields.serviceDays.map(weekday => ({
        weekday,
        porterIds: porterIdsByWeekday[weekday] ?? [],
      })),
    }));
}

/** Returns the porters of the service days when all have the same ones, otherwise undefined. */
export function findSharedPorterIds({
  serviceDays,
  porterIdsByWeekday,
}: Pick<RouteFormValues, 'serviceDays' | 'porterIdsByWeekday'>):
  string[] | undefined {
  const [firstIds = [], ...otherIdLists] = serviceDays.map(weekday =>
    [...(porterIdsByWeekday[weekday] ?? [])].sort(),
  );
  return otherIdLists.every(ids => ids.join() === firstIds.join())
    ? firstIds
    : undefined;
}

/** A new route covers the buildings that no route covers yet, or all when there are none. */
export function getNewRouteValues(
  name: string,
  buildings: Building[],
): RouteFormValues {
  const activeBuildings = buildings.filter(building => building.active);
  const unroutedBuildings = activeBuildings.filter(
    building => !building.isRouted,
  );
  const routeBuildings =
    unroutedBuildings.length > 0 ? unroutedBuildings : activeBuildings;
  return {
    name,
    buildingOrder: routeBuildings.map(building => building.id),
    serviceDays: SUNDAY_THROUGH_THURSDAY,
    windowStart: '20:00',
    windowEnd: '23:00',
    porterIdsByWeekday: WEEKDAYS.map(() => []),
  };
}

export function getStoredRouteValues(
  route: ServiceRoute,
  buildings: Building[],
): RouteFormValues {
  const { name, serviceDays, windowStart, windowEnd, defaultPorters } = route;
  const porterIdsByWeekday = WEEKDAYS.map(
    weekday =>
      defaultPorters.find(entry => entry.weekday === weekday)?.porterIds ?? [],
  );
  const sharedIds = findSharedPorterIds({ serviceDays, porterIdsByWeekday });
  return {
    name,
    serviceDays,
    windowStart,
    windowEnd,
    buildingOrder: route.buildingOrder.filter(id =>
      buildings.some(building => building.id === id),
    ),
    porterIdsByWeekday: porterIdsByWeekday.map(ids => sharedIds ?? ids),
  };
}
