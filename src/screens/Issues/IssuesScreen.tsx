import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, Screen } from '../../components';
import { IssueCard } from '../../components/issues/IssueCard';
import { NotificationBell } from '../../components/NotificationBell';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePermission } from '../../hooks/usePermission';
import { useIssues, type IssueFilter } from '../../services/issueQueries';
import { EmptyIssueList } from './components/EmptyIssueList';
import { IssueFilters } from './components/IssueFilters';
import { IssueListMenu } from './components/IssueListMenu';
import { IssueListSkeleton } from './components/IssueListSkeleton';

/** The issue list of admins and managers. It opens on the issues that await the user's action. */
export function IssuesScreen(): ReactElement {
  const { t } = useTranslation('issues');
  const isAdmin = useCurrentUser().role === 'admin';
  const [filter, setFilter] = useState<IssueFilter>({
    status: isAdmin ? 'unresolved' : 'unacknowledged',
  });
  const query = useIssues(filter);
  const permission = usePermission('notifications');
  const loadedIssues = query.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <Screen
      layout="list"
      title={t('title')}
      actions={
        <>
          <IssueListMenu
            filter={filter}
            issues={loadedIssues}
            bulkAction={isAdmin ? 'resolve' : 'acknowledge'}
          />
          <NotificationBell />
        </>
      }
      headerContent={
        <IssueFilters
          filter={filter}
          onChange={changes => setFilter({ ...filter, ...changes })}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={issue => issue.id}
        renderItem={({ item }) => <IssueCard issue={item} />}
        header={
          permission.status === 'undetermined' ? (
            <NotificationPermissionBanner permission={permission} />
          ) : undefined
        }
        skeleton={<IssueListSkeleton />}
        empty={
          <EmptyIssueList filter={filter} onClearFilter={() => setFilter({})} />
        }
      />
    </Screen>
  );
}
