import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: spacing.xl },
  profileText: { alignSelf: 'stretch', gap: spacing.xxs },
});
