import CircleCheck from 'lucide-react-native/icons/circle-check';
import Circle from 'lucide-react-native/icons/circle';
import { useState } from 'react';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { Icon, ListRow, PressableScale, Sheet, Text, type IconComponent } from '@components/ui';

interface PreferenceRowProps<Value extends string> {
  title: string;
  icon: IconComponent;
  value: Value;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A settings row that opens a sheet with its options. */
export function PreferenceRow<Value extends string>({
  title,
  icon,
  value,
  options,
  getLabel,
  onChange,
}: PreferenceRowProps<Value>) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOption(option: Value): void {
    setIsSheetVisible(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={getLabel(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <View accessibilityRole="radiogroup" style={styles.options}>
          {options.map(option => {
            const isSelected = option === value;
            return (
              <PressableScale
                key={option}
                accessibilityRole="radio"
                accessibilityLabel={getLabel(option)}
                aria-checked={isSelected}
                onPress={() => selectOption(option)}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <Text variant="title" style={styles.label}>
                  {getLabel(option)}
                </Text>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={22}
                  color={isSelected ? 'textAccent' : 'borderStrong'}
                />
              </PressableScale>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  options: { gap: spacing.sm },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
  label: { flex: 1 },
}));
