import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { SitePresence } from '../../../utils/sitePresence';
import { styles } from '../styles';

interface PresenceNoticeProps {
  presence: SitePresence;
  radiusM: number;
}

/** Says why Clock In is disabled. Renders nothing inside the geofence. */
export function PresenceNotice({
  presence,
  radiusM,
}: PresenceNoticeProps): ReactElement | null {
  const { t } = useTranslation('porterHome');
  const { formatDistance } = useFormatters();
  const { result } = presence;
  if (result === 'inside') {
    return null;
  }
  const title =
    result === 'outside'
      ? t('presence.outside.title', {
          distance: formatDistance(presence.distanceM),
        })
      : t(`presence.${result}.title`);
  return (
    <View accessible>
      <IconLabel
        icon={result === 'outside' ? 'location-outline' : 'locate-outline'}
        color={result === 'no_fix' ? 'accent' : 'warning'}
        label={title}
      />
      <Text variant="caption" color="textMuted" style={styles.presenceHint}>
        {t(`presence.${result}.hint`, { radius: formatDistance(radiusM) })}
      </Text>
    </View>
  );
}
