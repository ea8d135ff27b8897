import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOrder } from '../../../../dev/api/builders/orders';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

const OWN_REVIEW = {
  id: 'review-1',
  emojiScore: 4,
  comment: 'Rico',
  photoUrl: null,
  canEdit: true,
};

async function renderForm(orderFields = {}, params = {}) {
  const order = buildOrder({ status: 'completed', canReview: true, ...orderFields });
  const context = await renderScreen('ReviewForm', {
    params: { orderId: order.id, ...params },
    orders: [order],
  });
  return { ...context, order };
}

test('disables Submit until a face is chosen', async () => {
  await renderForm();
  expect(await screen.findByRole('button', { name: 'Submit review' })).toBeDisabled();

  await userEvent.press(screen.getByRole('radio', { name: '4 of 5: Very tasty!' }));

  expect(screen.getByRole('button', { name: 'Submit review' })).toBeEnabled();
});

test('sends the score and trimmed comment, then goes back', async () => {
  const { api, order } = await renderForm({}, { score: 5 });

  await userEvent.paste(await screen.findByLabelText('Comment (optional)'), '  Muy rico ');
  await pressButton('Submit review');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Profile'));
  expect(api.getRequests('post', '/reviews').map(({ body }) => body)).toEqual([
    { orderId: order.id, emojiScore: 5, comment: 'Muy rico', photoUrl: null },
  ]);
});

test('asks a cook about the customer', async () => {
  await renderForm({ role: 'cook' });

  expect(await screen.findByText('How was your customer?')).toBeOnTheScreen();
});

test('edits the existing review instead of creating another', async () => {
  const { api } = await renderForm({ canReview: false, review: OWN_REVIEW });
  expect(await screen.findByRole('radio', { name: '4 of 5: Very tasty!' })).toBeChecked();

  await userEvent.press(screen.getByRole('radio', { name: '2 of 5: Not great' }));
  await pressButton('Save changes');

  expect(await screen.findByText('Your changes are saved.')).toBeOnTheScreen();
  expect(api.getRequests('patch', '/reviews/{review_id}')[0].body).toEqual({
    emojiScore: 2,
    comment: 'Rico',
    photoUrl: null,
  });
});

test('shows a refusal beside the comment and keeps the text', async () => {
  const { api } = await renderForm({}, { score: 1 });
  const message = 'That word is not allowed.';
  api.fail('post', '/reviews', {
    status: 422,
    code: 'prohibited_word',
    message,
    fieldErrors: { comment: message },
  });

  await userEvent.paste(await screen.findByLabelText('Comment (optional)'), 'Texto');
  await pressButton('Submit review');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Texto')).toBeOnTheScreen();
});

test('switches to editing, with the text kept, when the review already exists', async () => {
  const { api, database } = await renderForm({}, { score: 5 });
  await userEvent.paste(await screen.findByLabelText('Comment (optional)'), 'Texto');
  Object.assign(database.orders[0], { canReview: false, review: OWN_REVIEW });
  api.fail('post', '/reviews', {
    status: 409,
    code: 'already_reviewed',
    message: 'Already reviewed.',
  });

  await pressButton('Submit review');

  expect(await screen.findByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Texto')).toBeOnTheScreen();
});

test('says why Submit is disabled after a failed upload', async () => {
  const { api } = await renderForm({}, { score: 5 });
  api.fail('post', '/media', 'network');

  await pressButton('Add photo');
  await pressButton(/Choose from library/);

  expect(await screen.findByText('Retry the photo or remove it to continue.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit review' })).toBeDisabled();
});

test('disables Submit offline', async () => {
  const { setOnline } = await renderForm({}, { score: 5 });
  const submitButton = await screen.findByRole('button', { name: 'Submit review' });

  await setOnline(false);

  expect(submitButton).toBeDisabled();
});

test('offers no form after the edit window', async () => {
  await renderForm({ canReview: false, review: { ...OWN_REVIEW, canEdit: false } });

  expect(await screen.findByText('This review can no longer be edited.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('offers no form before completion', async () => {
  await renderForm({ status: 'preparing', canReview: false });

  expect(await screen.findByText("You can't review this order")).toBeOnTheScreen();
});
