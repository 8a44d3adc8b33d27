import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const THUMBNAIL_SIZE = 48;

export const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  textColumn: { flex: 1, gap: spacing.xxs },
  titleRow: { justifyContent: 'space-between' },
  errorText: { gap: spacing.xs },
  action: { flexGrow: 1, flexBasis: 'auto' },
});
