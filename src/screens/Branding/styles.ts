import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { overflow: 'hidden', pointerEvents: 'none' },
  colorTab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    minHeight: sizes.porterTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedColorTab: {
    borderColor: colors.text,
    backgroundColor: colors.surfaceRaised,
  },
  editor: { gap: spacing.xs, paddingTop: spacing.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap' },
  preset: {
    width: '20%',
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  sliderLabel: { minWidth: '20%' },
});
