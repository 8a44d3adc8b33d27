import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { UserDetail } from '../../../services/userQueries';

/** The consequences that a role change and a deactivation have in common. */
export function AccessLossWarnings({
  user,
}: {
  user: UserDetail;
}): ReactElement {
  const { t } = useTranslation('people');
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <>
      {user.upcomingAssignmentCount > 0 && (
        <Banner
          tone="warning"
          message={t('person.assignmentsWarning', {
            count: user.upcomingAssignmentCount,
          })}
        />
      )}
      {isCurrentUser && (
        <Banner tone="warning" message={t('person.selfWarning')} />
      )}
    </>
  );
}
