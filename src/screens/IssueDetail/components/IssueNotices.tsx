import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { DisplayedIssue } from '../../../types/issues';

export function IssueNotices({
  issue,
}: {
  issue: DisplayedIssue;
}): ReactElement {
  const { t } = useTranslation('issues');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <>
      {issue.status === 'failed' && (
        <Banner
          tone="error"
          message={t('detail.failed')}
          action={{
            label: t('detail.openSync'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      )}
      {issue.isUrgent && role !== 'porter' && (
        <Banner tone="error" icon="warning" message={t('detail.hazard')} />
      )}
      {issue.status === 'open' && role === 'admin' && (
        <Banner tone="warning" message={t('detail.notDelivered')} />
      )}
    </>
  );
}
