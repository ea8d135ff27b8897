import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, useTheme } from '@app/theme';

import { Badge } from './Badge';
import { Text } from './Text';

interface SliderProps {
  label: string;
  valueLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, valueLabel, value, min, max, step, onChange }: SliderProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Badge label={valueLabel} tone="primary" />
      </View>
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueLabel }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        // The native sliders report 32-bit floats, such as 1.2000000476 for 1.2.
        onValueChange={nextValue => onChange(Number(nextValue.toFixed(3)))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
}));
