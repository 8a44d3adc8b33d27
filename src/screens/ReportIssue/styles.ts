import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';

export const styles = StyleSheet.create({
  category: { minHeight: sizes.porterTarget },
  offlineNotice: { alignSelf: 'center' },
});
