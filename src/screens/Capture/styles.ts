import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.background },
  // Extends below the rounded corners of the control panel.
  viewfinder: { ...StyleSheet.absoluteFill, bottom: -radii.header },
  header: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  scrim: { ...StyleSheet.absoluteFill, bottom: -56, pointerEvents: 'none' },
  headerSide: { width: sizes.target },
  body: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  buildingNotice: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  failure: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  lastResult: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.porterTarget,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.background,
  },
  sideButton: {
    flex: 1,
    alignSelf: 'stretch',
    marginVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 80,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
