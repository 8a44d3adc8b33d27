import type { FC } from 'hono/jsx';
import { checkmarkDone, warning } from 'ionicons/icons';
import { isUnacknowledged } from '../../domain/issues.ts';
import type { Role } from '../../domain/roles.ts';
import type { Issue } from '../../features/issues/schemas.ts';
import {
  formatIssueTitle,
  formatUnitLocation,
  formatViolationCount,
  ISSUE_OUTCOME_LABELS,
} from '../../formatting/labels.ts';
import { Chip, type ChipProps } from '../components/Chip.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { Phrases } from '../components/Phrases.tsx';
import { ISSUE_STATUS_CHIPS } from '../components/statusChips.ts';
import { formatRecentTime } from '../components/timeText.ts';
import { getRelativeUrl, type PageContext } from '../http/requests.ts';
import { getIssueActionPath, getIssuePath } from '../paths.ts';

export const URGENT_CHIP: ChipProps = {
  label: 'Urgent',
  tone: 'danger',
  icon: warning,
};

export interface IssueViewer {
  role: Role;
  now: Date;
  /** The page that an action returns to. */
  pageUrl: string;
}

export function getIssueViewer(context: PageContext): IssueViewer {
  const { actor, dependencies } = context.var;
  return {
    role: actor.role,
    now: dependencies.clock.now(),
    pageUrl: getRelativeUrl(context),
  };
}

/** A manager acknowledges issues and an admin resolves them. */
export function canAdvanceIssue({ status }: Issue, role: Role): boolean {
  return role === 'admin' ? status !== 'resolved' : isUnacknowledged(status);
}

/** Shows Acknowledge when the viewer can use it, and the status otherwise. */
export const IssueStatusControl: FC<{ issue: Issue; viewer: IssueViewer }> = ({
  issue,
  viewer,
}) => {
  if (viewer.role !== 'manager' || !isUnacknowledged(issue.status)) {
    return <Chip {...ISSUE_STATUS_CHIPS[issue.status]} />;
  }
  const actionPath = getIssueActionPath('acknowledge');
  return (
    <form method="post" action={actionPath} hx-post={actionPath}>
      <input type="hidden" name="issueId" value={issue.id} />
      <input type="hidden" name="next" value={viewer.pageUrl} />
      <button class="button primary">Acknowledge</button>
    </form>
  );
};

interface IssueRowsProps {
  issues: Issue[];
  viewer: IssueViewer;
  /** The id of the form that each row's checkbox belongs to. Without it, rows have no checkbox. */
  selectionFormId?: string;
}

const IssueRow: FC<Omit<IssueRowsProps, 'issues'> & { issue: Issue }> = ({
  issue,
  viewer,
  selectionFormId,
}) => {
  const title = formatIssueTitle(issue);
  const summary = [
    issue.unit && formatUnitLocation(issue.unit),
    formatRecentTime(issue.createdAt, issue.timezone, viewer.now),
    issue.outcome && ISSUE_OUTCOME_LABELS[issue.outcome],
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <li id={`issue-${issue.id}`} class="row">
      {selectionFormId && (
        <span class="row-selector">
          {canAdvanceIssue(issue, viewer.role) && (
            <label>
              <input
                id={`select-${issue.id}`}
                type="checkbox"
                name="issueId"
                value={issue.id}
                form={selectionFormId}
              />
              <span class="visually-hidden">
                Select {title}, {summary}
              </span>
            </label>
          )}
        </span>
      )}
      <img
        class="thumbnail"
        src={issue.photos[0]?.thumbnailUrl}
        alt=""
        loading="lazy"
      />
      <div class="row-content">
        <div class="row-text">
          <div class="cluster">
            <a class="row-link" href={getIssuePath(issue.id)}>
              {title}
            </a>
            {issue.isUrgent && <Chip {...URGENT_CHIP} />}
          </div>
          {issue.note && <p class="line-clamp">{issue.note}</p>}
          <p class="muted">
            <Phrases text={summary} />
          </p>
          {issue.violationCount !== null && issue.violationCount > 1 && (
            <p class="tone-warning toned small">
              {formatViolationCount(issue.violationCount)}
            </p>
          )}
        </div>
        <IssueStatusControl issue={issue} viewer={viewer} />
      </div>
    </li>
  );
};

export const IssueRows: FC<IssueRowsProps> = ({ issues, ...rowProps }) => (
  <ul class="rows">
    {issues.map(issue => (
      <IssueRow issue={issue} {...rowProps} />
    ))}
  </ul>
);

export const NoIssues: FC = () => (
  <EmptyState
    icon={checkmarkDone}
    title="No issues"
    description="Violations and bulk debris appear here as soon as a porter reports them."
  />
);
