import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CurrentAssignment } from '../../hooks/useOpenAssignment';
import { Banner } from '../Banner';

interface RouteChangeBannerProps {
  assignment: CurrentAssignment;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless the assignment is cancelled or revoked. */
export function RouteChangeBanner({
  assignment: { cancelledAt, cancelReason, revokedAt, openShift },
  style,
}: RouteChangeBannerProps): ReactElement | null {
  const { t } = useTranslation('porterHome');
  if (cancelledAt === null && revokedAt === null) {
    return null;
  }
  const advice = t(openShift ? 'change.clockOut' : 'change.noVisit');
  return (
    <Banner
      tone="warning"
      icon={cancelledAt ? 'close-circle' : 'swap-horizontal'}
      title={t(cancelledAt ? 'change.cancelled' : 'change.reassigned')}
      message={cancelReason ? `${cancelReason}\n${advice}` : advice}
      style={style}
    />
  );
}
