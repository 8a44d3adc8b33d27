import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return <Screen title={t('tabs.Live')} />;
}
