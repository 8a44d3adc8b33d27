import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { MAX_FONT_SCALE } from '../../../constants/theme';
import { useLatestFix } from '../../../hooks/useLocationFix';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import {
  FIX_AGE_CHECK_INTERVAL_MS,
  isFixFresh,
} from '../../../utils/sitePresence';

export function CaptureStatusLine({
  followingUnit,
}: {
  followingUnit: RouteUnit | null;
}): ReactElement {
  const { t } = useTranslation('capture');
  const { formatDistance } = useFormatters();
  const locationFix = useLatestFix();
  const now = useNow(FIX_AGE_CHECK_INTERVAL_MS);
  const unitStatus = followingUnit
    ? t('following', { number: followingUnit.number })
    : t('lastUnit');
  const gpsStatus =
    locationFix && isFixFresh(locationFix, now)
      ? t('gpsAccuracy', { distance: formatDistance(locationFix.accuracyM) })
      : t('noGps');
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
    >
      {`${unitStatus} · ${gpsStatus}`}
    </Text>
  );
}
