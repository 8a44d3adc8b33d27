import {
  useInfiniteQuery,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getReportFileName } from '../domain';
import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

const LISTED_FAILURE_COUNT = 5;

export type NightlyReport = Schemas['NightlyReport'];
export type ReportDelivery = Schemas['ReportDelivery'];

export interface ReportFilter {
  propertyId?: string;
  date?: string;
}

export function useReports(
  filter: ReportFilter,
): PagedQueryResult<NightlyReport> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['reports', 'list', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/reports', {
          params: { query: { ...filter, cursor } },
          signal,
        }),
      ),
    meta: { propertyId: filter.propertyId, additionalTopics: ['properties'] },
  });
}

export function useReportFailures(
  propertyId: string | undefined,
): UseQueryResult<{ items: Schemas['ReportFailure'][] }> {
  const api = useApi();
  const query = { propertyId, limit: LISTED_FAILURE_COUNT };
  return useQuery({
    queryKey: ['reports', 'failures', query],
    queryFn: ({ signal }) =>
      readData(api.GET('/report-failures', { params: { query }, signal })),
    meta: { propertyId },
  });
}

export function useShareReportPdf(): UseMutationResult<
  void,
  Error,
  NightlyReport
> {
  return useApiMutation([], (api, report) =>
    api.shareFile('/reports/{id}/pdf', {
      params: { path: { id: report.id } },
      fileName: getReportFileName(report),
      mimeType: 'application/pdf',
    }),
  );
}

export function useResendReport(
  id: string,
): UseMutationResult<void, Error, string> {
  return useApiMutation(['reports'], async (api, managerId) => {
    await api.POST('/reports/{id}/resend', {
      params: { path: { id } },
      body: { managerId },
    });
  });
}

export function useRetryReportFailure(): UseMutationResult<
  void,
  Error,
  string
> {
  return useApiMutation(['reports'], async (api, id) => {
    await api.POST('/report-failures/{id}/retry', { params: { path: { id } } });
  });
}
