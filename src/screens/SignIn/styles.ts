import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  appName: { fontSize: 34, lineHeight: 42 },
  illustration: { flexGrow: 2.5, minHeight: 56 },
  forgotPassword: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  form: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
