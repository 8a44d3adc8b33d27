import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapFrame: {
    height: 220,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  radius: { gap: spacing.sm },
});
