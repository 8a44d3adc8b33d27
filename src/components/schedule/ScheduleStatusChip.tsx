import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../types/api';
import { Chip } from '../Chip';
import { ServiceStatusChip } from '../ServiceStatusChip';

export function ScheduleStatusChip({
  status,
}: Pick<Schemas['ScheduledService'], 'status'>): ReactElement {
  const { t } = useTranslation('schedule');
  return status === 'ended' ? (
    <Chip icon="flag" color="textMuted" label={t('service.ended')} />
  ) : (
    <ServiceStatusChip status={status} />
  );
}
