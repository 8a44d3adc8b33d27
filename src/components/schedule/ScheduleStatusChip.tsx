import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../types/api';
import { Chip } from '../Chip';
import { ServiceStatusChip } from '../ServiceStatusChip';

export function ScheduleStatusChip({
  service: { status, hasShift },
}: {
  service: Schemas['ScheduledService'];
}): ReactElement {
  const { t } = useTranslation('schedule');
  if (status === 'ended') {
    return <Chip icon="flag" color="textMuted" label={t('service.ended')} />;
  }
  if (status === 'scheduled' && hasShift) {
    return (
      <Chip icon="log-out" color="textMuted" label={t('service.clockedOut')} />
    );
  }
  return <ServiceStatusChip status={status} />;
}
