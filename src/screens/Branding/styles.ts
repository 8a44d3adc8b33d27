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
    gap: spacing.sm,
    minHeight: sizes.porterTarget,
    paddingHorizontal: 10,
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
  editor: { gap: 0, paddingTop: spacing.sm },
  presets: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  preset: {
    flex: 1,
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
  smallSwatch: { width: 30, height: 30 },
  controlLabel: { minWidth: '20%' },
});
