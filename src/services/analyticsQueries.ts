import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DateRange } from '../domain';
import type { RequestParams, Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApi, useUserServices } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type Analytics = Schemas['Analytics'];
export type AnalyticsFigures = Schemas['AnalyticsFigures'];
export type AnalyticsGroup = Schemas['AnalyticsGroup'];
export type Measure = keyof Analytics['series'];
export type AnalyticsFilter = NonNullable<
  RequestParams<'get', '/analytics'>['query']
>;
export type Grouping = 'date' | 'property' | 'porter' | 'region';

type BreakdownQuery = AnalyticsFilter & { groupBy: Grouping };

export function useAnalytics(
  query: AnalyticsFilter,
): UseQueryResult<Analytics> {
  const api = useApi();
  return useQuery({
    queryKey: ['analytics', 'summary', query],
    queryFn: ({ signal }) =>
      readData(api.GET('/analytics', { params: { query }, signal })),
  });
}

export function useAnalyticsBreakdown(
  query: BreakdownQuery,
): UseQueryResult<Schemas['AnalyticsBreakdown']> {
  const api = useApi();
  return useQuery({
    queryKey: ['analytics', 'breakdown', query],
    queryFn: ({ signal }) =>
      readData(api.GET('/analytics/breakdown', { params: { query }, signal })),
  });
}

export function useAnalyticsFilterOptions(): UseQueryResult<
  Schemas['AnalyticsFilterOptions']
> {
  const api = useApi();
  return useQuery({
    queryKey: ['analytics', 'filterOptions'],
    queryFn: ({ signal }) =>
      readData(api.GET('/analytics/filter-options', { signal })),
    meta: { additionalTopics: ['properties', 'users'] },
  });
}

/** Returns a function that refetches every analytics query on screen. */
export function useRefreshAnalytics(): () => Promise<void> {
  const { queryClient } = useUserServices();
  return () => queryClient.invalidateQueries({ queryKey: ['analytics'] });
}

export function useShareAnalyticsCsv(): UseMutationResult<
  void,
  Error,
  BreakdownQuery & Record<keyof DateRange, string>
> {
  return useApiMutation([], (api, query) =>
    api.shareFile('/analytics/export', {
      params: { query },
      fileName: `analytics-by-${query.groupBy}-${query.startDate}-to-${query.endDate}.csv`,
      mimeType: 'text/csv',
    }),
  );
}
