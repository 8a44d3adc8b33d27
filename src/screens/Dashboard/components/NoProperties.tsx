import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

export function NoProperties(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { company } = useCurrentUser();
  return (
    <EmptyState
      icon="business-outline"
      title={t('noProperties.title')}
      message={t('noProperties.message', { companyName: company.name })}
    />
  );
}
