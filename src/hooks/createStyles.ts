import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../constants/theme';
import { useTheme } from './useTheme';

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
