import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '../constants/theme';

/** Sets the color that shows behind a screen during a transition. */
export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.surface,
  },
};
