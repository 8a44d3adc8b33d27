import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  change: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '45%' },
  legend: { rowGap: spacing.xs },
  legendSwatch: { width: 12, height: 3, borderRadius: radii.round },
  measureTile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
});
