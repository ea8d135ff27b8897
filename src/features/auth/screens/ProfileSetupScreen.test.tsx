import { screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { spacing } from '@app/theme';

import { buildUser } from '../../../../dev/api/builders/users';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { emitContentSizeChange } from '../../../../dev/testing/scrollViews';
import { setWindowSize, SMALL_WINDOW } from '../../../../dev/testing/windowSize';

function renderSetup() {
  return renderScreen('ProfileSetup', { user: buildUser({ phoneE164: null }) });
}

async function submitPhone(phone) {
  await userEvent.paste(screen.getByLabelText('WhatsApp number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('saves the prefilled name and the phone number in E.164', async () => {
  const { api } = await renderSetup();

  await submitPhone('+52 1 (55) 1234-5678');

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
  expect(api.getRequests('patch', '/me')[0].body).toEqual({
    displayName: 'Ana García',
    phoneE164: '+525512345678',
  });
});

test('refuses nine digits without a request', async () => {
  const { api } = await renderSetup();

  await submitPhone('551234567');

  expect(await screen.findByText(/10 digits/)).toBeOnTheScreen();
  expect(api.getRequests('patch', '/me')).toEqual([]);
});

test('keeps the input after a timeout', async () => {
  const { api } = await renderSetup();
  api.fail('patch', '/me', 'timeout');

  await submitPhone('5512345678');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('WhatsApp number')).toHaveDisplayValue('5512345678');
});

test('scrolls a refusal and Continue into view', async () => {
  const { api } = await renderSetup();
  api.fail('patch', '/me', 'timeout');
  await submitPhone('5512345678');

  await emitContentSizeChange(await screen.findByText(/taking too long/));

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('tightens the panel around the progress dots in a short window', async () => {
  setWindowSize(SMALL_WINDOW);

  await renderSetup();

  expect(screen.getByRole('progressbar').parent).toHaveStyle({ gap: spacing.md });
});

test('returns to sign-in to use another account', async () => {
  await renderSetup();

  await userEvent.press(screen.getByRole('button', { name: 'Use another account' }));

  expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
});
