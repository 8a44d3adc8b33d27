import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type PorterHours = Schemas['PorterHours'];
export type TimesheetShift = Schemas['TimesheetShift'];

type HoursExportQuery = {
  date: string;
  groupBy: 'shift' | 'porter';
};

export function useWeeklyHours(
  date: string,
): UseQueryResult<Schemas['WeeklyHours']> {
  const api = useApi();
  return useQuery({
    queryKey: ['hours', 'porters', date],
    queryFn: ({ signal }) =>
      readData(api.GET('/hours', { params: { query: { date } }, signal })),
  });
}

export function useTimesheet(query: {
  date: string;
  porterId: string;
}): UseQueryResult<Schemas['Timesheet']> {
  const api = useApi();
  return useQuery({
    queryKey: ['hours', 'shifts', query],
    queryFn: ({ signal }) =>
      readData(api.GET('/hours/shifts', { params: { query }, signal })),
  });
}

export function useShareHoursCsv(): UseMutationResult<
  void,
  Error,
  HoursExportQuery
> {
  return useApiMutation([], (api, query) =>
    api.shareFile('/hours/export', {
      params: { query },
      fileName: `hours-by-${query.groupBy}-${query.date}.csv`,
      mimeType: 'text/csv',
    }),
  );
}
