import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RequestParams, Schemas } from '../types/api';
import { readData, type ApiClient } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type Issue = Schemas['Issue'];
export type IssueDetail = Schemas['IssueDetail'];
export type IssueFilter = NonNullable<
  RequestParams<'get', '/issues/export'>['query']
>;

type IssueMutation<Variables> = UseMutationResult<void, Error, Variables>;

function getDetailQueryKey(id: string): string[] {
  return ['issues', 'detail', id];
}

export function useIssues(
  filter: IssueFilter,
  { isPersisted = false } = {},
): PagedQueryResult<Issue> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['issues', 'list', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/issues', {
          params: { query: { ...filter, cursor } },
          signal,
        }),
      ),
    meta: { isPersisted, propertyId: filter.propertyId },
  });
}

export function useIssue(
  id: string,
  { enabled }: { enabled: boolean },
): UseQueryResult<IssueDetail> {
  const api = useApi();
  return useQuery({
    queryKey: getDetailQueryKey(id),
    queryFn: ({ signal }) =>
      readData(api.GET('/issues/{id}', { params: { path: { id } }, signal })),
    enabled,
  });
}

export function useIssueCounts(): UseQueryResult<Schemas['IssueCounts']> {
  const api = useApi();
  return useQuery({
    queryKey: ['issues', 'counts'],
    queryFn: ({ signal }) => readData(api.GET('/issues/counts', { signal })),
  });
}

/** Shows the issue of the response at once, before the refetch. */
function useIssueMutation<Variables = void>(
  sendRequest: (
    api: ApiClient,
    variables: Variables,
  ) => Promise<{ data?: IssueDetail }>,
): IssueMutation<Variables> {
  const queryClient = useQueryClient();
  return useApiMutation(['issues', 'notifications'], async (api, variables) => {
    const issue = await readData(sendRequest(api, variables));
    queryClient.setQueryData(getDetailQueryKey(issue.id), issue);
  });
}

export function useAcknowledgeIssue(id: string): IssueMutation<void> {
  return useIssueMutation(api =>
    api.POST('/issues/{id}/acknowledge', { params: { path: { id } } }),
  );
}

export function useRecordIssueOutcome(
  id: string,
): IssueMutation<Schemas['IssueOutcomeInput']> {
  return useIssueMutation((api, body) =>
    api.PUT('/issues/{id}/outcome', { params: { path: { id } }, body }),
  );
}

export function useResolveIssue(id: string): IssueMutation<{ note: string }> {
  return useIssueMutation((api, body) =>
    api.POST('/issues/{id}/resolve', { params: { path: { id } }, body }),
  );
}

export function useBulkIssueAction(
  action: 'acknowledge' | 'resolve',
): UseMutationResult<{ changedCount: number }, Error, string[]> {
  return useApiMutation(['issues', 'notifications'], (api, issueIds) =>
    readData(api.POST(`/issues/${action}`, { body: { issueIds } })),
  );
}

export function useExportIssues(): IssueMutation<IssueFilter> {
  return useApiMutation([], (api, query) =>
    api.shareFile('/issues/export', {
      params: { query },
      fileName: 'issues.csv',
      mimeType: 'text/csv',
    }),
  );
}
