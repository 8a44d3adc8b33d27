import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  PhotoThumbnail,
  PhotoViewer,
} from '../../../components';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { useResolveUrl } from '../../../hooks/useResolveUrl';
import { useFormatters } from '../../../i18n';
import type { PickupDetail } from '../../../services/archiveQueries';
import { styles } from '../styles';
import { PickupMetadata } from './PickupMetadata';

export function PickupPhoto({
  pickup,
}: {
  pickup: PickupDetail;
}): ReactElement {
  const { t } = useTranslation('archive');
  const { formatUnitLabel } = useFormatters();
  const resolveUrl = useResolveUrl();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!pickup.photo) {
    const { outlineIcon, color } = PICKUP_STATUS_APPEARANCE[pickup.status];
    return (
      <Card>
        <EmptyState
          compact
          icon={outlineIcon}
          color={color}
          title={t('pickup.noPhoto')}
        />
      </Card>
    );
  }
  const uri = resolveUrl(pickup.photo.url);
  return (
    <>
      <PhotoThumbnail
        uri={uri}
        accessibilityLabel={t('pickup.openPhoto')}
        aspectRatio={1.2}
        onPress={() => setIsViewerOpen(true)}
        style={styles.photo}
      />
      <PhotoViewer
        photos={[{ uri, title: formatUnitLabel(pickup.unit.number) }]}
        initialIndex={isViewerOpen ? 0 : null}
        onClose={() => setIsViewerOpen(false)}
        renderDetails={() => <PickupMetadata pickup={pickup} showCoordinates />}
      />
    </>
  );
}
