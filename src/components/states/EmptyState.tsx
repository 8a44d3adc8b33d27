import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorName } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    loading?: boolean;
  };
  /** A smaller illustration and title, for one section of a screen or a sheet. */
  compact?: boolean;
  /** Shown between the message and the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  color = 'primary',
  action,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  const circleColor = useTheme().colors[color];
  const iconSize = compact ? 28 : 46;
  return (
    <View style={[styles.container, !compact && styles.spacious]}>
      <View
        style={[
          styles.circle,
          {
            width: iconSize * 2.9,
            backgroundColor: applyOpacity(circleColor, 0.06),
          },
        ]}
      >
        <View
          style={[
            styles.circle,
            {
              width: iconSize * 2,
              backgroundColor: applyOpacity(circleColor, 0.12),
            },
          ]}
        >
          <Icon name={icon} size={iconSize} color={color} />
        </View>
      </View>
      <View style={styles.text}>
        <Text
          role="heading"
          variant={compact ? 'heading' : 'title'}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingVertical: spacing.md },
  spacious: { paddingTop: spacing.xxl },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.round,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
});
