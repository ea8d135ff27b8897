import { screen, userEvent } from '@testing-library/react-native';

import { buildReview } from '../../../../dev/api/builders/reviews';
import { buildUser, CURRENT_USER_ID } from '../../../../dev/api/builders/users';
import { renderScreen } from '../../../../dev/testing/renderScreen';

function buildReceivedReview(overrides = {}) {
  return buildReview({ targetType: 'customer', targetId: CURRENT_USER_ID, ...overrides });
}

test('shows the average and the distribution of faces', async () => {
  const reviews = [5, 5, 3].map(emojiScore => buildReceivedReview({ emojiScore }));

  await renderScreen('ReceivedReviews', { reviews });

  expect(await screen.findByText('4.3')).toBeOnTheScreen();
  expect(screen.getByRole('image', { name: '5 of 5: 2 reviews' })).toBeOnTheScreen();
  expect(screen.getByRole('image', { name: '3 of 5: 1 review' })).toBeOnTheScreen();
});

test('shows a cook the kitchen reviews first, and the customer reviews on request', async () => {
  const user = buildUser({ isCook: true, kitchenId: 'kitchen-1' });
  const reviews = [
    buildReview({ targetId: 'kitchen-1', comment: 'Buen mole' }),
    buildReceivedReview({ comment: 'Muy puntual' }),
  ];
  await renderScreen('ReceivedReviews', { user, reviews, role: 'cook' });
  expect(await screen.findByText('Buen mole')).toBeOnTheScreen();

  await userEvent.press(screen.getByText('As a customer'));

  expect(await screen.findByText('Muy puntual')).toBeOnTheScreen();
});

test('shows the score of a deleted author without a report menu', async () => {
  const reviews = [buildReceivedReview({ author: null, authorId: null, comment: null })];

  await renderScreen('ReceivedReviews', { reviews });

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report or block' })).not.toBeOnTheScreen();
});

test('opens the photo of a review', async () => {
  const reviews = [
    buildReceivedReview({ photoUrl: '/media/a.jpg', thumbnailUrl: '/media/a.thumb.jpg' }),
  ];
  await renderScreen('ReceivedReviews', { reviews });

  await userEvent.press(
    await screen.findByRole('button', { name: 'View the photo by Mateo Ruiz' }),
  );

  expect(screen.getByRole('image', { name: 'Photo by Mateo Ruiz' })).toBeOnTheScreen();
});

test('shows the empty state without reviews', async () => {
  await renderScreen('ReceivedReviews');

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});
