import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

export function SmsNotConfiguredBanner(): ReactElement {
  const { t } = useTranslation('residents', { keyPrefix: 'notConfigured' });
  return <Banner tone="warning" title={t('title')} message={t('message')} />;
}
