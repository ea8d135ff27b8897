import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { artworkColors, createStyles, useTheme, type GradientName } from '@app/theme';

interface GradientProps extends ViewProps {
  name: GradientName;
}

export function Gradient({ name, ...viewProps }: GradientProps) {
  const { gradients } = useTheme();

  return <LinearGradient {...gradients[name]} {...viewProps} />;
}

/** The highlight sits on the darkest corner, where it cannot lower the contrast below 4.5:1. */
export function BrandGradient({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const highlightId = useId();

  return (
    <Gradient name="brand" style={[styles.clipped, style]} {...viewProps}>
      <View style={[StyleSheet.absoluteFill, styles.highlight]}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={highlightId} cx="100%" cy="100%" r="100%" fx="100%" fy="100%">
              <Stop offset="0" stopColor={artworkColors.greenLight} stopOpacity={0.42} />
              <Stop offset="0.55" stopColor={artworkColors.greenLight} stopOpacity={0.13} />
              <Stop offset="1" stopColor={artworkColors.greenLight} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${highlightId})`} />
        </Svg>
      </View>
      {children}
    </Gradient>
  );
}

const useStyles = createStyles(() => ({
  clipped: { overflow: 'hidden' },
  highlight: { pointerEvents: 'none' },
}));
