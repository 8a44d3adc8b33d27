import type { CurrentAssignment } from '../../sync/assignmentOverlay';
import type { QueuedProperty, QueuedUnit } from '../../sync/queueItem';
import type { RootStackParamList } from '../../types/navigation';

export type ReportParams = RootStackParamList['ReportIssue'];

export interface ReportLocation {
  property: QueuedProperty | null;
  unit: QueuedUnit | null;
}

/** Two routes can share a property or a unit. */
function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

export function listProperties(
  assignments: CurrentAssignment[],
): QueuedProperty[] {
  return removeDuplicates(assignments.map(({ property }) => property));
}

export function listPropertyUnits(
  assignments: CurrentAssignment[],
  propertyId: string | undefined,
): QueuedUnit[] {
  return removeDuplicates(
    assignments
      .filter(({ property }) => property.id === propertyId)
      .flatMap(({ buildings }) => buildings.flatMap(({ units }) => units)),
  );
}

/** Without `propertyId`, selects the property of the open shift or the porter's only property. */
export function getInitialLocation(
  assignments: CurrentAssignment[],
  { propertyId, unitId }: ReportParams,
): ReportLocation {
  const properties = listProperties(assignments);
  const selectedId =
    propertyId ??
    assignments.find(({ openShift }) => openShift)?.property.id ??
    (properties.length === 1 ? properties[0]?.id : undefined);
  return {
    property: properties.find(({ id }) => id === selectedId) ?? null,
    unit:
      listPropertyUnits(assignments, selectedId).find(
        ({ id }) => id === unitId,
      ) ?? null,
  };
}

export function matchesParams(
  { property, unit }: ReportLocation,
  { propertyId = property?.id, unitId = unit?.id }: ReportParams,
): boolean {
  return propertyId === property?.id && unitId === unit?.id;
}
