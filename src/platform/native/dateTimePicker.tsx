import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '../types';

export function IosPicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, locale, colorScheme, onChange } = props;

  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(startOfMinute(date))}
      style={styles.spinner}
    />
  );
}

/** Android has no combined mode, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidPicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const notifyChange = useEffectEvent((date: Date) => props.onChange(startOfMinute(date)));
  const notifyDismiss = useEffectEvent(() => props.onDismiss());

  const openDialogs = useEffectEvent(() => {
    const endCallbacks = { onDismiss: () => notifyDismiss(), onError: () => notifyDismiss() };
    const openTimeDialog = (date: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_event, dateTime) => notifyChange(dateTime),
        ...endCallbacks,
      });

    if (mode === 'time') {
      openTimeDialog(value);
    } else {
      DateTimePickerAndroid.open({
        mode: 'date',
        value,
        minimumDate,
        maximumDate,
        onValueChange: (_event, date) => openTimeDialog(date),
        ...endCallbacks,
      });
    }
  });
  useEffect(() => openDialogs(), []);

  return null;
}

export const dateTimePickerService: DateTimePickerService =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: IosPicker }
    : { presentation: 'dialog', Picker: AndroidPicker };

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
