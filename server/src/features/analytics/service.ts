import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { countCalendarDays } from '../../domain/dateRanges.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';
import { TREND_DAY_COUNT } from '../../domain/trend.ts';
import { assertValidDateRange } from '../../http/dateRange.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { selectCompany } from '../company/queries.ts';
import { getLocalDate } from '../schedule/serviceWindow.ts';
import { getCompanyUser } from '../users/service.ts';
import {
  buildSeries,
  calculateFigures,
  calculateRangeTotals,
} from './figures.ts';
import * as queries from './queries.ts';
import type {
  Analytics,
  AnalyticsFilter,
  Breakdown,
  BreakdownQuery,
  FigureGroup,
  FilterOptions,
  Grouping,
} from './schemas.ts';

async function getDefaultEndDate(
  executor: Executor,
  companyId: string,
  now: Date,
): Promise<string> {
  const { timezone } = await selectCompany(executor, companyId);
  const today = getLocalDate(now, timezone);
  const scope = { companyId, startDate: today, endDate: today, now };
  return (await queries.hasEndedService(executor, scope))
    ? today
    : addServiceDays(today, -1);
}

async function resolveScope(
  dependencies: Dependencies,
  actor: Actor,
  filter: AnalyticsFilter,
): Promise<queries.AnalyticsScope> {
  const { database, clock } = dependencies;
  const { companyId } = actor;
  const now = clock.now();
  if (filter.propertyId) {
    await getAccessibleProperty(dependencies, actor, filter.propertyId);
  }
  if (filter.porterId) {
    await getCompanyUser(database, actor, filter.porterId);
  }
  const endDate =
    filter.endDate ?? (await getDefaultEndDate(database, companyId, now));
  const startDate =
    filter.startDate ?? addServiceDays(endDate, 1 - filter.dayCount);
  assertValidDateRange({ startDate, endDate });
  return { ...filter, companyId, startDate, endDate, now };
}

async function listFigureGroups(
  executor: Executor,
  scope: queries.AnalyticsScope,
  grouping: Grouping,
): Promise<FigureGroup[]> {
  const [unitCounts, routeTimes] = await Promise.all([
    grouping === 'porter' || scope.porterId
      ? queries.selectPorterUnitCounts(executor, scope, grouping)
      : queries.selectServiceUnitCounts(executor, scope, grouping),
    queries.selectRouteTimes(executor, scope, grouping),
  ]);
  const routeTimesByKey = new Map(routeTimes.map(row => [row.key, row]));
  return unitCounts.map(({ key, name, ...counts }) => ({
    key,
    name,
    figures: calculateFigures([{ ...counts, ...routeTimesByKey.get(key) }]),
  }));
}

/** Returns the totals of a date range and of the equally long range before it, with each measure's series. */
export async function getAnalytics(
  dependencies: Dependencies,
  actor: Actor,
  filter: AnalyticsFilter,
): Promise<Analytics> {
  const scope = await resolveScope(dependencies, actor, filter);
  const { startDate, endDate } = scope;
  const dayCount = countCalendarDays(scope);
  const loadedDayCount = Math.max(2 * dayCount, TREND_DAY_COUNT);
  const dateGroups = await listFigureGroups(
    dependencies.database,
    { ...scope, startDate: addServiceDays(endDate, 1 - loadedDayCount) },
    'date',
  );
  return {
    startDate,
    endDate,
    totals: calculateRangeTotals(dateGroups, scope),
    previousTotals: calculateRangeTotals(dateGroups, {
      startDate: addServiceDays(startDate, -dayCount),
      endDate: addServiceDays(startDate, -1),
    }),
    series: {
      completionPct: buildSeries(dateGroups, 'completionPct', scope),
      averageRouteMs: buildSeries(dateGroups, 'averageRouteMs', scope),
      unitsPerHour: buildSeries(dateGroups, 'unitsPerHour', scope),
    },
  };
}

export async function getBreakdown(
  dependencies: Dependencies,
  actor: Actor,
  { groupBy, ...filter }: BreakdownQuery,
): Promise<Breakdown> {
  const scope = await resolveScope(dependencies, actor, filter);
  const items = await listFigureGroups(dependencies.database, scope, groupBy);
  return { startDate: scope.startDate, endDate: scope.endDate, items };
}

export function getFilterOptions(
  { database }: Dependencies,
  actor: Actor,
): Promise<FilterOptions> {
  return queries.selectFilterOptions(database, actor.companyId);
}
