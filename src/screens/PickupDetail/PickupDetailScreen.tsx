import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AnomalyChips,
  Banner,
  Button,
  Card,
  ListRow,
  QueryBoundary,
  Screen,
  Skeleton,
  StatusChip,
} from '../../components';
import { radii } from '../../constants/theme';
import { useFormatters } from '../../i18n';
import { usePickupDetail } from '../../services/archiveQueries';
import type { RootScreenProps } from '../../types/navigation';
import { EarlierResults } from './components/EarlierResults';
import { PickupMetadata } from './components/PickupMetadata';
import { PickupPhoto } from './components/PickupPhoto';

export function PickupDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PickupDetail'>): ReactElement {
  const { t } = useTranslation('archive');
  const { formatBuildingLabel, formatUnitLabel } = useFormatters();
  const { pickupId } = route.params;
  const query = usePickupDetail(pickupId);
  const unit = query.data?.unit;

  return (
    <Screen
      title={unit ? formatUnitLabel(unit.number) : t('pickup.title')}
      subtitle={
        unit &&
        `${unit.propertyName} · ${formatBuildingLabel(unit.buildingLabel)}`
      }
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      actions={query.data && <StatusChip status={query.data.status} />}
      footer={
        unit && (
          <Button
            icon="chatbubble"
            label={t('attachToMessage')}
            onPress={() =>
              navigation.navigate('MessageThread', {
                propertyId: unit.propertyId,
                refPickupId: pickupId,
              })
            }
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={290} radius={radii.card} />
            <Skeleton height={160} radius={radii.card} />
          </>
        }
      >
        {pickup => (
          <>
            {!pickup.isResult && (
              <Banner
                message={t(
                  pickup.status === 'pending'
                    ? 'pickup.cleared'
                    : 'pickup.superseded',
                )}
              />
            )}
            <PickupPhoto pickup={pickup} />
            <AnomalyChips anomalyCodes={pickup.anomalyCodes} />
            <PickupMetadata pickup={pickup} />
            <EarlierResults
              pickup={pickup}
              onPickupPress={id =>
                navigation.push('PickupDetail', { pickupId: id })
              }
            />
            <Card dense>
              <ListRow
                icon="time"
                title={t('pickup.fullHistory')}
                onPress={() =>
                  navigation.navigate('UnitHistory', { unitId: pickup.unit.id })
                }
              />
            </Card>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
