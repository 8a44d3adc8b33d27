import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.round },
});
