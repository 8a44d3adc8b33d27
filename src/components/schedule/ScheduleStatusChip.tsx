import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduledService } from '../../services/scheduleQueries';
import { Chip } from '../Chip';
import { ServiceStatusChip } from '../ServiceStatusChip';

export function ScheduleStatusChip({
  status,
}: Pick<ScheduledService, 'status'>): ReactElement {
  const { t } = useTranslation('schedule');
  return status === 'ended' ? (
    <Chip icon="flag" color="textMuted" label={t('service.ended')} />
  ) : (
    <ServiceStatusChip status={status} />
  );
}
