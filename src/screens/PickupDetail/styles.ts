import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  photo: { borderRadius: radii.card },
  earlierDates: { flexDirection: 'row', gap: spacing.sm },
  earlierDate: { flex: 1, maxWidth: '20%', gap: spacing.xs },
});
