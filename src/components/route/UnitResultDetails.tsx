import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICKUP_STATUS_APPEARANCE } from '../../constants/pickupStatus';
import { spacing } from '../../constants/theme';
import type { RouteUnit } from '../../hooks/useOpenAssignment';
import { useFormatters } from '../../i18n';
import { IconLabel } from '../IconLabel';
import { Row } from '../layout/Row';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { PhotoViewer } from '../photos/PhotoViewer';
import { StatusChip } from '../StatusChip';

const SYNC_STATE_APPEARANCE = {
  local: { icon: 'cloud-upload-outline', color: 'warning' },
  uploading: { icon: 'cloud-upload-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
  synced: { icon: 'cloud-done-outline', color: 'textMuted' },
} as const;

interface UnitResultDetailsProps {
  unit: RouteUnit;
  timezone: string;
}

/** Renders nothing for a pending unit. */
export function UnitResultDetails({
  unit: { number, status, pickup, syncState },
  timezone,
}: UnitResultDetailsProps): ReactElement | null {
  const { t } = useTranslation('routeRun');
  const { formatTime, formatPickupReason } = useFormatters();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (pickup === null) {
    return null;
  }
  const { photoUri, reason, teammateName } = pickup;
  const { outlineIcon, color } = PICKUP_STATUS_APPEARANCE[status];
  const photoTitle = t('unit.photo', { number });
  return (
    <Row gap={spacing.lg}>
      <PhotoThumbnail
        uri={pickup.thumbnailUri}
        size={112}
        icon={outlineIcon}
        color={color}
        accessibilityLabel={photoTitle}
        onPress={photoUri ? () => setIsViewerOpen(true) : undefined}
      />
      <View style={styles.facts}>
        <StatusChip status={status} />
        {reason !== null && (
          <IconLabel
            icon="chatbox-outline"
            label={formatPickupReason(reason)}
          />
        )}
        <IconLabel
          icon="time-outline"
          label={formatTime(pickup.capturedAt, timezone)}
        />
        {teammateName !== null && (
          <IconLabel icon="person-outline" label={teammateName} />
        )}
        {teammateName === null && syncState !== 'discarded' && (
          <IconLabel
            {...SYNC_STATE_APPEARANCE[syncState]}
            label={t(`unit.syncState.${syncState}`)}
          />
        )}
      </View>
      {photoUri !== null && (
        <PhotoViewer
          photos={[{ uri: photoUri, title: photoTitle }]}
          initialIndex={isViewerOpen ? 0 : null}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
