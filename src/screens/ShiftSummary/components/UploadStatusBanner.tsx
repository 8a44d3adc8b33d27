import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

export function UploadStatusBanner({
  onOpenSync,
}: {
  onOpenSync: () => void;
}): ReactElement {
  const { t } = useTranslation('routeRun');
  const { unsentCount, failedCount, unreadableCount } = useSyncStatus();
  const problemCount = failedCount + unreadableCount;
  const action = { label: t('summary.viewQueue'), onPress: onOpenSync };

  if (problemCount > 0) {
    return (
      <Banner
        tone="error"
        title={t('summary.failedTitle', { count: problemCount })}
        message={t('summary.failedMessage')}
        action={action}
      />
    );
  }
  if (unsentCount > 0) {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload"
        title={t('summary.unsentTitle', { count: unsentCount })}
        message={t('summary.unsentMessage')}
        action={action}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="cloud-done"
      title={t('summary.sentTitle')}
      message={t('summary.sentMessage')}
    />
  );
}
