import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PICKUP_STATUS_APPEARANCE } from '../constants/pickupStatus';
import type { PickupStatus } from '../domain';
import { Chip } from './Chip';

interface StatusChipProps {
  status: PickupStatus;
}

export function StatusChip({ status }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const { icon, color, labelKey } = PICKUP_STATUS_APPEARANCE[status];
  return <Chip icon={icon} color={color} label={t(labelKey)} />;
}
