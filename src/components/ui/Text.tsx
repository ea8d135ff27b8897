import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorToken, type TextVariant } from '@app/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors, typography } = useTheme();

  return (
    <NativeText
      accessibilityRole={variant.startsWith('heading') ? 'header' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
