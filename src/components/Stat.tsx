import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface StatProps {
  value: string;
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A figure above its label. Siblings share their row equally. */
export function Stat({ value, label, color, style }: StatProps): ReactElement {
  return (
    <View accessible style={[styles.stat, style]}>
      <Text
        variant="headline"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

interface StatCardProps extends StatProps {
  detail?: string;
}

/** A card with a label above its figure. Siblings share their row equally. */
export function StatCard({
  value,
  label,
  detail,
  color,
  style,
}: StatCardProps): ReactElement {
  return (
    <Card style={[styles.stat, styles.card, style]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text
        variant="title"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {detail ? (
        <Text variant="footnote" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1, alignSelf: 'stretch' },
  card: { gap: spacing.xxs },
});
