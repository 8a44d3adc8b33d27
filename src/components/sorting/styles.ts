import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  position: { minWidth: spacing.xl },
});
