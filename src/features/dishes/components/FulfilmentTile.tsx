import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import {
  Icon,
  IconTile,
  PressableScale,
  Text,
  triggerHaptic,
  type IconComponent,
} from '@components/ui';

interface FulfilmentTileProps {
  icon: IconComponent;
  title: string;
  detail: string;
  isSelected: boolean;
  /** Mutes the tile, which stays pressable unless it is also `disabled`. */
  isUnavailable?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function FulfilmentTile({
  icon,
  title,
  detail,
  isSelected,
  isUnavailable = false,
  disabled = false,
  onPress,
}: FulfilmentTileProps) {
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityRole="radio"
      accessibilityLabel={`${title}, ${detail}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      style={[styles.tile, isUnavailable && styles.unavailable, isSelected && styles.selected]}
    >
      <View style={styles.icons}>
        <IconTile icon={icon} size={36} tone={isUnavailable ? 'neutral' : 'primary'} />
        {isSelected && <Icon icon={CircleCheck} color="textAccent" />}
      </View>
      <View>
        <Text variant="title" color={isUnavailable ? 'textSecondary' : 'textPrimary'}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.background },
  selected: { borderColor: colors.textAccent, boxShadow: `0 0 0 3px ${colors.primaryMuted}` },
  icons: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
}));
