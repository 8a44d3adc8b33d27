import { filterBySearchText } from '../../domain';
import type { RouteBuilding, RouteUnit } from '../../sync/assignmentOverlay';
import { needsVisit } from '../../utils/routeProgress';

/** The overlay's own objects, whose identity lets the list skip unchanged rows. */
export type RouteRow = RouteBuilding | RouteUnit;

export interface RouteView {
  isReversed: boolean;
  isPendingOnly: boolean;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export function isBuildingRow(row: RouteRow): row is RouteBuilding {
  return 'units' in row;
}

/** A search ignores `isPendingOnly`, so that it also finds a unit to correct. */
function filterUnits(
  units: readonly RouteUnit[],
  { isPendingOnly, searchText }: RouteView,
): readonly RouteUnit[] {
  if (searchText) {
    return filterBySearchText(units, searchText, unit => unit.number);
  }
  return isPendingOnly ? units.filter(needsVisit) : units;
}

/** Returns each building that has a matching unit, followed by those units. */
export function buildRouteRows(
  buildings: readonly RouteBuilding[],
  view: RouteView,
): RouteRow[] {
  function applyOrder<Item>(items: readonly Item[]): readonly Item[] {
    return view.isReversed ? [...items].reverse() : items;
  }

  return applyOrder(buildings).flatMap(building => {
    const units = applyOrder(filterUnits(building.units, view));
    return units.length > 0 ? [building, ...units] : [];
  });
}
