import type { FC } from 'hono/jsx';
import { formatDistance } from '../../domain/numberFormat.ts';
import type { UnitOutcome } from '../../domain/unitOutcomes.ts';
import type { ArchivePickup } from '../../features/archive/schemas.ts';
import {
  formatDateTimeWithZone,
  formatServiceDate,
} from '../../formatting/dates.ts';
import { formatPickupReason } from '../../formatting/labels.ts';
import { Chip } from './Chip.tsx';
import { DetailList } from './DetailList.tsx';
import { Icon } from './Icon.tsx';
import { PhotoButton } from './PhotoButton.tsx';
import { UNIT_OUTCOME_CHIPS } from './statusChips.ts';

const COORDINATE_FRACTION_DIGITS = 5;

export function formatPickupLocation({ location }: ArchivePickup): string {
  if (!location) {
    return 'No GPS';
  }
  return location.isOnSite
    ? 'On site'
    : `${formatDistance(location.distanceM)} from the property`;
}

function formatCoordinates({
  lat,
  lng,
  accuracyM,
}: NonNullable<ArchivePickup['location']>): string {
  const coordinates = [lat, lng]
    .map(degrees => degrees.toFixed(COORDINATE_FRACTION_DIGITS))
    .join(', ');
  return accuracyM === null
    ? coordinates
    : `${coordinates} (±${formatDistance(accuracyM)})`;
}

interface PickupPhotoProps {
  pickup: ArchivePickup | null;
  outcome?: UnitOutcome;
  unitNumber: string;
  timezone: string;
  idPrefix?: string;
}

/** Shows a pickup's photo with its metadata, or the icon of `outcome` when there is no photo. */
export const PickupPhoto: FC<PickupPhotoProps> = ({
  pickup,
  outcome = pickup?.status ?? 'pending',
  unitNumber,
  timezone,
  idPrefix,
}) => {
  const chip = UNIT_OUTCOME_CHIPS[outcome];
  if (!pickup?.photo) {
    return (
      <span class={`thumbnail placeholder tone-${chip.tone}`}>
        <Icon source={chip.icon} />
      </span>
    );
  }
  return (
    <PhotoButton
      photo={pickup.photo}
      idPrefix={idPrefix}
      title={`Unit ${unitNumber}, ${formatServiceDate(pickup.serviceDate, 'withYear')}`}
    >
      <div>
        <Chip {...chip} />
      </div>
      <DetailList
        details={{
          Reason: pickup.reason && formatPickupReason(pickup.reason),
          Taken: formatDateTimeWithZone(pickup.capturedAt, timezone),
          Porter: pickup.porterName,
          Location: formatPickupLocation(pickup),
          GPS: pickup.location && formatCoordinates(pickup.location),
        }}
      />
    </PhotoButton>
  );
};
