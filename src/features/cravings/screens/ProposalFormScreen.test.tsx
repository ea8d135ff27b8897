import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { Platform } from 'react-native';

import { buildAppliedCraving, buildNearbyCraving } from '../../../../dev/api/builders/cravings';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

const PROPOSALS_PATH = '/cravings/{craving_id}/proposals';

function renderForm(craving) {
  return renderScreen('ProposalForm', {
    role: 'cook',
    params: { cravingId: craving.id },
    cravings: [craving],
  });
}

async function waitForSentBody(api) {
  await screen.findByText('Proposal sent!');
  return api.getRequests('post', PROPOSALS_PATH)[0].body;
}

beforeEach(() => jest.useFakeTimers());

test('one tap offers the budget, delivery included', async () => {
  const { api } = await renderForm(buildNearbyCraving({ budgetMxn: 150 }));

  await pressButton('Offer at their budget');

  expect(await waitForSentBody(api)).toMatchObject({ priceMxn: 125, deliveryMxn: 25 });
});

test('sends a typed price and message with the default delivery cost', async () => {
  const { api } = await renderForm(buildNearbyCraving({ budgetMxn: null }));
  await fillField('Your price', '$99,50');
  await fillField('Message (optional)', ' Con arroz ');

  await pressButton('Send proposal');

  expect(await waitForSentBody(api)).toMatchObject({
    priceMxn: 99.5,
    deliveryMxn: 25,
    message: 'Con arroz',
  });
});

test('has no delivery cost for pickup', async () => {
  const { api } = await renderForm(buildNearbyCraving({ fulfilment: 'pickup' }));
  await screen.findByLabelText('Your price');
  expect(screen.queryByLabelText('Delivery cost')).not.toBeOnTheScreen();

  await pressButton('Offer at their budget');

  expect(await waitForSentBody(api)).toMatchObject({ priceMxn: 150, deliveryMxn: 0 });
});

test('lowers the price to match the budget after the delivery cost rises', async () => {
  await renderForm(buildNearbyCraving());
  await fillField('Delivery cost', '40');
  await screen.findByText(/^\$15 over their budget/);

  await pressButton('Match $150');

  expect(screen.getByLabelText('Your price')).toHaveDisplayValue('110');
});

test('warns about a ready time after wantedBy', async () => {
  await renderForm(buildNearbyCraving({ wantedBy: addMinutes(new Date(), 45).toISOString() }));

  await pressButton('In 1 h');

  expect(screen.getByText(/^Later than they asked for/)).toBeOnTheScreen();
});

test('refuses a price over 5,000', async () => {
  const { api } = await renderForm(buildNearbyCraving());
  await fillField('Your price', '5001');

  await pressButton('Send proposal');

  expect(await screen.findByText('The maximum is $5,000.')).toBeOnTheScreen();
  expect(api.getRequests('post', PROPOSALS_PATH)).toEqual([]);
});

test('shows a refusal and keeps the input', async () => {
  const { api } = await renderForm(buildNearbyCraving());
  api.fail('post', PROPOSALS_PATH, { status: 429, message: 'Too many requests.' });
  await fillField('Your price', '90');

  await pressButton('Send proposal');

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your price')).toHaveDisplayValue('90');
});

test('opens the exact pin in the maps app of the platform after applying', async () => {
  const { services } = await renderForm(buildNearbyCraving());
  await screen.findByText('About 900 m away');
  expect(screen.queryByRole('button', { name: 'Directions' })).not.toBeOnTheScreen();
  await pressButton('Offer at their budget');

  await pressButton('Directions');

  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=19.401234,-99.158765',
    android: 'https://www.google.com/maps/dir/?api=1&destination=19.401234,-99.158765',
  });
  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

test('leads to the order once the proposal is accepted', async () => {
  const craving = buildAppliedCraving();
  const { emitSocketEvent } = await renderForm(craving);
  await screen.findByText('Proposal sent!');
  Object.assign(craving, { status: 'matched', orderId: 'order-id' });
  craving.proposals[0].status = 'accepted';
  await emitSocketEvent('resource:changed', { resource: 'cravings', id: craving.id });

  await pressButton('View order');

  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-id' } });
});

test('names the craving of a deleted account, without its rating or safety menu', async () => {
  await renderForm(
    buildNearbyCraving({
      customer: { displayName: null, ratingAvg: null, ratingCount: 0 },
      text: '',
      status: 'cancelled',
      distanceMeters: null,
      canPropose: false,
    }),
  );

  expect(await screen.findByText('Deleted craving')).toBeOnTheScreen();
  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.queryByText('New')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report or block' })).not.toBeOnTheScreen();
});
