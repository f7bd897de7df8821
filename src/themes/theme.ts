import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, createColors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export function createTheme(brandColor: string, isDark: boolean): Theme {
  return { colors: createColors(brandColor, isDark), isDark };
}

export const ThemeContext = createContext(createTheme(DEFAULT_BRAND_COLOR, false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(getStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
