import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { PickupDetail } from '../../../services/archiveQueries';
import { getCalendarDate } from '../../../utils/calendarDate';

/** Five decimals are about one meter. */
const COORDINATE_DECIMAL_COUNT = 5;

interface PickupMetadataProps {
  pickup: PickupDetail;
  showCoordinates?: boolean;
}

export function PickupMetadata({
  pickup,
  showCoordinates = false,
}: PickupMetadataProps): ReactElement {
  const { t } = useTranslation('archive');
  const format = useFormatters();
  const { capturedAt, receivedAt, location, reason } = pickup;
  const { timezone } = pickup.unit;
  const isReceivedSameDay =
    getCalendarDate(receivedAt, timezone) ===
    getCalendarDate(capturedAt, timezone);
  const formatReceivedAt = isReceivedSameDay
    ? format.formatTime
    : format.formatDateTime;

  function formatLocation(): string {
    if (!location) {
      return t('pickup.noLocation');
    }
    const position = location.isOnSite
      ? t('pickup.onSite')
      : t('pickup.distance', {
          distance: format.formatDistance(location.distanceM),
        });
    return location.accuracyM === null
      ? position
      : `${position} · ±${format.formatDistance(location.accuracyM)}`;
  }

  return (
    <Card dense>
      {reason !== null && (
        <DetailRow
          icon="information-circle-outline"
          label={t('pickup.reason')}
          value={format.formatPickupReason(reason)}
        />
      )}
      <DetailRow
        icon="time-outline"
        label={t(pickup.photo ? 'pickup.taken' : 'pickup.recorded')}
        value={format.formatDateTimeWithZone(capturedAt, timezone)}
      />
      <DetailRow
        icon="location-outline"
        label={t('pickup.location')}
        value={formatLocation()}
      />
      {showCoordinates && location && (
        <DetailRow
          icon="navigate-outline"
          label={t('pickup.coordinates')}
          value={[location.lat, location.lng]
            .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
            .join(', ')}
        />
      )}
      <DetailRow
        icon="person-outline"
        label={t('pickup.porter')}
        value={format.formatShortName(pickup.porterName)}
      />
      <DetailRow
        icon="cloud-done-outline"
        label={t('pickup.received')}
        value={formatReceivedAt(receivedAt, timezone)}
      />
    </Card>
  );
}
