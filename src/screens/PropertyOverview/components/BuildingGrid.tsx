import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  IconLabel,
  PickupProgressBar,
  SectionTitle,
  Text,
} from '../../../components';
import { countDoneUnits, type UnitCounts } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { PropertyOverview } from '../../../services/dashboardQueries';
import { styles } from '../styles';

function isComplete(counts: UnitCounts): boolean {
  return countDoneUnits(counts) === counts.unitCount;
}

export function BuildingGrid({
  overview,
}: {
  overview: PropertyOverview;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatBuildingLabel } = useFormatters();
  const navigation = useNavigation();
  const { property, serviceDate, buildings } = overview;
  return (
    <>
      <SectionTitle
        title={t('overview.buildings')}
        detail={t('overview.doneCount', {
          doneCount: buildings.filter(isComplete).length,
          totalCount: buildings.length,
        })}
      />
      <View style={styles.buildingGrid}>
        {buildings.map(building => (
          <View key={building.id} style={styles.buildingCell}>
            <Card
              style={styles.buildingCard}
              onPress={() =>
                navigation.navigate('UnitResults', {
                  propertyId: property.id,
                  date: serviceDate,
                  buildingId: building.id,
                })
              }
            >
              <Text variant="bodyStrong">
                {formatBuildingLabel(building.label)}
              </Text>
              <PickupProgressBar counts={building} height={6} />
              {isComplete(building) ? (
                <IconLabel
                  icon="checkmark-circle"
                  color="success"
                  label={t('overview.complete')}
                />
              ) : (
                <Text variant="caption" color="textMuted">
                  {t('overview.doneCount', {
                    doneCount: countDoneUnits(building),
                    totalCount: building.unitCount,
                  })}
                </Text>
              )}
            </Card>
          </View>
        ))}
      </View>
    </>
  );
}
