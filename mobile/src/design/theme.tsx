import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Lifts a surface off the page: a shadow in light mode, a border in dark mode. */
  elevation: ViewStyle;
}

export type Appearance = 'system' | Theme['scheme'];

const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    elevation: { boxShadow: '0 6px 18px rgba(6, 78, 89, 0.07)' },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    elevation: { borderWidth: 1, borderColor: DARK_COLORS.border },
  },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[appearance === 'system' ? systemScheme : appearance]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (stylesByScheme[theme.scheme] ??= StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
