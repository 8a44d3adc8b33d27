import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  OutcomeThumbnail,
  SectionTitle,
  Text,
  Touchable,
} from '../../../components';
import { UNIT_OUTCOME_APPEARANCE } from '../../../constants/unitOutcome';
import { addServiceDays } from '../../../domain';
import { useFormatters } from '../../../i18n';
import {
  useUnitHistory,
  type PickupDetail,
} from '../../../services/archiveQueries';
import { styles } from '../styles';

const ENTRY_COUNT = 5;

interface EarlierResultsProps {
  pickup: PickupDetail;
  onPickupPress: (pickupId: string) => void;
}

export function EarlierResults({
  pickup,
  onPickupPress,
}: EarlierResultsProps): ReactElement | null {
  const { t } = useTranslation(['common', 'dashboard', 'archive']);
  const { formatServiceDate } = useFormatters();
  const query = useUnitHistory(pickup.unit, {
    endDate: addServiceDays(pickup.serviceDate, -1),
    limit: ENTRY_COUNT,
  });
  const entries = query.data?.pages[0]?.items;
  if (!entries?.length) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('archive:pickup.earlierDates')} />
      <View style={styles.earlierDates}>
        {entries.map(({ serviceDate, outcome, pickup: earlierPickup }) => (
          <Touchable
            key={serviceDate}
            aria-label={`${formatServiceDate(serviceDate, 'long')}, ${t(UNIT_OUTCOME_APPEARANCE[outcome].labelKey)}`}
            disabled={!earlierPickup}
            onPress={earlierPickup && (() => onPickupPress(earlierPickup.id))}
            style={styles.earlierDate}
          >
            <OutcomeThumbnail outcome={outcome} photo={earlierPickup?.photo} />
            <Text variant="caption" color="textMuted" align="center">
              {formatServiceDate(serviceDate, 'short')}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}
