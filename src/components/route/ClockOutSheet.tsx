import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClockOut } from '../../hooks/useClockOut';
import { useFormatters } from '../../i18n';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

export function ClockOutSheet({
  clockOut,
}: {
  clockOut: ClockOut;
}): ReactElement {
  const { t } = useTranslation('routeRun');
  const { formatDistance } = useFormatters();
  const { remainingCount = 0, offSiteDistanceM = null } =
    clockOut.warnings ?? {};
  return (
    <ConfirmSheet
      visible={clockOut.warnings !== null}
      title={t('clockOut.title')}
      confirmLabel={t('clockOut.confirm')}
      cancelLabel={t('clockOut.cancel')}
      loading={clockOut.isSaving}
      onConfirm={clockOut.confirmClockOut}
      onClose={clockOut.cancelClockOut}
    >
      {remainingCount > 0 && (
        <Banner
          tone="warning"
          icon="home-outline"
          title={t('clockOut.pendingTitle', { count: remainingCount })}
          message={t('clockOut.pendingMessage', { count: remainingCount })}
        />
      )}
      {offSiteDistanceM !== null && (
        <Banner
          tone="warning"
          icon="location-outline"
          title={t('clockOut.offSiteTitle', {
            distance: formatDistance(offSiteDistanceM),
          })}
          message={t('clockOut.offSiteMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
