import { screen } from '@testing-library/react-native';

import { buildReview } from '../../../../dev/api/builders/reviews';
import { CURRENT_USER_ID } from '../../../../dev/api/builders/users';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';
import { findScrollView } from '../../../../dev/testing/scrollViews';

async function openMenu() {
  const review = buildReview({ targetId: CURRENT_USER_ID });
  const context = await renderScreen('ReceivedReviews', { reviews: [review] });
  await pressButton('Report or block');
  return { ...context, review };
}

test('opens the report form for its target', async () => {
  const { review } = await openMenu();

  await pressButton('Report review');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { targetType: 'review', targetId: review.id },
  });
});

test('blocks the author and refetches the screen', async () => {
  const { database, review } = await openMenu();
  database.reviews = [];

  await pressButton('Block Mateo Ruiz');
  await pressButton('Block');

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  expect(screen.getByText('You blocked Mateo Ruiz.')).toBeOnTheScreen();
  expect(database.blockedUsers).toMatchObject([{ userId: review.authorId, name: 'Mateo Ruiz' }]);
});

test('blocks no one when the confirmation is cancelled', async () => {
  const { database } = await openMenu();

  await pressButton('Block Mateo Ruiz');
  await pressButton('Cancel');

  expect(database.blockedUsers).toEqual([]);
});

test('keeps the confirmation open when the block fails', async () => {
  const { api } = await openMenu();
  api.fail('post', '/me/blocks', {
    status: 503,
    code: 'service_unavailable',
    message: 'Try later.',
  });

  await pressButton('Block Mateo Ruiz');
  await pressButton('Block');

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block' })).toBeEnabled();
});

test('keeps Block outside the scrolling list of effects', async () => {
  await openMenu();

  await pressButton('Block Mateo Ruiz');

  const effectList = findScrollView(screen.getByText(/^Chat closes/));
  expect(effectList).not.toContainElement(screen.getByRole('button', { name: 'Block' }));
});
