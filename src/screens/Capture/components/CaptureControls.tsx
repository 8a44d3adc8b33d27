import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable, type IconName } from '../../../components';
import { ShutterButton } from '../../../components/camera/ShutterButton';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { MAX_FONT_SCALE } from '../../../constants/theme';
import type { ExceptionStatus } from '../../../domain';
import { styles } from '../styles';

interface SideButtonProps {
  icon: IconName;
  label: string;
  detail?: string;
  disabled: boolean;
  onPress: () => void;
}

/** Keeps its look while disabled, since that happens briefly at every unit. */
function SideButton({
  icon,
  label,
  detail,
  disabled,
  onPress,
}: SideButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={onPress}
      style={styles.sideButton}
    >
      <Icon name={icon} size={24} />
      <Text
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {label}
      </Text>
      {detail ? (
        <Text
          variant="footnote"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface ShutterControlsProps {
  unitNumber: string;
  isLocked: boolean;
  canCapture: boolean;
  onCapture: () => void;
  onNoBin: () => void;
  onMore: () => void;
}

export function ShutterControls(props: ShutterControlsProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  return (
    <Row>
      <SideButton
        icon={PICKUP_STATUS_APPEARANCE.no_bin.outlineIcon}
        label={t('common:pickupStatus.no_bin')}
        detail={t('common:pickupReasons.nothing_at_door')}
        disabled={props.isLocked}
        onPress={props.onNoBin}
      />
      <ShutterButton
        accessibilityLabel={t('shutter', { number: props.unitNumber })}
        disabled={props.isLocked || !props.canCapture}
        onPress={props.onCapture}
      />
      <SideButton
        icon="ellipsis-horizontal"
        label={t('more')}
        disabled={props.isLocked}
        onPress={props.onMore}
      />
    </Row>
  );
}

interface ExceptionControlsProps {
  isLocked: boolean;
  onSelect: (status: ExceptionStatus) => void;
}

/** The only results that a unit can get without the camera. */
export function ExceptionControls({
  isLocked,
  onSelect,
}: ExceptionControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      {(['no_bin', 'skipped'] as const).map(status => (
        <SideButton
          key={status}
          icon={PICKUP_STATUS_APPEARANCE[status].outlineIcon}
          label={t(`pickupStatus.${status}`)}
          disabled={isLocked}
          onPress={() => onSelect(status)}
        />
      ))}
    </Row>
  );
}
