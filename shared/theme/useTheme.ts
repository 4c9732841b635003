import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { light, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(light);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for styles that depend on the theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
