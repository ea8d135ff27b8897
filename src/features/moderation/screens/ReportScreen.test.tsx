import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';

function renderReport(targetType = 'dish') {
  return renderScreen('Report', { params: { targetType, targetId: 'target-1' } });
}

async function sendReport(reason, details = '') {
  await userEvent.press(await screen.findByRole('radio', { name: reason }));
  await userEvent.paste(screen.getByLabelText('Details'), details);
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('sends the reason and confirms', async () => {
  const { api } = await renderReport();

  await sendReport('Unsafe food');

  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  expect(api.getRequests('post', '/reports')[0].body).toEqual({
    targetType: 'dish',
    targetId: 'target-1',
    reason: 'food_safety',
    details: null,
  });
});

test('disables Send until a reason is chosen', async () => {
  await renderReport();

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('requires details for another reason', async () => {
  const { api } = await renderReport();

  await sendReport('Something else', '   ');

  expect(await screen.findByText('Tell us what happened.')).toBeOnTheScreen();
  expect(api.getRequests('post', '/reports')).toEqual([]);
});

test('omits the food reason for a message', async () => {
  await renderReport('message');

  expect(await screen.findByRole('radio', { name: 'Spam' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Unsafe food' })).not.toBeOnTheScreen();
});

test('keeps the input when the server refuses', async () => {
  const { api } = await renderReport();
  api.fail('post', '/reports', { status: 404, code: 'not_found', message: 'It is gone.' });

  await sendReport('Spam', 'Vende tenis');

  expect(await screen.findByText('It is gone.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Vende tenis')).toBeOnTheScreen();
});
