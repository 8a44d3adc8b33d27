import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SERVICE_STATUS_APPEARANCE } from '../constants/serviceStatus';
import type { ServiceStatus } from '../domain';
import { Chip } from './Chip';

export function ServiceStatusChip({
  status,
}: {
  status: ServiceStatus;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <Chip
      {...SERVICE_STATUS_APPEARANCE[status]}
      label={t(`status.${status}`)}
    />
  );
}
