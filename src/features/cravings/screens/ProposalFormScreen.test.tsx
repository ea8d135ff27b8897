import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addMinutes, addSeconds } from 'date-fns';

import * as queryClientModule from '@api/queryClient';

import {
  buildAppliedCraving,
  buildNearbyCraving,
  CRAVING_PIN,
} from '../../../../dev/api/builders/cravings';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

const PROPOSALS_PATH = '/cravings/{craving_id}/proposals';

function renderForm(craving) {
  return renderScreen('ProposalForm', {
    role: 'cook',
    params: { cravingId: craving.id },
    cravings: [craving],
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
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

test('opens directions to the exact pin after applying', async () => {
  const { services } = await renderForm(buildNearbyCraving());
  await screen.findByText('About 900 m away');
  expect(screen.queryByRole('button', { name: 'Directions' })).not.toBeOnTheScreen();
  await pressButton('Offer at their budget');

  await pressButton('Directions');

  expect(services.links.openedUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=19.401234%2C-99.158765',
  ]);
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

describe('the granted pin', () => {
  const PIN_TEXT = String(CRAVING_PIN.lat);
  const createQueryClient = jest.spyOn(queryClientModule, 'createQueryClient');

  function serializeQueries() {
    const queryClient = createQueryClient.mock.results.at(-1).value;
    return JSON.stringify(queryClient.getQueriesData({}));
  }

  /** Opens the form from the list, so that the list queries are cached too. */
  async function renderGrant(craving = buildAppliedCraving()) {
    const environment = await renderScreen('Cravings', { role: 'cook', cravings: [craving] });
    await userEvent.press(await screen.findByText(craving.text));
    await screen.findByRole('button', { name: 'Directions' });
    expect(serializeQueries()).toContain(PIN_TEXT);
    return { ...environment, craving };
  }

  test('is never persisted', async () => {
    const { services, craving } = await renderGrant();

    await act(() => jest.advanceTimersByTimeAsync(2000));

    const { storage } = services;
    const storedText = storage
      .getAllKeys()
      .map(key => storage.getItem(key))
      .join();
    expect(storedText).toContain(craving.text);
    expect(storedText).not.toContain(PIN_TEXT);
  });

  test('leaves the cache with its screen', async () => {
    await renderGrant();

    await pressButton('Back');

    await waitFor(() => expect(serializeQueries()).not.toContain(PIN_TEXT));
  });

  test('leaves the cache on withdrawal, even if the refetch fails', async () => {
    const { api } = await renderGrant();
    api.fail('get', '/cravings/{craving_id}', 'network');
    await pressButton('Withdraw proposal');

    await pressButton('Yes, withdraw it');

    expect(await screen.findByText('You withdrew your proposal')).toBeOnTheScreen();
    expect(serializeQueries()).not.toContain(PIN_TEXT);
  });

  test.each([
    ['matched', 'They chose another kitchen'],
    ['cancelled', 'This craving was cancelled'],
  ])('leaves the cache when the craving is %s', async (status, expectedTitle) => {
    const { craving, emitSocketEvent } = await renderGrant();
    Object.assign(craving, { status, lat: null, lng: null });
    craving.proposals[0].status = 'rejected';

    await emitSocketEvent('resource:changed', { resource: 'cravings', id: craving.id });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(serializeQueries()).not.toContain(PIN_TEXT);
  });

  test('leaves the cache at expiry while offline', async () => {
    const wantedBy = addSeconds(new Date(), 20).toISOString();
    const { setOnline } = await renderGrant(buildAppliedCraving({ wantedBy }));
    await setOnline(false);

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(await screen.findByText('This craving expired')).toBeOnTheScreen();
    expect(serializeQueries()).not.toContain(PIN_TEXT);
  });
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
