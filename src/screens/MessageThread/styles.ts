import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';

/** Inner height of the composer's field with one line of text. */
export const INPUT_HEIGHT = sizes.porterTarget - 2 * sizes.border;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  entry: { gap: spacing.md },
  bubble: {
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  receivedBubble: { borderBottomLeftRadius: 6 },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  wideBubble: { width: '88%' },
  bubbleStatus: { alignSelf: 'flex-end' },
  link: {
    paddingHorizontal: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceRaised,
  },
  composerRow: { alignItems: 'flex-end' },
  input: { minHeight: INPUT_HEIGHT, maxHeight: 132 },
});
