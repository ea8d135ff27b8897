import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, motion } from '@app/theme';
import { Icon, PressableScale, triggerHaptic } from '@components/ui';

const BOX_SIZE = 26;

interface OrderCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Sits in the top right corner of its parent. */
export function OrderCheckbox({ label, isChecked, onChange }: OrderCheckboxProps) {
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      aria-checked={isChecked}
      pressedScale={motion.pressedScale.icon}
      onPress={() => {
        triggerHaptic('selection');
        onChange(!isChecked);
      }}
      style={styles.target}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon={Check} size={17} color="onPrimary" />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE + spacing.md,
    height: MIN_TOUCH_SIZE + spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.sm,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
