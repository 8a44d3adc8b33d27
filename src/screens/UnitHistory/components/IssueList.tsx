import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '../../../components';
import { IssueCard } from '../../../components/issues/IssueCard';
import type { ArchiveUnit } from '../../../services/archiveQueries';
import { useIssues } from '../../../services/issueQueries';

export function IssueList({ unit }: { unit: ArchiveUnit }): ReactElement {
  const { t } = useTranslation('archive');
  const query = useIssues({ unitId: unit.id });
  return (
    <PagedList
      query={query}
      keyExtractor={issue => issue.id}
      renderItem={({ item }) => <IssueCard issue={item} />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('history.noIssues.title')}
          message={t('history.noIssues.message')}
        />
      }
    />
  );
}
