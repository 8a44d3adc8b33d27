import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, PhotoThumbnail, Text, Touchable } from '../../../components';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { MAX_FONT_SCALE } from '../../../constants/theme';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import { styles } from '../styles';

interface LastResultBarProps {
  unit: RouteUnit;
  disabled: boolean;
  onChange: () => void;
}

/** Renders nothing once the result is cleared. */
export function LastResultBar({
  unit: { number, status, pickup },
  disabled,
  onChange,
}: LastResultBarProps): ReactElement | null {
  const { t } = useTranslation('capture');
  if (status === 'pending') {
    return null;
  }
  const { icon, color } = PICKUP_STATUS_APPEARANCE[status];
  const summary = t(`lastResult.${status}`, { number });
  return (
    <Touchable
      aria-label={`${summary}, ${t('change')}`}
      disabled={disabled}
      onPress={onChange}
      style={styles.lastResult}
    >
      <PhotoThumbnail
        uri={pickup?.thumbnailUri}
        size={40}
        icon={icon}
        color={color}
        accessibilityLabel={summary}
      />
      {pickup?.thumbnailUri ? <Icon name={icon} color={color} /> : null}
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        style={styles.fill}
      >
        {summary}
      </Text>
      <Text
        variant="bodyStrong"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
      >
        {t('change')}
      </Text>
    </Touchable>
  );
}
