export { artworkColors, toneColors, type ColorToken, type Tone } from './colors';
export { createStyles } from './createStyles';
export type { GradientName } from './gradients';
export { MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { motion } from './motion';
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
export { fontAssets, type TextVariant } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
