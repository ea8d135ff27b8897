import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AndroidPicker, dateTimePickerService, IosPicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const props = {
  mode: 'datetime',
  value: new Date(2027, 0, 10, 14, 0),
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('uses the picker of the current operating system', () => {
  expect(dateTimePickerService.Picker).toBe(Platform.OS === 'ios' ? IosPicker : AndroidPicker);
});

test('reports the iOS selection without seconds', async () => {
  await render(<IosPicker {...props} />);

  DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 10, 15, 30, 42));

  expect(props.onChange).toHaveBeenCalledWith(new Date(2027, 0, 10, 15, 30));
});

test('asks for the date and then the time on Android', async () => {
  const selectedDate = new Date(2027, 0, 11, 14, 0);
  await render(<AndroidPicker {...props} />);

  getOpenDialog().onValueChange({}, selectedDate);
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: selectedDate });
  getOpenDialog().onValueChange({}, new Date(2027, 0, 11, 9, 15));

  expect(props.onChange.mock.calls).toEqual([[new Date(2027, 0, 11, 9, 15)]]);
});

test('skips the date dialog in time mode', async () => {
  await render(<AndroidPicker {...props} mode="time" />);

  expect(getOpenDialog().mode).toBe('time');
});

test.each(['onDismiss', 'onError'])(
  'changes nothing when the time dialog ends in %s',
  async name => {
    await render(<AndroidPicker {...props} />);
    getOpenDialog().onValueChange({}, props.value);

    getOpenDialog()[name]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  },
);

test('does not reopen the dialog when its parent renders again', async () => {
  await render(<AndroidPicker {...props} />);

  await screen.rerender(<AndroidPicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
