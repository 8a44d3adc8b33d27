import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

export const MAIN_PHOTO_ASPECT_RATIO = 4 / 3;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  outcome: { flexGrow: 1 },
  mainPhoto: { borderRadius: radii.card },
  event: { flexDirection: 'row', gap: spacing.md },
  eventMarker: { alignItems: 'center' },
  eventLine: { flex: 1, width: 2, backgroundColor: colors.border },
  eventText: { flex: 1, gap: spacing.xxs, paddingBottom: spacing.lg },
  lastEventText: { paddingBottom: 0 },
});
