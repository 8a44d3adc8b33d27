import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  spacing,
  typography,
} from '../../constants/theme';
import { formatNumber } from '../../utils/numberFormat';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  value: string;
  icon?: IconName;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
  /** Defaults to true for a multiline field; needs `maxLength`. */
  showCounter?: boolean;
  ref?: Ref<TextInput>;
}

/** A labeled TextInput. `secureTextEntry` adds a button that reveals the text. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  multiline,
  showCounter = multiline,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value, maxLength, keyboardType, editable = true } = inputProps;
  const isCredential = secureTextEntry || keyboardType === 'email-address';
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && { borderColor: theme.colors.primary },
          Boolean(error) && fieldStyles.invalid,
          !editable && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <View style={styles.inputColumn}>
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            keyboardAppearance="dark"
            placeholderTextColor={colors.placeholder}
            selectionColor={theme.colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE.body}
            multiline={multiline}
            secureTextEntry={secureTextEntry && !isRevealed}
            autoCapitalize={isCredential ? 'none' : 'sentences'}
            autoCorrect={!isCredential}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, multiline && styles.multilineInput, style]}
            {...inputProps}
          />
          {showCounter && maxLength !== undefined && (
            <Text
              variant="caption"
              color={value.length < maxLength ? 'textMuted' : 'warning'}
              align="right"
              style={styles.counter}
            >
              {`${formatNumber(value.length)} / ${formatNumber(maxLength)}`}
            </Text>
          )}
        </View>
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="textMuted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(
              isRevealed ? 'fields.hidePassword' : 'fields.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailing}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  inputColumn: { flex: 1 },
  input: {
    minHeight: 53,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
    // The border of the box indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 88,
    maxHeight: 176,
    paddingTop: 15,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { paddingBottom: 10 },
  trailing: { marginHorizontal: -spacing.md },
});
