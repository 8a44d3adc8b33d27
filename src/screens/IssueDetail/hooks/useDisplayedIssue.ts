import type { QueryState } from '../../../components/states/QueryBoundary';
import { useLocalIssues } from '../../../hooks/useLocalIssues';
import { hasErrorCode } from '../../../services/apiErrors';
import { useIssue, type IssueDetail } from '../../../services/issueQueries';
import type { DisplayedIssue } from '../../../types/issues';

type DisplayedIssueDetail = DisplayedIssue & Pick<IssueDetail, 'timeline'>;

function addLocalTimeline(issue: DisplayedIssue): DisplayedIssueDetail {
  const { reporterName: userName, createdAt: occurredAt } = issue;
  return {
    ...issue,
    timeline: [
      { kind: 'reported', userName, occurredAt, outcome: null, note: '' },
    ],
  };
}

/** Returns the server's issue, or the queued report until the server has returned it. */
export function useDisplayedIssue(
  issueId: string,
): QueryState<DisplayedIssueDetail> {
  const localIssue = useLocalIssues().find(({ id }) => id === issueId);
  const isUnsent = localIssue !== undefined && localIssue.status !== 'open';
  const { data, error, fetchStatus, refetch } = useIssue(issueId, {
    enabled: !isUnsent,
  });
  const issue = data ?? (localIssue && addLocalTimeline(localIssue));
  return {
    data: hasErrorCode(error, 'forbidden') ? undefined : issue,
    error: isUnsent ? null : error,
    fetchStatus,
    refetch,
  };
}
