import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { endSession, startSession } from '@app/store/sessionStore';

import { buildUser } from '../../../dev/api/builders/users';
import { setWindowSize } from '../../../dev/testing/windowSize';
import { Button, ToastProvider, useToast } from '.';

function ToastTrigger({ options }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

async function renderToast(options) {
  await render(<ToastTrigger options={options} />, { wrapper: ToastProvider });
  await fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('hides itself after its timeout', async () => {
  await renderToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('runs its action and hides when pressed', async () => {
  const onPress = jest.fn();
  await renderToast({ message: 'New order', onPress });

  await fireEvent.press(screen.getByRole('button', { name: 'New order' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('New order')).not.toBeOnTheScreen();
});

test.each([
  { fontScale: 1, expectedTop: 68 },
  { fontScale: 2, expectedTop: 68 * 1.4 },
])('stays below the header at fontScale $fontScale', async ({ fontScale, expectedTop }) => {
  setWindowSize({ fontScale });

  await renderToast({ message: 'New order', onPress: jest.fn() });

  expect(screen.getByRole('button', { name: 'New order' }).parent).toHaveStyle({
    top: expectedTop,
  });
});

test('hides when the session ends', async () => {
  startSession({ token: 'token', user: buildUser() });
  await renderToast({ message: 'New message' });

  await act(() => endSession('signedOut'));

  expect(screen.queryByText('New message')).not.toBeOnTheScreen();
});
