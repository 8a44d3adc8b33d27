import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { useBuilding, useReorderUnits } from '../../services/unitSetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { SortOrderEditor } from './components/SortOrderEditor';

export function UnitOrderScreen({
  route,
}: RootScreenProps<'UnitOrder'>): ReactElement {
  const { buildingId } = route.params;
  const { t } = useTranslation('units');
  const { formatBuildingLabel, formatUnitLabel } = useFormatters();
  const query = useBuilding(buildingId);
  const { mutateAsync: reorderUnits } = useReorderUnits(buildingId);
  const items = query.data?.units.map(({ id, number }) => ({
    id,
    name: number,
    title: formatUnitLabel(number),
  }));
  return (
    <SortOrderEditor
      title={t('order.unitsTitle')}
      subtitle={query.data && formatBuildingLabel(query.data.label)}
      query={{ ...query, data: items }}
      onSave={reorderUnits}
    />
  );
}
