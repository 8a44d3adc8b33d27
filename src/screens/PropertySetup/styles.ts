import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  mapFrame: {
    height: 170,
    marginVertical: spacing.sm,
    borderRadius: radii.chip,
    overflow: 'hidden',
    // A drag that starts on the map scrolls the screen.
    pointerEvents: 'none',
  },
  map: { flex: 1 },
});
