import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  progress: { gap: spacing.sm },
  progressLabels: { alignItems: 'flex-end' },
  timeLeft: { flex: 1, marginBottom: spacing.xxs },
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  toolbar: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingRight: spacing.gutter,
  },
  searchField: { flex: 1, paddingLeft: spacing.gutter },
  jumpBar: { gap: spacing.sm, paddingLeft: spacing.gutter },
  // FlashList slides a sticky header above its own bounds.
  list: { flex: 1, overflow: 'hidden' },
  // Rows carry the gutter, because a sticky header is drawn outside the content's padding.
  listContent: { paddingHorizontal: 0, paddingTop: 0 },
  emptyList: { padding: spacing.gutter },
  buildingHeader: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  swipeFrame: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  swipeHints: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  unitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.unitRow,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  unitChip: { maxWidth: '45%' },
  footerSideButton: { maxWidth: '27%', alignSelf: 'stretch' },
  footerMainButton: { flex: 1, alignSelf: 'stretch' },
});
