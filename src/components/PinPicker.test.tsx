import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../dev/testing/renderComponent';
import { PinPicker } from './PinPicker';

const value = { lat: 19.4, lng: -99.16 };
const onChange = jest.fn();

function renderPicker() {
  return renderComponent(<PinPicker value={value} onChange={onChange} />);
}

async function dragElement(element, nativeEvent) {
  await fireEvent(element, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
  await fireEvent(element, 'responderMove', { nativeEvent });
  await fireEvent(element, 'responderRelease', { nativeEvent });
}

test('moves the pin east when it is dragged to the right', async () => {
  await renderPicker();

  await dragElement(screen.getByLabelText('Chosen location'), { pageX: 60, pageY: 0 });

  const [{ lat, lng }] = onChange.mock.lastCall;
  expect(lat).toBeCloseTo(value.lat, 6);
  expect(lng).toBeGreaterThan(value.lng);
});

test('moves the pin north when the top of the map is tapped', async () => {
  await renderPicker();
  const tap = { pageX: 0, pageY: 0, locationX: 195, locationY: 0 };

  await dragElement(screen.getByLabelText('Map for choosing the location'), tap);

  expect(onChange.mock.lastCall[0].lat).toBeGreaterThan(value.lat);
});

test('moves the pin to the device position', async () => {
  await renderPicker();

  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(onChange).toHaveBeenCalledWith({ lat: 19.3953, lng: -99.155 });
});

test('keeps the pin and links to Settings when location is denied', async () => {
  const services = await renderPicker();
  services.location.result = { status: 'denied' };

  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await userEvent.press(await screen.findByRole('button', { name: /open settings/i }));

  expect(onChange).not.toHaveBeenCalled();
  expect(services.links.settingsOpenCount).toBe(1);
});
