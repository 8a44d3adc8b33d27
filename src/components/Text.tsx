import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { MAX_FONT_SCALE, typography, type ColorName } from '../constants/theme';
import { useTheme } from './ThemeProvider';

const LARGE_TEXT_MIN_SIZE = 20;

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const variantStyle = typography[variant];
  const isLarge = variantStyle.fontSize >= LARGE_TEXT_MIN_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={
        maxFontSizeMultiplier ??
        (isLarge ? MAX_FONT_SCALE.large : MAX_FONT_SCALE.body)
      }
      style={[
        styles.text,
        variantStyle,
        { color: theme.colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
