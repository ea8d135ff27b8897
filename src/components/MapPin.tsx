import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, LinearGradient, Path, Stop } from 'react-native-svg';

import { artworkColors } from '@app/theme';

const HEIGHT_RATIO = 1.25;
const OUTLINE = 'M20 48C17 42 2 33 2 20a18 18 0 0 1 36 0c0 13-15 22-18 28Z';

interface MapPinProps {
  /** The width. The tip is at the bottom centre. */
  size?: number;
  icon?: LucideIcon;
}

export function MapPin({ size = 40, icon: PinIcon }: MapPinProps) {
  const gradientId = useId();

  return (
    <View>
      <Svg width={size} height={size * HEIGHT_RATIO} viewBox="0 0 40 50">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={artworkColors.greenLight} />
            <Stop offset="0.42" stopColor={artworkColors.green} />
            <Stop offset="1" stopColor={artworkColors.greenDark} />
          </LinearGradient>
        </Defs>
        <Ellipse cx={20} cy={47.5} rx={7} ry={2.5} fill={artworkColors.ink} opacity={0.25} />
        <Path
          d={OUTLINE}
          fill={`url(#${gradientId})`}
          stroke={artworkColors.white}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {!PinIcon && <Circle cx={20} cy={20} r={6.5} fill={artworkColors.white} />}
      </Svg>
      {PinIcon && (
        <View style={[styles.icon, { width: size, height: size }]}>
          <PinIcon size={size * 0.45} color={artworkColors.white} strokeWidth={2.4} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
