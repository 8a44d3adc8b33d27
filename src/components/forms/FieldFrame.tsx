import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { IconLabel } from '../IconLabel';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Places a label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel = false,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      {!hideLabel && (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <IconLabel icon="alert-circle" color="error" label={error} />
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.porterTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  disabled: { opacity: 0.6 },
});
