import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import type { PeopleFilter } from '../../../services/userQueries';
import type { PeopleStatus } from '../peopleStatuses';

const ICONS = {
  active: 'people-outline',
  invited: 'mail-open-outline',
  deactivated: 'person-remove-outline',
  filtered: 'search-outline',
} as const;

interface PeopleEmptyStateProps {
  status: PeopleStatus;
  filter: PeopleFilter;
}

export function PeopleEmptyState({
  status,
  filter,
}: PeopleEmptyStateProps): ReactElement {
  const { t } = useTranslation('people');
  const reason = filter.role || filter.search ? 'filtered' : status;
  return (
    <EmptyState
      compact
      icon={ICONS[reason]}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
    />
  );
}
