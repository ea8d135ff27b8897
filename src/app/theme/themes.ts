import { darkColors, lightColors, type Colors } from './colors';
import { darkGradients, lightGradients, type Gradients } from './gradients';
import { radii, shadows, spacing } from './metrics';
import { typography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  gradients: Gradients;
  spacing: typeof spacing;
  radii: typeof radii;
  shadows: typeof shadows;
  typography: typeof typography;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradients: lightGradients,
  spacing,
  radii,
  shadows,
  typography,
};

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  gradients: darkGradients,
};
