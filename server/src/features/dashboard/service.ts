import { groupByKey } from '../../collections.ts';
import type { Dependencies } from '../../dependencies.ts';
import { countDoneUnits } from '../../domain/completion.ts';
import { filterBySearchText } from '../../domain/search.ts';
import { compareUrgency, needsAttention } from '../../domain/serviceStatus.ts';
import type { Page } from '../../http/pagination.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { selectCompany } from '../company/queries.ts';
import {
  selectBuildingCounts,
  selectPropertyCounts,
} from '../progress/queries.ts';
import type { Completion } from '../progress/schemas.ts';
import { summarizeCounts } from '../progress/service.ts';
import { getLocalDate } from '../schedule/serviceWindow.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import * as queries from './queries.ts';
import type {
  Dashboard,
  DashboardFilter,
  DashboardMarker,
  DashboardQuery,
  StatusSummary,
} from './schemas.ts';
import { summarizeStatus } from './serializers.ts';

interface DashboardEntry extends PropertyDate {
  property: queries.DashboardPropertyRow;
  summary: StatusSummary;
  completion: Completion;
}

function groupByProperty<Row extends { propertyId: string }>(
  rows: Row[],
): Map<string, Row[]> {
  return groupByKey(rows, row => row.propertyId);
}

function findEarliestServiceDate(
  properties: queries.DashboardPropertyRow[],
): string | undefined {
  return properties.map(property => property.currentServiceDate).sort()[0];
}

function getSearchableText({ property, summary }: DashboardEntry): string {
  return [
    property.name,
    property.address,
    ...(summary.service?.porterNames ?? []),
    ...summary.activePorters.map(porter => porter.name),
  ].join(' ');
}

/** Loads the entries of the `properties` that match `filter`, most urgent first, in three queries. */
async function loadEntries(
  { database, clock }: Dependencies,
  actor: Actor,
  properties: queries.DashboardPropertyRow[],
  { date, region, search = '' }: DashboardFilter,
): Promise<DashboardEntry[]> {
  // While any property works past midnight, the others stay on that date until their next
  // service starts. Otherwise the totals would include the next date's pending units.
  const earliestDate = findEarliestServiceDate(properties);
  const getCurrentDate = (property: queries.DashboardPropertyRow): string =>
    earliestDate && !property.hasStartedLocalDate
      ? earliestDate
      : property.currentServiceDate;
  const targets = properties
    .filter(property => !region || property.region === region)
    .map(property => ({
      property,
      propertyId: property.id,
      serviceDate: date ?? getCurrentDate(property),
    }));
  const [services, shifts, counts] = await Promise.all([
    queries.selectPropertyServices(database, targets).then(groupByProperty),
    queries.selectPropertyShifts(database, targets).then(groupByProperty),
    selectPropertyCounts(database, targets).then(groupByProperty),
  ]);
  const now = clock.now();
  const entries = targets.map(({ property, propertyId, serviceDate }) => ({
    property,
    propertyId,
    serviceDate,
    completion: summarizeCounts(counts.get(propertyId) ?? []),
    summary: summarizeStatus(
      {
        services: services.get(propertyId) ?? [],
        shifts: shifts.get(propertyId) ?? [],
      },
      actor,
      now,
    ),
  }));
  return filterBySearchText(entries, search, getSearchableText).toSorted(
    (first, second) =>
      compareUrgency(first.summary.status, second.summary.status),
  );
}

function calculateTotals(entries: DashboardEntry[]): Dashboard['totals'] {
  const activePorterIds = entries.flatMap(({ summary }) =>
    summary.activePorters.map(porter => porter.id),
  );
  return {
    ...summarizeCounts(entries.map(entry => entry.completion)),
    propertyCount: entries.length,
    activePorterCount: new Set(activePorterIds).size,
    attentionCount: entries.filter(({ summary }) =>
      needsAttention(summary.status),
    ).length,
  };
}

/** Returns the status and figures of the actor's properties. The number of queries is constant. */
export async function getDashboard(
  dependencies: Dependencies,
  actor: Actor,
  query: DashboardQuery,
): Promise<Dashboard> {
  assertRole(actor, 'admin', 'manager');
  const { database, clock } = dependencies;
  const now = clock.now();
  const properties = await queries.selectDashboardProperties(
    database,
    actor.userId,
    now,
    query.date,
  );
  const currentServiceDate =
    findEarliestServiceDate(properties) ??
    getLocalDate(
      now,
      (await selectCompany(database, actor.companyId)).timezone,
    );
  const entries = await loadEntries(dependencies, actor, properties, query);
  const listedEntries = entries.slice(0, query.limit);
  const buildings = groupByProperty(
    await selectBuildingCounts(database, listedEntries),
  );
  return {
    serviceDate: query.date ?? currentServiceDate,
    currentServiceDate,
    regions: [
      ...new Set(properties.flatMap(property => property.region ?? [])),
    ].sort(),
    totals: calculateTotals(entries),
    items: listedEntries.map(
      ({ property, serviceDate, summary, completion }) => ({
        id: property.id,
        name: property.name,
        address: property.address,
        timezone: property.timezone,
        serviceDate,
        ...summary,
        ...completion,
        buildings: (buildings.get(property.id) ?? []).map(building => ({
          label: building.label,
          unitCount: building.unitCount,
          doneCount: countDoneUnits(building),
        })),
      }),
    ),
  };
}

export async function listDashboardMarkers(
  dependencies: Dependencies,
  actor: Actor,
  filter: DashboardFilter,
): Promise<Page<DashboardMarker>> {
  assertRole(actor, 'admin', 'manager');
  const { database, clock } = dependencies;
  const properties = await queries.selectDashboardProperties(
    database,
    actor.userId,
    clock.now(),
    filter.date,
  );
  const entries = await loadEntries(dependencies, actor, properties, filter);
  const items = entries.map(
    ({ property, serviceDate, summary, completion }) => ({
      id: property.id,
      name: property.name,
      lat: property.lat,
      lng: property.lng,
      serviceDate,
      status: summary.status,
      completionPct: completion.completionPct,
    }),
  );
  return { items, nextCursor: null };
}
