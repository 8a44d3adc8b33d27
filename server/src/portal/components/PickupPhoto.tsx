import type { FC } from 'hono/jsx';
import { chatbubblesOutline } from 'ionicons/icons';
import { formatDistance } from '../../domain/numberFormat.ts';
import type { UnitOutcome } from '../../domain/unitOutcomes.ts';
import type {
  ArchivePickup,
  ArchiveUnit,
} from '../../features/archive/schemas.ts';
import {
  formatDateTimeWithZone,
  formatServiceDate,
} from '../../formatting/dates.ts';
import {
  formatPickupReason,
  formatUnitLocation,
} from '../../formatting/labels.ts';
import { getPropertyPath } from '../paths.ts';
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
  unit: Pick<
    ArchiveUnit,
    'number' | 'buildingLabel' | 'propertyId' | 'timezone'
  >;
  idPrefix?: string;
}

/** Shows a pickup's photo with its metadata, or the icon of `outcome` when there is no photo. */
export const PickupPhoto: FC<PickupPhotoProps> = ({
  pickup,
  outcome = pickup?.status ?? 'pending',
  unit,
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
      title={`${formatUnitLocation(unit)} · ${formatServiceDate(pickup.serviceDate, 'withYear')}`}
    >
      <div>
        <Chip {...chip} />
      </div>
      <DetailList
        details={{
          Reason: pickup.reason && formatPickupReason(pickup.reason),
          Taken: formatDateTimeWithZone(pickup.capturedAt, unit.timezone),
          Porter: pickup.porterName,
          Location: formatPickupLocation(pickup),
          GPS: pickup.location && formatCoordinates(pickup.location),
        }}
      />
      <a
        class="text-link"
        href={getPropertyPath(unit.propertyId, 'messages', {
          refPickupId: pickup.id,
        })}
      >
        <Icon source={chatbubblesOutline} />
        Message about this pickup
      </a>
    </PhotoButton>
  );
};
