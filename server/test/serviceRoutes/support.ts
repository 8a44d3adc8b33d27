import { WEEKDAYS } from '../../src/domain/schedule.ts';
import type { ServiceRouteInput } from '../../src/features/serviceRoutes/schemas.ts';
import type { createScenario } from '../support/scenarios.ts';
import type { TestResponse } from '../support/testClient.ts';

type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type RouteOverrides = Partial<ServiceRouteInput> & {
  porterIds?: string[];
};

/** Without `overrides`, equals the scenario's daily route. */
export function buildRouteInput(
  { route, porter }: Scenario,
  {
    porterIds = [porter.id],
    serviceDays = WEEKDAYS,
    ...overrides
  }: RouteOverrides = {},
): ServiceRouteInput {
  const { name, buildingOrder, windowStart, windowEnd } = route;
  const defaultPorters = serviceDays.map(weekday => ({ weekday, porterIds }));
  return {
    name,
    buildingOrder,
    windowStart,
    windowEnd,
    serviceDays,
    defaultPorters,
    ...overrides,
  };
}

export function putRoute(
  scenario: Scenario,
  overrides?: RouteOverrides,
): Promise<TestResponse> {
  return scenario.admin.client.put(
    `/routes/${scenario.route.id}`,
    buildRouteInput(scenario, overrides),
  );
}

export function postRoute(
  scenario: Scenario,
  overrides?: RouteOverrides,
): Promise<TestResponse> {
  return scenario.admin.client.post(
    `/properties/${scenario.property.id}/routes`,
    buildRouteInput(scenario, overrides),
  );
}
