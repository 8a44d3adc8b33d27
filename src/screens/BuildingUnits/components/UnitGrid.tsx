import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ItemList,
  Row,
  SectionTitle,
  Skeleton,
} from '../../../components';
import { radii, sizes, spacing } from '../../../constants/theme';
import type {
  BuildingDetail,
  BuildingUnit,
} from '../../../services/unitSetupQueries';
import { styles } from '../styles';
import { UnitMenu } from './UnitMenu';
import { UnitTile } from './UnitTile';

const MAX_COLUMN_COUNT = 4;
/** Characters that fit across the tiles of one row on a small phone at the default text size. */
const ROW_CHARACTER_COUNT = 22;
const SKELETON_ROW_COUNT = 6;

interface UnitGridProps {
  building: BuildingDetail;
  onRefresh: () => Promise<unknown>;
}

function getColumnCount(units: BuildingUnit[], fontScale: number): number {
  const maxLength = units.reduce(
    (length, unit) => Math.max(length, unit.number.length),
    1,
  );
  const fittingCount = Math.floor(ROW_CHARACTER_COUNT / maxLength / fontScale);
  return Math.min(Math.max(fittingCount, 2), MAX_COLUMN_COUNT);
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

export function UnitGridSkeleton(): ReactElement {
  return (
    <>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
        <Row key={rowIndex} gap={spacing.sm}>
          {Array.from({ length: MAX_COLUMN_COUNT }, (_cell, columnIndex) => (
            <View key={columnIndex} style={styles.skeletonCell}>
              <Skeleton height={sizes.porterTarget} radius={radii.control} />
            </View>
          ))}
        </Row>
      ))}
    </>
  );
}

export function UnitGrid({ building, onRefresh }: UnitGridProps): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const [selectedUnit, setSelectedUnit] = useState<BuildingUnit | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { id: buildingId, units } = building;

  function openMenu(unit: BuildingUnit): void {
    setSelectedUnit(unit);
    setIsMenuVisible(true);
  }

  return (
    <>
      <ItemList
        data={units}
        numColumns={getColumnCount(units, fontScale)}
        keyExtractor={unit => unit.id}
        onRefresh={onRefresh}
        contentContainerStyle={styles.grid}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponentStyle={styles.gridHeader}
        ListHeaderComponent={
          <>
            {!building.active && (
              <Banner
                icon="pause-circle"
                title={t('building.inactive')}
                message={t('building.inactiveMessage')}
              />
            )}
            {units.length > 0 && (
              <SectionTitle
                title={t('common:counts.units', { count: building.unitCount })}
                trailing={
                  <Button
                    variant="secondary"
                    size="small"
                    icon="swap-vertical"
                    label={t('order.open')}
                    onPress={() =>
                      navigation.navigate('UnitOrder', { buildingId })
                    }
                  />
                }
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="home-outline"
            title={t('unit.emptyTitle')}
            message={t('unit.emptyMessage')}
          />
        }
        renderItem={({ item: unit }) => (
          <UnitTile unit={unit} onPress={() => openMenu(unit)} />
        )}
      />
      {selectedUnit && (
        <UnitMenu
          unit={selectedUnit}
          hasHistory={building.property.hasHistory}
          visible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}
