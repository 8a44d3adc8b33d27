import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Chip,
  PhotoThumbnail,
  Text,
  Touchable,
  useTheme,
} from '../../../components';
import type { UnitSelection } from '../../../components/route/UnitSheets';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { sizes } from '../../../constants/theme';
import { isExceptionStatus, type ExceptionStatus } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import {
  listAvailableStatuses,
  needsVisit,
} from '../../../utils/routeProgress';
import { styles } from '../styles';
import { SwipeActions } from './SwipeActions';

const HIGHLIGHTS = {
  next: { icon: 'arrow-forward', color: 'primary', labelKey: 'row.next' },
  returnVisit: {
    icon: 'return-down-back',
    color: 'accent',
    labelKey: 'row.returnVisit',
  },
} as const;

export interface UnitRowHandlers {
  onOpenCamera: (unitId: string) => void;
  onSelect: (selection: UnitSelection) => void;
}

interface UnitRowProps extends UnitRowHandlers {
  unit: RouteUnit;
  isNext: boolean;
  timezone: string;
}

function useUnitDescription(
  { pickup, returnVisit, syncState }: RouteUnit,
  timezone: string,
): string {
  const { t } = useTranslation('routeRun');
  const { formatTime, formatPickupReason, formatShortName } = useFormatters();
  if (syncState === 'failed') {
    return t('unit.syncState.failed');
  }
  if (returnVisit?.note || pickup === null) {
    return returnVisit?.note ?? '';
  }
  const detail = pickup.reason
    ? formatPickupReason(pickup.reason)
    : formatTime(pickup.capturedAt, timezone);
  return pickup.teammateName
    ? `${detail} · ${formatShortName(pickup.teammateName)}`
    : detail;
}

function UnitRowContent({
  unit,
  isNext,
  timezone,
  onOpenCamera,
  onSelect,
}: UnitRowProps): ReactElement {
  const { t } = useTranslation(['routeRun', 'common']);
  const theme = useTheme();
  const description = useUnitDescription(unit, timezone);
  // Lifting the finger after a swipe must not count as a press.
  const [isSliding, setIsSliding] = useState(false);
  const isDue = needsVisit(unit);
  const statusAppearance = PICKUP_STATUS_APPEARANCE[unit.status];
  const nextHighlight = isNext ? HIGHLIGHTS.next : null;
  const highlight =
    isDue && unit.returnVisit ? HIGHLIGHTS.returnVisit : nextHighlight;
  const { icon, color } = highlight ?? statusAppearance;
  const statusLabel = highlight
    ? t(highlight.labelKey)
    : t(`common:${statusAppearance.labelKey}`);
  const unitLabel = t('common:format.unit', { number: unit.number });
  const exceptionStatuses =
    listAvailableStatuses(unit).filter(isExceptionStatus);

  /** Opens the reason sheet if `actionName` is an available exception, and otherwise the action sheet. */
  function selectUnit(actionName?: string): void {
    const exceptionStatus = exceptionStatuses.find(
      status => status === actionName,
    );
    onSelect({ unitId: unit.id, exceptionStatus });
  }

  function describeAction(name: ExceptionStatus): {
    name: string;
    label: string;
  } {
    return { name, label: t(`common:pickupStatus.${name}`) };
  }

  return (
    <SwipeActions
      isEnabled={exceptionStatuses.length > 0}
      onSwipe={selectUnit}
      onSlidingChange={setIsSliding}
    >
      <Touchable
        aria-label={[unitLabel, statusLabel, description]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={t(isDue ? 'row.cameraHint' : 'row.detailsHint')}
        accessibilityActions={[
          ...exceptionStatuses.map(describeAction),
          { name: 'longpress', label: t('row.moreActions') },
        ]}
        onAccessibilityAction={event =>
          selectUnit(event.nativeEvent.actionName)
        }
        disabled={isSliding}
        onPress={() => (isDue ? onOpenCamera(unit.id) : selectUnit())}
        onLongPress={() => selectUnit()}
        style={[
          styles.unitRow,
          highlight && { borderColor: theme.colors[color] },
          isNext && { backgroundColor: theme.selectedBackground },
        ]}
      >
        <PhotoThumbnail
          uri={unit.pickup?.thumbnailUri}
          size={sizes.target}
          icon={highlight ? 'camera' : statusAppearance.outlineIcon}
          color={color}
          accessibilityLabel={t('unit.photo', { number: unit.number })}
        />
        <View style={styles.fill}>
          <Text variant="unitNumber">{unit.number}</Text>
          {description !== '' && (
            <Text
              variant="caption"
              color={unit.syncState === 'failed' ? 'error' : 'textMuted'}
              numberOfLines={2}
            >
              {description}
            </Text>
          )}
        </View>
        <Chip
          icon={icon}
          color={color}
          label={statusLabel}
          style={styles.unitChip}
        />
      </Touchable>
    </SwipeActions>
  );
}

export const UnitRow = memo(UnitRowContent);
