import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme, type Theme } from './themes';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook whose styles are built once per theme, so their identity is stable. */
export function createStyles<Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
