import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel, Text, Touchable } from '../../../components';
import { checkBrandColor } from '../../../domain';
import { styles } from '../styles';

interface ColorTabProps {
  label: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorTab({
  label,
  color,
  isSelected,
  onPress,
}: ColorTabProps): ReactElement {
  const { t } = useTranslation('branding', { keyPrefix: 'contrast' });
  const isPassing = checkBrandColor(color).suggestedColor === null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.colorTab, isSelected && styles.selectedColorTab]}
    >
      <View
        style={[styles.swatch, styles.smallSwatch, { backgroundColor: color }]}
      />
      <View style={styles.fill}>
        <Text variant="bodyStrong">{label}</Text>
        {isPassing ? (
          <IconLabel
            icon="checkmark-circle"
            color="success"
            label={t('passing')}
          />
        ) : (
          <IconLabel icon="alert-circle" color="error" label={t('failing')} />
        )}
      </View>
    </Touchable>
  );
}
