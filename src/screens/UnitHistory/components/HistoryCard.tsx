import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Divider,
  IconLabel,
  ListRow,
  OutcomeRow,
  Text,
} from '../../../components';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { useFormatters } from '../../../i18n';
import type {
  ArchivePickup,
  UnitHistoryEntry,
} from '../../../services/archiveQueries';

interface HistoryCardProps {
  entry: UnitHistoryEntry;
  timezone: string;
}

export function HistoryCard({
  entry,
  timezone,
}: HistoryCardProps): ReactElement {
  const { t } = useTranslation(['archive', 'common']);
  const { formatPickupReason, formatServiceDate, formatShortName, formatTime } =
    useFormatters();
  const navigation = useNavigation();
  const { pickup, otherPickups } = entry;

  function describePickup({ reason, porterName }: ArchivePickup): string {
    const name = formatShortName(porterName);
    return reason ? `${formatPickupReason(reason)} · ${name}` : name;
  }

  function openPickup({ id }: ArchivePickup): void {
    navigation.navigate('PickupDetail', { pickupId: id });
  }

  function renderOtherPickup(other: ArchivePickup): ReactElement {
    const { icon, color, labelKey } = PICKUP_STATUS_APPEARANCE[other.status];
    const statusLabel = t(
      other.status === 'pending' ? 'history.cleared' : `common:${labelKey}`,
    );
    return (
      <ListRow
        key={other.id}
        icon={icon}
        iconColor={color}
        titleVariant="captionStrong"
        title={`${statusLabel} · ${formatTime(other.capturedAt, timezone)}`}
        subtitle={describePickup(other)}
        onPress={() => openPickup(other)}
      />
    );
  }

  return (
    <Card>
      <OutcomeRow
        title={formatServiceDate(entry.serviceDate, 'long')}
        outcome={entry.outcome}
        outcomeDetail={pickup && formatTime(pickup.capturedAt, timezone)}
        description={pickup ? describePickup(pickup) : entry.cancelReason}
        photo={pickup?.photo}
        onPress={pickup && (() => openPickup(pickup))}
      />
      {!entry.isScheduled && (
        <IconLabel
          icon="information-circle-outline"
          label={t('history.unscheduled')}
        />
      )}
      {otherPickups.length > 0 && (
        <>
          <Divider />
          <View>
            <Text variant="caption" color="textMuted">
              {t('history.otherPickups', { count: otherPickups.length })}
            </Text>
            {otherPickups.map(renderOtherPickup)}
          </View>
        </>
      )}
    </Card>
  );
}
