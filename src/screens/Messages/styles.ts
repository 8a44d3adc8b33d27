import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  threadText: { flex: 1, gap: spacing.xxs },
});
