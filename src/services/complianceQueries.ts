import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DateRange } from '../domain';
import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type ComplianceSummary = Schemas['ComplianceSummary'];

export function useCompliance(
  id: string,
  range: DateRange,
): UseQueryResult<ComplianceSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['compliance', id, range],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/properties/{id}/compliance', {
          params: { path: { id }, query: range },
          signal,
        }),
      ),
    meta: { propertyId: id, additionalTopics: ['issues'] },
  });
}

export function useShareComplianceCsv(
  id: string,
): UseMutationResult<void, Error, DateRange> {
  return useApiMutation([], (api, range) =>
    api.shareFile('/properties/{id}/compliance.csv', {
      params: { path: { id }, query: { ...range } },
      fileName: `compliance-${range.startDate}-to-${range.endDate}.csv`,
      mimeType: 'text/csv',
    }),
  );
}
