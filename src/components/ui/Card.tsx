import { View, type ViewProps } from 'react-native';

import { createStyles, spacing, toneColors, useTheme, type Tone } from '@app/theme';

import { BrandGradient, Gradient } from './Gradient';
import { PressableScale } from './PressableScale';

const PADDINGS = { none: 0, small: spacing.md, medium: spacing.lg, large: spacing.xl };

interface CardProps extends ViewProps {
  padding?: keyof typeof PADDINGS;
  /** Replaces the raised surface with a flat tint. */
  tone?: Tone;
  onPress?: () => void;
  onPressIn?: () => void;
}

export function Card({
  padding = 'medium',
  tone,
  onPress,
  onPressIn,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: colors[toneColors[tone].background] } : styles.raised,
    { padding: PADDINGS[padding] },
    style,
  ];

  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <PressableScale
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={cardStyle}
      {...viewProps}
    />
  );
}

interface GradientCardProps extends ViewProps {
  variant?: 'brand' | 'neutral';
  padding?: keyof typeof PADDINGS;
}

export function GradientCard({
  variant = 'brand',
  padding = 'large',
  style,
  ...viewProps
}: GradientCardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, { padding: PADDINGS[padding] }, style];

  if (variant === 'neutral') return <Gradient name="neutral" style={cardStyle} {...viewProps} />;
  return <BrandGradient style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  card: { borderRadius: radii.card },
  raised: { backgroundColor: colors.surfaceRaised, ...shadows.elevation2 },
}));
