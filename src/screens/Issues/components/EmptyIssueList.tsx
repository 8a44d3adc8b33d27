import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import type { IssueFilter } from '../../../services/issueQueries';

interface EmptyIssueListProps {
  filter: IssueFilter;
  onClearFilter: () => void;
}

export function EmptyIssueList({
  filter: { status, ...otherFilters },
  onClearFilter,
}: EmptyIssueListProps): ReactElement {
  const { t } = useTranslation('issues');
  const hasOtherFilters = Object.values(otherFilters).some(Boolean);
  const action = { label: t('empty.showAll'), onPress: onClearFilter };

  if (!hasOtherFilters && !status) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  if (
    !hasOtherFilters &&
    (status === 'unacknowledged' || status === 'unresolved')
  ) {
    return (
      <EmptyState
        icon="checkmark-done"
        color="success"
        title={t('empty.caughtUpTitle')}
        message={t('empty.message')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="funnel-outline"
      title={t('empty.filteredTitle')}
      message={t('empty.filteredMessage')}
      action={action}
    />
  );
}
