import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useFormatters } from '@app/i18n';
import { getServerTime } from '@app/store/clockStore';
import { createStyles } from '@app/theme';
import { Chip, ChipGroup, FieldError, Icon, PressableScale, Text } from '@components/ui';

import { TimePickerModal } from './TimePickerModal';

const FIELD_HEIGHT = 56;

interface TimeFieldProps {
  label: string;
  value: Date | null;
  onChange: (value: Date) => void;
  /** Shows a chip for each offset from now. Without it, the field only opens the picker. */
  offsetMinutes?: readonly number[];
  minimumDate?: Date;
  maximumDate?: Date;
  mode?: 'datetime' | 'time';
  error?: string;
}

function getOffset(value: Date | null, offsetMinutes: readonly number[]): number | undefined {
  const minutesFromNow =
    value && Math.round((value.getTime() - getServerTime()) / millisecondsInMinute);
  return offsetMinutes.find(offset => offset === minutesFromNow);
}

export function TimeField({
  label,
  value,
  onChange,
  offsetMinutes,
  minimumDate,
  maximumDate,
  mode = 'datetime',
  error,
}: TimeFieldProps) {
  const { t } = useTranslation('media');
  const format = useFormatters();
  const styles = useStyles();
  const [picker, setPicker] = useState(() => ({ visible: false, initialValue: new Date() }));

  // Derived only when `value` changes, so that the chip stays selected as the minutes pass.
  const timestamp = value?.getTime();
  const [match, setMatch] = useState<{ timestamp?: number; offset?: number }>({});
  if (match.timestamp !== timestamp) {
    setMatch({ timestamp, offset: getOffset(value, offsetMinutes ?? []) });
  }

  const openPicker = () => {
    const earliestDate = max([getServerTime(), minimumDate ?? 0]);
    const suggestion = roundToNearestMinutes(earliestDate, {
      nearestTo: 15,
      roundingMethod: 'ceil',
    });
    Keyboard.dismiss();
    setPicker({ visible: true, initialValue: new Date(value ?? suggestion) });
  };
  const closePicker = () => setPicker(current => ({ ...current, visible: false }));

  const valueText = value && (mode === 'time' ? format.time(value) : format.dateTime(value));

  return (
    <View style={styles.container}>
      {offsetMinutes ? (
        <>
          <View style={styles.header}>
            <Text variant="label">{label}</Text>
            <Text variant="label" color="textAccent">
              {valueText}
            </Text>
          </View>
          <ChipGroup>
            {offsetMinutes.map(offset => (
              <Chip
                key={offset}
                label={t('time.offset', {
                  duration: format.duration(offset * millisecondsInMinute),
                })}
                selected={offset === match.offset}
                onPress={() => onChange(addMinutes(getServerTime(), offset))}
              />
            ))}
            <Chip
              label={t('time.custom')}
              icon={Clock}
              selected={value !== null && match.offset === undefined}
              onPress={openPicker}
            />
          </ChipGroup>
        </>
      ) : (
        <>
          <Text variant="label">{label}</Text>
          <PressableScale
            accessibilityLabel={label}
            aria-valuetext={valueText ?? t('time.choose')}
            onPress={openPicker}
            style={[styles.field, error !== undefined && styles.invalidField]}
          >
            <Icon icon={Clock} size={18} color="textAccent" />
            <Text
              variant="bodyLarge"
              color={valueText ? 'textPrimary' : 'textSecondary'}
              style={styles.value}
            >
              {valueText ?? t('time.choose')}
            </Text>
            {mode === 'datetime' && <Icon icon={ChevronDown} size={18} color="textSecondary" />}
          </PressableScale>
        </>
      )}
      <FieldError message={error} />
      <TimePickerModal
        {...picker}
        title={label}
        mode={mode}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onDismiss={closePicker}
        onConfirm={newValue => {
          closePicker();
          onChange(newValue);
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  invalidField: { borderColor: colors.error },
  value: { flex: 1 },
}));
