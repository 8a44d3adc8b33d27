import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import {
  useBuildings,
  useReorderBuildings,
} from '../../services/unitSetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { SortOrderEditor } from './components/SortOrderEditor';

export function BuildingOrderScreen({
  route,
}: RootScreenProps<'BuildingOrder'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('units');
  const { formatBuildingLabel } = useFormatters();
  const query = useBuildings(propertyId);
  const { mutateAsync: reorderBuildings } = useReorderBuildings(propertyId);
  const items = query.data?.map(({ id, label }) => ({
    id,
    name: label,
    title: formatBuildingLabel(label),
  }));
  return (
    <SortOrderEditor
      title={t('order.buildingsTitle')}
      subtitle={t('order.buildingsSubtitle')}
      query={{ ...query, data: items }}
      onSave={reorderBuildings}
    />
  );
}
