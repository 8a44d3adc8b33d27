import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { PhotoThumbnail, Row, Text, type IconName } from '../../../components';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n';
import type { QueueItem } from '../../../sync/queueItem';
import { styles, THUMBNAIL_SIZE } from '../styles';

const ICONS_BY_ITEM_TYPE = {
  clock_in: 'log-in-outline',
  clock_out: 'log-out-outline',
  issue: 'alert-circle-outline',
  message: 'chatbubble-outline',
} satisfies Record<string, IconName>;

interface ItemLabels {
  title: string;
  detail: string;
  icon: IconName;
}

function useItemLabels(item: QueueItem): ItemLabels {
  const { t } = useTranslation(['sync', 'common']);
  const { formatBuildingLabel, formatUnitLabel } = useFormatters();
  if (item.type === 'pickup') {
    const { status, unit } = item;
    const statusLabel =
      status === 'pending'
        ? t('clearedPickup')
        : t(`common:pickupStatus.${status}`);
    return {
      title: formatUnitLabel(unit.number),
      detail: `${statusLabel} · ${formatBuildingLabel(unit.buildingLabel)}`,
      icon: PICKUP_STATUS_APPEARANCE[status].outlineIcon,
    };
  }
  const labels = {
    title: t(`itemTypes.${item.type}`),
    icon: ICONS_BY_ITEM_TYPE[item.type],
  };
  if (item.type === 'issue') {
    const unitLabel = item.unit && formatUnitLabel(item.unit.number);
    return {
      ...labels,
      detail: [unitLabel, item.note].filter(Boolean).join(' · '),
    };
  }
  return { ...labels, detail: item.type === 'message' ? item.body : '' };
}

interface QueueItemDescriptionProps {
  item: QueueItem;
  chip?: ReactNode;
}

export function QueueItemDescription({
  item,
  chip,
}: QueueItemDescriptionProps): ReactElement {
  const { photoFiles } = useDependencies();
  const { formatDateTime } = useFormatters();
  const { title, detail, icon } = useItemLabels(item);
  const { property, recordedAt } = item;
  const [photo] = item.photos;
  return (
    <Row>
      <PhotoThumbnail
        uri={photo && photoFiles.resolveUri(photo.relativePath)}
        accessibilityLabel={title}
        icon={icon}
        size={THUMBNAIL_SIZE}
      />
      <View accessible style={styles.textColumn}>
        <Row wrap gap={spacing.xs} style={styles.titleRow}>
          <Text variant="heading">{title}</Text>
          {chip}
        </Row>
        {detail !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {formatDateTime(recordedAt, property.timezone)} · {property.name}
        </Text>
      </View>
    </Row>
  );
}
