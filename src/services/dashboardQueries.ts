import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import type { Page } from './pagination';
import { useApi } from './ServicesProvider';

export type Dashboard = Schemas['Dashboard'];
export type DashboardMarker = Schemas['DashboardMarker'];
export type DashboardProperty = Schemas['DashboardProperty'];
export type OverviewShift = Schemas['OverviewShift'];
export type PropertyOverview = Schemas['PropertyOverview'];

export interface DashboardFilter {
  date?: string;
  region?: string;
  search?: string;
}

export const DASHBOARD_PAGE_SIZE = 30;

/** A service becomes late or idle when time passes, which no event announces. */
const STATUS_REFETCH_INTERVAL_MS = 30_000;
const STATUS_TOPICS = ['properties', 'schedule'] as const;

/** Offline, placeholder data stays on screen, so it must not be of another date or region. */
function hasSameScope(
  filter: DashboardFilter,
  previousFilter: DashboardFilter | undefined,
): boolean {
  return (
    filter.date === previousFilter?.date &&
    filter.region === previousFilter?.region
  );
}

export function useDashboard(
  filter: DashboardFilter,
  limit: number,
): UseQueryResult<Dashboard> {
  const api = useApi();
  const query = { ...filter, limit };
  const isInitialView =
    limit === DASHBOARD_PAGE_SIZE && !Object.values(filter).some(Boolean);
  return useQuery({
    queryKey: ['progress', 'dashboard', query] as const,
    queryFn: ({ signal }) =>
      readData(api.GET('/dashboard', { params: { query }, signal })),
    placeholderData: (previousData, previousQuery) =>
      hasSameScope(filter, previousQuery?.queryKey[2])
        ? previousData
        : undefined,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
    // Every pickup in the company invalidates this query, so a hidden screen must not refetch it.
    subscribed: useIsFocused(),
    meta: { additionalTopics: STATUS_TOPICS, isPersisted: isInitialView },
  });
}

export function useDashboardMarkers(
  query: DashboardFilter,
): UseQueryResult<Page<DashboardMarker>> {
  const api = useApi();
  return useQuery({
    queryKey: ['progress', 'markers', query] as const,
    queryFn: ({ signal }) =>
      readData(api.GET('/dashboard/markers', { params: { query }, signal })),
    placeholderData: (previousData, previousQuery) =>
      hasSameScope(query, previousQuery?.queryKey[2])
        ? previousData
        : undefined,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
    meta: { additionalTopics: STATUS_TOPICS },
  });
}

export function usePropertyOverview(
  id: string,
  date: string | undefined,
): UseQueryResult<PropertyOverview> {
  const api = useApi();
  return useQuery({
    queryKey: ['progress', 'overview', id, date],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/properties/{id}/overview', {
          params: { path: { id }, query: { date } },
          signal,
        }),
      ),
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
    meta: { propertyId: id, additionalTopics: STATUS_TOPICS },
  });
}
