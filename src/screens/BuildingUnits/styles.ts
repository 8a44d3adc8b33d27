import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  cell: { flex: 1, paddingHorizontal: spacing.xs },
  // Offsets the outer cells' padding, so that the tiles align with the gutter.
  grid: { paddingHorizontal: spacing.gutter - spacing.xs },
  gridHeader: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  rowGap: { height: spacing.sm },
  skeletonCell: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.porterTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inactiveTile: { borderStyle: 'dashed', backgroundColor: colors.background },
});
