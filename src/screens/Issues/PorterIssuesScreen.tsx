import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  PagedList,
  Screen,
} from '../../components';
import { IssueCard } from '../../components/issues/IssueCard';
import { NotificationBell } from '../../components/NotificationBell';
import { useStoredIssueDraft } from '../../services/issueDraft';
import type { TabScreenProps } from '../../types/navigation';
import { IssueListSkeleton } from './components/IssueListSkeleton';
import { useOwnIssues } from './hooks/useOwnIssues';

export function PorterIssuesScreen({
  navigation,
}: TabScreenProps<'Issues'>): ReactElement {
  const { t } = useTranslation('issues');
  const query = useOwnIssues();
  const hasDraft = Boolean(useStoredIssueDraft().data);

  return (
    <Screen
      layout="list"
      title={t('title')}
      actions={<NotificationBell />}
      footer={
        <>
          {hasDraft && (
            <Banner icon="create-outline" message={t('list.draft')} />
          )}
          <Button
            icon={hasDraft ? 'create' : 'add'}
            label={t(hasDraft ? 'list.continueDraft' : 'report.title')}
            onPress={() => navigation.navigate('ReportIssue', {})}
          />
        </>
      }
    >
      <PagedList
        query={query}
        keyExtractor={issue => issue.id}
        renderItem={({ item }) => <IssueCard issue={item} />}
        skeleton={<IssueListSkeleton />}
        empty={
          <EmptyState
            icon="alert-circle-outline"
            title={t('empty.porterTitle')}
            message={t('empty.porterMessage')}
          />
        }
      />
    </Screen>
  );
}
