import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', gap: spacing.xs },
  weekday: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceRaised,
  },
  nextService: { flex: 1, gap: spacing.xs },
});
