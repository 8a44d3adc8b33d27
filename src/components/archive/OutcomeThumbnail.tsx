import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_OUTCOME_APPEARANCE } from '../../constants/unitOutcome';
import type { UnitOutcome } from '../../domain';
import { useResolveUrl } from '../../hooks/useResolveUrl';
import type { Photo } from '../../types/api';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

interface OutcomeThumbnailProps {
  outcome: UnitOutcome;
  photo: Photo | null | undefined;
  size?: number;
}

/** Shows a pickup's photo, or the icon of `outcome` when it has none. */
export function OutcomeThumbnail({
  outcome,
  photo,
  size,
}: OutcomeThumbnailProps): ReactElement {
  const { t } = useTranslation('archive');
  const resolveUrl = useResolveUrl();
  const { outlineIcon, color } = UNIT_OUTCOME_APPEARANCE[outcome];
  return (
    <PhotoThumbnail
      uri={photo && resolveUrl(photo.thumbnailUrl)}
      accessibilityLabel={t('pickup.photo')}
      icon={outlineIcon}
      color={color}
      size={size}
    />
  );
}
