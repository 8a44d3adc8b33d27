import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A short fact with its icon, such as "240 units". */
export function IconLabel({
  icon,
  label,
  color = 'textMuted',
  iconColor = color,
  style,
}: IconLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text
        variant={color === 'textMuted' ? 'caption' : 'captionStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
