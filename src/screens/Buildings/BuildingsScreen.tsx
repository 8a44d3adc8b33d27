import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  ItemList,
  QueryBoundary,
  Row,
  Screen,
  SectionTitle,
  SkeletonList,
} from '../../components';
import { usePropertySetup } from '../../services/propertySetupQueries';
import { useBuildings } from '../../services/unitSetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { AddBuildingSheet } from './components/AddBuildingSheet';
import { BuildingCard } from './components/BuildingCard';
import { RouteBanner } from './components/RouteBanner';
import { styles } from './styles';

export function BuildingsScreen({
  navigation,
  route,
}: RootScreenProps<'Buildings'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation(['units', 'common']);
  const { data: property } = usePropertySetup(propertyId);
  const query = useBuildings(propertyId);
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const buildingCount = query.data?.length ?? 0;
  const hasRoute = Boolean(property?.routeCount);
  const openImport = () => navigation.navigate('UnitImport', { propertyId });
  const openAddSheet = () => setIsAddSheetVisible(true);

  return (
    <Screen
      layout="list"
      title={t('buildings.title')}
      subtitle={property?.name}
      onBack={navigation.goBack}
      actions={
        buildingCount > 1 && (
          <IconButton
            icon="swap-vertical"
            accessibilityLabel={t('order.buildingsTitle')}
            onPress={() => navigation.navigate('BuildingOrder', { propertyId })}
          />
        )
      }
      footer={
        buildingCount > 0 && (
          <Row>
            <Button
              variant="secondary"
              label={t('buildings.import')}
              onPress={openImport}
              style={styles.importButton}
            />
            <Button
              icon="add"
              label={t('buildings.add')}
              onPress={openAddSheet}
              style={styles.addButton}
            />
          </Row>
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList shape="row" count={6} />}
        isEmpty={buildings => buildings.length === 0}
        empty={
          <EmptyState
            icon="home-outline"
            title={t('buildings.emptyTitle')}
            message={t('buildings.emptyMessage')}
          >
            <Button
              icon="document-text"
              label={t('import.title')}
              onPress={openImport}
            />
            <Button
              variant="secondary"
              icon="add"
              label={t('buildings.add')}
              onPress={openAddSheet}
            />
          </EmptyState>
        }
      >
        {buildings => (
          <ItemList
            data={buildings}
            keyExtractor={building => building.id}
            onRefresh={query.refetch}
            ListHeaderComponent={
              property && (
                <>
                  <RouteBanner property={property} />
                  <SectionTitle
                    title={t('common:counts.buildings', {
                      count: property.buildingCount,
                    })}
                    detail={t('common:counts.units', {
                      count: property.unitCount,
                    })}
                  />
                </>
              )
            }
            renderItem={({ item: building }) => (
              <BuildingCard building={building} hasRoute={hasRoute} />
            )}
          />
        )}
      </QueryBoundary>
      <AddBuildingSheet
        propertyId={propertyId}
        visible={isAddSheetVisible}
        onClose={() => setIsAddSheetVisible(false)}
      />
    </Screen>
  );
}
