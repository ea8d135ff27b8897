import { fireEvent, render, screen } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';

import { setLanguagePreference } from '@app/i18n';

import { Button, IconButton, Rating, SegmentedControl, Stepper, SwitchRow, TextField } from '.';

beforeEach(() => setLanguagePreference('en'));

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await render(<Button label="Order" loading onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Order', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('an icon button announces the full count and displays a capped one', async () => {
  await render(<IconButton icon={Bell} label="Alerts" count={120} onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Alerts, 120' })).toHaveTextContent('99+');
});

test('a stepper at its maximum only decreases', async () => {
  const onChange = jest.fn();
  await render(<Stepper label="portions" value={3} max={3} onChange={onChange} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Increase portions' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Decrease portions' }));

  expect(onChange.mock.calls).toEqual([[2]]);
});

test('a switch row toggles its value', async () => {
  const onValueChange = jest.fn();
  await render(<SwitchRow label="Delivery" value onValueChange={onValueChange} />);

  await fireEvent.press(screen.getByRole('switch', { name: 'Delivery', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a segmented control reports the pressed option', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'active', label: 'Active' },
    { value: 'history', label: 'History' },
  ];
  await render(<SegmentedControl options={options} value="active" onChange={onChange} />);

  await fireEvent.press(screen.getByRole('tab', { name: 'History', selected: false }));

  expect(onChange).toHaveBeenCalledWith('history');
});

test('a text field counts code points', async () => {
  await render(<TextField label="Message" value="sí 😋" maxCharacters={200} />);

  expect(screen.getByText('4/200')).toBeOnTheScreen();
});

test.each([null, 0])('a rating with average %s reads as new', async average => {
  await render(<Rating average={average} count={0} />);

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a rating announces its average and review count', async () => {
  await render(<Rating average={4.666} count={3} />);

  expect(screen.getByLabelText('Rated 4.7 out of 5, 3 reviews')).toBeOnTheScreen();
});
