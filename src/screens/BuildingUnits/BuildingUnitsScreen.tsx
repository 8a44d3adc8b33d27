import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryBoundary, Screen } from '../../components';
import { useFormatters } from '../../i18n';
import { useBuilding } from '../../services/unitSetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { AddUnitsSheet } from './components/AddUnitsSheet';
import { BuildingMenu } from './components/BuildingMenu';
import { UnitGrid, UnitGridSkeleton } from './components/UnitGrid';

export function BuildingUnitsScreen({
  navigation,
  route,
}: RootScreenProps<'BuildingUnits'>): ReactElement {
  const { buildingId } = route.params;
  const { t } = useTranslation('units');
  const { formatBuildingLabel } = useFormatters();
  const query = useBuilding(buildingId);
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);

  return (
    <Screen
      layout="list"
      title={
        query.data ? formatBuildingLabel(query.data.label) : t('building.title')
      }
      subtitle={query.data?.property.name}
      onBack={navigation.goBack}
      actions={query.data && <BuildingMenu building={query.data} />}
      footer={
        query.data && (
          <Button
            icon="add"
            label={t('unit.add')}
            onPress={() => setIsAddSheetVisible(true)}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<UnitGridSkeleton />}>
        {building => <UnitGrid building={building} onRefresh={query.refetch} />}
      </QueryBoundary>
      <AddUnitsSheet
        buildingId={buildingId}
        visible={isAddSheetVisible}
        onClose={() => setIsAddSheetVisible(false)}
      />
    </Screen>
  );
}
