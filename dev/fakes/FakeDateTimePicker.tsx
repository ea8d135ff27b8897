import { addDays, addHours, addMinutes, clamp } from 'date-fns';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateTimePickerProps } from '@platform/types';

const MINUTE_STEP = 5;
const MAX_TIMESTAMP = 8.64e15;

const PALETTES = {
  light: { text: '#0D1E19', muted: '#5F776F', selection: '#E9F1F1' },
  dark: { text: '#F4F9F9', muted: '#9DB5AC', selection: '#1F3D31' },
};

/** Three-row wheels like those of iOS. Tapping the upper or lower row selects it. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, locale, colorScheme, onChange } = props;
  const palette = PALETTES[colorScheme];
  const bounds = { start: minimumDate ?? 0, end: maximumDate ?? MAX_TIMESTAMP };
  const dayFormat = new Intl.DateTimeFormat(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const padNumber = (number: number) => String(number).padStart(2, '0');

  const wheels = [
    { name: 'day', add: addDays, format: (date: Date) => dayFormat.format(date) },
    { name: 'hour', add: addHours, format: (date: Date) => padNumber(date.getHours()) },
    {
      name: 'minute',
      add: (date: Date, stepCount: number) => addMinutes(date, stepCount * MINUTE_STEP),
      format: (date: Date) => padNumber(date.getMinutes()),
    },
  ].filter(wheel => mode === 'datetime' || wheel.name !== 'day');

  return (
    <View style={styles.picker}>
      <View style={[styles.selection, { backgroundColor: palette.selection }]} />
      {wheels.map(({ name, add, format }) => {
        const renderNeighbour = (stepCount: -1 | 1) => (
          <Pressable
            role="button"
            aria-label={`${stepCount < 0 ? 'Previous' : 'Next'} ${name}`}
            onPress={() => onChange(clamp(add(value, stepCount), bounds))}
            style={styles.row}
          >
            <Text style={[styles.neighbour, { color: palette.muted }]}>
              {format(add(value, stepCount))}
            </Text>
          </Pressable>
        );
        return (
          <View key={name}>
            {renderNeighbour(-1)}
            <View style={styles.row}>
              <Text style={[styles.selected, { color: palette.text }]}>{format(value)}</Text>
            </View>
            {renderNeighbour(1)}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'center' },
  selection: { position: 'absolute', top: 48, left: 0, right: 0, height: 48, borderRadius: 12 },
  row: { height: 48, paddingHorizontal: 16, alignItems: 'center', justifyContent: 'center' },
  neighbour: { fontSize: 18 },
  selected: { fontSize: 22 },
});
