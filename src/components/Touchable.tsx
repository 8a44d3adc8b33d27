import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable with the button role and a pressed state. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: motion.pressScale }] },
});
