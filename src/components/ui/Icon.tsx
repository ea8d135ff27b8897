import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, toneColors, useTheme, type ColorToken, type Tone } from '@app/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
}

export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();

  // The wrapper keeps the glyph from shrinking beside long text and above sibling backgrounds.
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2.2} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconTile({ icon, tone = 'primary', size = 40, shape = 'square' }: IconTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.32);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));
