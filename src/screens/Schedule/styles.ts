import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The negative margin keeps seven targets 48 wide on a 360-point screen.
  weekStrip: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
  dayStatus: { minHeight: spacing.gutter },
  serviceCard: { gap: spacing.xs, paddingVertical: spacing.md },
  dateTile: {
    minWidth: sizes.target,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.chip,
  },
});
