import type { FC } from 'hono/jsx';
import { funnel } from 'ionicons/icons';
import type { Issue, IssueFilter } from '../../features/issues/schemas.ts';
import type { Page } from '../../http/pagination.ts';
import { EmptyState } from '../components/EmptyState.tsx';
import { Pagination } from '../components/Pagination.tsx';
import { getIssueActionPath } from '../paths.ts';
import { IssueFilters } from './IssueFilters.tsx';
import {
  canAdvanceIssue,
  IssueRows,
  NoIssues,
  type IssueViewer,
} from './IssueRows.tsx';

const SELECTION_FORM_ID = 'selection-form';

const SelectionForm: FC<{ viewer: IssueViewer }> = ({ viewer }) => {
  const isAdmin = viewer.role === 'admin';
  return (
    <form
      id={SELECTION_FORM_ID}
      class="selection-form"
      method="post"
      action={getIssueActionPath(isAdmin ? 'resolve' : 'acknowledge')}
    >
      <input type="hidden" name="next" value={viewer.pageUrl} />
      <label class="checkbox">
        <input id="select-all" type="checkbox" />
        Select all
      </label>
      <button class="button primary">
        {isAdmin ? 'Resolve selected' : 'Acknowledge selected'}
      </button>
    </form>
  );
};

const EmptyIssueList: FC<{ path: string; filter: IssueFilter }> = ({
  path,
  filter,
}) =>
  Object.keys(filter).length === 0 ? (
    <NoIssues />
  ) : (
    <EmptyState
      icon={funnel}
      title="No issues here"
      description="Choose another status or change the filters."
    >
      <a class="button" href={path}>
        Show all issues
      </a>
    </EmptyState>
  );

interface IssueListProps {
  path: string;
  query: IssueFilter & { cursor?: string };
  issues: Page<Issue>;
  viewer: IssueViewer;
}

export const IssueList: FC<IssueListProps> = ({
  path,
  query: { cursor, ...filter },
  issues: { items, nextCursor },
  viewer,
}) => {
  const isSelectable = items.some(issue => canAdvanceIssue(issue, viewer.role));
  return (
    <>
      <IssueFilters path={path} filter={filter} />
      <div id="issue-list" class="card list-card">
        {isSelectable && <SelectionForm viewer={viewer} />}
        {items.length > 0 ? (
          <IssueRows
            issues={items}
            viewer={viewer}
            selectionFormId={isSelectable ? SELECTION_FORM_ID : undefined}
          />
        ) : (
          <EmptyIssueList path={path} filter={filter} />
        )}
      </div>
      <Pagination
        path={path}
        query={{ ...filter, cursor }}
        nextCursor={nextCursor}
        nextLabel="Older issues"
      />
    </>
  );
};
