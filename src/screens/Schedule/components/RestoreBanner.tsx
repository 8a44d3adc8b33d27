import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { RestoreSheet } from '../../../components/schedule/RestoreSheet';
import { useCancellationPreview } from '../../../services/scheduleQueries';
import type { CancellationScope } from '../../../types/schedule';

export function RestoreBanner({
  scope,
}: {
  scope: CancellationScope;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = useCancellationPreview(scope).data?.restorableCount ?? 0;
  return (
    <>
      {count > 0 && (
        <Banner
          icon="ban"
          message={t('week.cancelled', { count })}
          action={{
            label: t('restore.action'),
            onPress: () => setIsSheetVisible(true),
          }}
        />
      )}
      <RestoreSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        scope={scope}
        serviceCount={count}
      />
    </>
  );
}
