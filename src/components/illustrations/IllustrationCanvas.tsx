import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, LinearGradient, Path, Stop } from 'react-native-svg';

import { artworkColors as art, useTheme } from '@app/theme';

const GRADIENT_STOPS = {
  green: [art.greenLight, art.green],
  clay: [art.clayLight, art.clay],
  marigold: [art.marigold, art.orange],
  tortilla: [art.cream, art.corn],
  corn: [art.corn, art.marigold],
  iron: [art.ironLight, art.iron],
} as const;

const BACKDROP = 'M104 14c44 0 82 28 84 76s-24 92-82 94S10 156 12 104 56 14 104 14Z';
const SPARKLE = 'M0-8C1-3 3-1 8 0 3 1 1 3 0 8-1 3-3 1-8 0-3-1-1-3 0-8Z';

export interface IllustrationProps {
  size?: number;
}

interface IllustrationCanvasProps extends IllustrationProps {
  children: (getFill: (name: keyof typeof GRADIENT_STOPS) => string) => ReactNode;
}

/** A 200-unit canvas with the backdrop, ground shadow and sparkles that illustrations share. */
export function IllustrationCanvas({ size = 170, children }: IllustrationCanvasProps) {
  const { colors } = useTheme();
  const idPrefix = useId();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          {Object.entries(GRADIENT_STOPS).map(([name, [start, end]]) => (
            <LinearGradient key={name} id={idPrefix + name} x1="0.2" y1="0" x2="0.7" y2="1">
              <Stop offset="0" stopColor={start} />
              <Stop offset="1" stopColor={end} />
            </LinearGradient>
          ))}
        </Defs>
        <Path d={BACKDROP} fill={art.greenLight} opacity={0.16} />
        <Ellipse cx={100} cy={166} rx={54} ry={7} fill={colors.shadow} opacity={0.12} />
        <Path d={SPARKLE} transform="translate(168 42) scale(1.2)" fill={art.marigold} />
        <Path d={SPARKLE} transform="translate(27 60) scale(0.8)" fill={art.greenLight} />
        <Circle cx={44} cy={36} r={3} fill={art.tomato} />
        <Circle cx={185} cy={66} r={2.5} fill={art.greenLight} />
        {children(name => `url(#${idPrefix}${name})`)}
      </Svg>
    </View>
  );
}
