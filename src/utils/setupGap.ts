import type { Schemas } from '../types/api';

export type SetupGap = 'noUnits' | 'noRoute' | 'unroutedBuildings';

/** Returns what keeps all or part of an active property from being serviced. */
export function findSetupGap(
  property: Schemas['PropertySummary'],
): SetupGap | null {
  if (property.archivedAt) {
    return null;
  }
  if (property.unitCount === 0) {
    return 'noUnits';
  }
  if (property.routeCount === 0) {
    return 'noRoute';
  }
  return property.unroutedBuildingCount > 0 ? 'unroutedBuildings' : null;
}
