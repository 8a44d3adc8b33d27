import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, radii, spacing } from '../../constants/theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { useTheme } from '../ThemeProvider';
import { Touchable } from '../Touchable';

const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: motion.exitDurationMs,
} as const;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  value,
  onChange,
  description,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={rowProps.disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        title={label}
        subtitle={description}
        trailing={
          <View
            style={[
              styles.track,
              value && { backgroundColor: theme.colors.primary },
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                value && styles.checkedThumb,
                !isMotionReduced && THUMB_TRANSITION,
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
    transform: [{ translateX: 0 }],
  },
  checkedThumb: {
    backgroundColor: colors.background,
    transform: [{ translateX: 20 }],
  },
});
