import { useTranslation } from 'react-i18next';

import type { Building } from '../services/unitSetupQueries';

/** Returns "3 buildings · 72 units" for the active buildings among `buildingIds`. */
export function useBuildingSummary(
  buildings: Building[],
  buildingIds: string[],
): string {
  const { t } = useTranslation();
  const activeBuildings = buildings.filter(
    ({ id, active }) => active && buildingIds.includes(id),
  );
  const unitCount = activeBuildings.reduce(
    (sum, building) => sum + building.unitCount,
    0,
  );
  return [
    t('counts.buildings', { count: activeBuildings.length }),
    t('counts.units', { count: unitCount }),
  ].join(' · ');
}
