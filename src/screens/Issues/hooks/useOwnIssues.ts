import { useMemo } from 'react';

import { useLocalIssues } from '../../../hooks/useLocalIssues';
import { useIssues, type Issue } from '../../../services/issueQueries';
import type { PagedQueryResult } from '../../../services/pagination';
import type { DisplayedIssue } from '../../../types/issues';

type OwnIssuesQuery = Omit<PagedQueryResult<Issue>, 'data'> & {
  data: { pages: { items: DisplayedIssue[] }[] } | undefined;
};

/** Returns the porter's reports: those that the server has not listed yet, then the fetched ones. */
export function useOwnIssues(): OwnIssuesQuery {
  const query = useIssues({}, { isPersisted: true });
  const listedIssues = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );
  const localIssues = useLocalIssues(listedIssues);

  const data = useMemo(() => {
    // A synced report that is older than the loaded pages arrives with a later page.
    const cutoffAt = query.hasNextPage ? listedIssues?.at(-1)?.createdAt : null;
    const items = [
      ...localIssues.filter(
        ({ status, createdAt }) =>
          status !== 'open' || !cutoffAt || createdAt > cutoffAt,
      ),
      ...(listedIssues ?? []),
    ];
    return listedIssues || items.length > 0
      ? { pages: [{ items }] }
      : undefined;
  }, [listedIssues, localIssues, query.hasNextPage]);

  return { ...query, data };
}
