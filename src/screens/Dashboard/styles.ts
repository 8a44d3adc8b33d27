import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  headingText: { flex: 1, gap: spacing.xxs },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  name: { flexGrow: 1, flexBasis: 110 },
  mapBody: { flexGrow: 1, gap: spacing.md },
  mapFrame: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  buildingRows: { gap: spacing.xs },
  buildingCell: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  buildingFill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  buildingLabel: { fontWeight: '700', paddingHorizontal: spacing.xxs },
});
