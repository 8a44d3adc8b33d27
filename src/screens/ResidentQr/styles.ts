import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', paddingTop: spacing.xl },
  codeFrame: { borderRadius: radii.control, overflow: 'hidden' },
});
