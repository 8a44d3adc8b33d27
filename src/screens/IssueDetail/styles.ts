import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

export const PHOTO_GAP = spacing.sm;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  outcome: { flexGrow: 1 },
  photoRow: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  photoRowContent: { gap: PHOTO_GAP, paddingHorizontal: spacing.gutter },
  photo: { borderRadius: radii.card },
  event: { flexDirection: 'row', gap: spacing.md },
  eventMarker: { alignItems: 'center' },
  eventLine: { flex: 1, width: 2, backgroundColor: colors.border },
  eventText: { flex: 1, gap: spacing.xxs, paddingBottom: spacing.lg },
  lastEventText: { paddingBottom: 0 },
});
