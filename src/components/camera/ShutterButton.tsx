import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { useTheme } from '../ThemeProvider';
import { Touchable } from '../Touchable';

interface ShutterButtonProps {
  accessibilityLabel: string;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  accessibilityLabel,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const borderColor = useTheme().colors.primary;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor }, disabled && styles.disabled]}
    >
      <View style={styles.center}>
        <GradientFill />
        <Icon name="camera" size={30} color="background" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.shutter,
    height: sizes.shutter,
    padding: 5,
    borderRadius: radii.round,
    borderWidth: 4,
  },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.5 },
});
