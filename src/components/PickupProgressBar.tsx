import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PICKUP_STATUS_APPEARANCE } from '../constants/pickupStatus';
import type { UnitCounts } from '../domain';
import { ProgressBar } from './ProgressBar';

interface PickupProgressBarProps {
  counts: UnitCounts;
  height?: number;
}

export function PickupProgressBar({
  counts,
  height,
}: PickupProgressBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      accessibilityLabel={t('states.progress')}
      total={counts.unitCount}
      height={height}
      segments={[
        {
          value: counts.collectedCount,
          color: PICKUP_STATUS_APPEARANCE.collected.color,
        },
        {
          value: counts.noBinCount,
          color: PICKUP_STATUS_APPEARANCE.no_bin.color,
        },
        {
          value: counts.skippedCount,
          color: PICKUP_STATUS_APPEARANCE.skipped.color,
        },
      ]}
    />
  );
}
