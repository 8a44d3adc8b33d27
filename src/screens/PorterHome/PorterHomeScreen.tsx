import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { SyncBadge } from '../../components/SyncBadge';

export function PorterHomeScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return <Screen title={t('tabs.Tonight')} actions={<SyncBadge />} />;
}
