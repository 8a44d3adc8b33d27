import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  createTheme,
  DEFAULT_BRANDING,
  type Branding,
  type Theme,
} from '../constants/theme';

const ThemeContext = createContext(createTheme(DEFAULT_BRANDING));

interface ThemeProviderProps extends Partial<Branding> {
  children: ReactNode;
}

/** Applies `#RRGGBB` brand colors to its subtree. A nested provider overrides its parent. */
export function ThemeProvider({
  primaryColor = DEFAULT_BRANDING.primaryColor,
  accentColor = DEFAULT_BRANDING.accentColor,
  children,
}: ThemeProviderProps): ReactElement {
  const theme = useMemo(
    () => createTheme({ primaryColor, accentColor }),
    [primaryColor, accentColor],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
