import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  icon?: IconName;
  valueColor?: ColorName;
}

export function DetailRow({
  label,
  value,
  icon,
  valueColor,
}: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {icon && <Icon name={icon} size={20} color="textMuted" />}
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="bodyStrong"
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
