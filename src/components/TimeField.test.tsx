import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { renderComponent } from '../../dev/testing/renderComponent';
import { TimeField } from './TimeField';

const onChange = jest.fn();

function WantedByField() {
  const [value, setValue] = useState(null);
  onChange.mockImplementation(setValue);
  return <TimeField label="Wanted by" value={value} onChange={onChange} offsetMinutes={[30, 60]} />;
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 14, 5) }));

test('sets the time from a chip', async () => {
  await renderComponent(<WantedByField />);

  await pressButton('In 30 min');

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 10, 14, 35));
});

test('keeps the chip selected as time passes', async () => {
  await renderComponent(<WantedByField />);
  await pressButton('In 30 min');

  jest.setSystemTime(new Date(2027, 0, 10, 14, 15));
  await screen.rerender(<WantedByField />);

  expect(screen.getByRole('button', { name: 'In 30 min' })).toBeSelected();
});

test('sets the time from the picker, which starts at the next quarter hour', async () => {
  await renderComponent(<WantedByField />);

  await pressButton('Other time');
  await pressButton('Next hour');
  await pressButton('Done');

  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 10, 15, 15)]]);
});

test('keeps the time when the picker is closed', async () => {
  await renderComponent(<WantedByField />);

  await pressButton('Other time');
  await pressButton('Next hour');
  await pressButton('Close');

  expect(onChange).not.toHaveBeenCalled();
});

test('takes the result of a system dialog without a sheet', async () => {
  const Picker = jest.fn(() => null);
  const dateTimePicker = { presentation: 'dialog', Picker };
  await renderComponent(<WantedByField />, { ...createFakeServices(), dateTimePicker });

  await pressButton('Other time');
  expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
  await act(() => Picker.mock.lastCall[0].onChange(new Date(2027, 0, 11, 9, 0)));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 11, 9, 0));
});
