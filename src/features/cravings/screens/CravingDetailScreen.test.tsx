import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addMinutes, addSeconds } from 'date-fns';
import { notificationAsync } from 'expo-haptics';

import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';

import { buildCraving, buildProposal } from '../../../../dev/api/builders/cravings';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';
import * as statusCardModule from '../components/CravingStatusCard';
import * as proposalCardModule from '../components/ProposalCard';

jest.mock('expo-haptics');

function buildCravingWithProposals(overrides = {}) {
  const proposals = [
    buildProposal({
      priceMxn: 150,
      deliveryMxn: 25,
      isOverBudget: true,
      readyAt: addMinutes(new Date(), 30).toISOString(),
      kitchen: { name: 'Rosa', ratingAvg: 4.8, ratingCount: 12 },
    }),
    buildProposal({
      priceMxn: 100,
      deliveryMxn: 0,
      isLate: true,
      readyAt: addMinutes(new Date(), 140).toISOString(),
      kitchen: { name: 'Carmen' },
    }),
  ];
  return buildCraving({ proposals, ...overrides });
}

async function renderDetail(craving, options = {}) {
  return renderScreen('CravingDetail', {
    params: { cravingId: craving.id },
    cravings: [craving],
    ...options,
  });
}

function getListedKitchenNames() {
  return screen
    .getAllByRole('button', { name: /^Accept the proposal/ })
    .map(button => button.props.accessibilityLabel.split(' ').at(-1));
}

beforeEach(() => jest.useFakeTimers());

test('shows a proposal as it arrives, with one haptic and no banner', async () => {
  const craving = buildCraving();
  const { emitSocketEvent } = await renderDetail(craving);
  await screen.findByText('Waiting for proposals');
  craving.proposals.push(buildProposal());

  await emitSocketEvent('notification:new', {
    id: 'notification',
    type: 'new_proposal',
    refId: craving.id,
    role: 'customer',
    title: 'Banner title',
    body: 'Banner body',
  });

  expect(await screen.findByText('$120 + $20 delivery')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Banner title')).not.toBeOnTheScreen();
});

test('highlights only a proposal that arrives while the screen is open', async () => {
  const craving = buildCravingWithProposals();
  const { emitSocketEvent } = await renderDetail(craving);
  await screen.findByText('2 proposals');
  expect(screen.queryByText('Just in!')).not.toBeOnTheScreen();
  craving.proposals.push(buildProposal());

  await emitSocketEvent('resource:changed', { resource: 'cravings', id: craving.id });

  expect(await screen.findByText('Just in!')).toBeOnTheScreen();
});

test('finds a proposal whose event was lost at the next refetch', async () => {
  const craving = buildCravingWithProposals();
  await renderDetail(craving);
  await screen.findByText('2 proposals');
  craving.proposals.push(buildProposal());

  await act(() => jest.advanceTimersByTimeAsync(LIVE_REFETCH_INTERVAL_MS));

  expect(await screen.findByText('3 proposals')).toBeOnTheScreen();
});

test.each(['Cheapest', 'Soonest', 'Best rated', '$25 over budget', '20 min late'])(
  'labels a proposal "%s"',
  async label => {
    await renderDetail(buildCravingWithProposals());

    expect(await screen.findByText(label)).toBeOnTheScreen();
  },
);

test('sorts by total, then by the chosen criterion', async () => {
  await renderDetail(buildCravingWithProposals());
  await screen.findByText('2 proposals');
  expect(getListedKitchenNames()).toEqual(['Carmen', 'Rosa']);

  await userEvent.press(screen.getByRole('tab', { name: 'Time' }));

  expect(getListedKitchenNames()).toEqual(['Rosa', 'Carmen']);
});

test('a countdown tick renders neither its parent nor a proposal', async () => {
  const statusCard = jest.spyOn(statusCardModule, 'CravingStatusCard');
  const proposalCard = jest.spyOn(proposalCardModule, 'ProposalCard');
  const countRenders = () => [statusCard.mock.calls.length, proposalCard.mock.calls.length];
  await renderDetail(buildCravingWithProposals());
  await screen.findByText('2 proposals');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const initialCounts = countRenders();
  const initialCountdown = screen.getByText(/^1:59:\d\d$/).props.children;

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByRole('timer')).not.toHaveTextContent(initialCountdown, { exact: false });
  expect(initialCounts).not.toContain(0);
  expect(countRenders()).toEqual(initialCounts);
});

test('expires by the clock while offline', async () => {
  const wantedBy = addSeconds(new Date(), 20).toISOString();
  const { setOnline } = await renderDetail(buildCravingWithProposals({ wantedBy }));
  await screen.findByText('2 proposals');
  await setOnline(false);

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(await screen.findByText('Time ran out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).not.toBeOnTheScreen();
});

test('accepts a proposal for its total and opens the order', async () => {
  const { database } = await renderDetail(buildCravingWithProposals());
  await pressButton('Accept the proposal from Rosa');

  await pressButton('Accept for $175');

  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderDetail'));
  expect(getCurrentRoute().params).toEqual({ orderId: database.orders[0].id });
});

test('disables the open sheet when its proposal is withdrawn', async () => {
  const craving = buildCravingWithProposals();
  const { emitSocketEvent } = await renderDetail(craving);
  await pressButton('Accept the proposal from Rosa');
  craving.proposals[0].status = 'withdrawn';

  await emitSocketEvent('resource:changed', { resource: 'cravings', id: craving.id });

  expect(await screen.findByText('This proposal is no longer available.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept for $175' })).toBeDisabled();
});

test('shows a failed acceptance in the sheet', async () => {
  const { api } = await renderDetail(buildCravingWithProposals());
  api.fail('post', '/proposals/{proposal_id}/accept', 'timeout');
  await pressButton('Accept the proposal from Rosa');

  await pressButton('Accept for $175');

  expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
});

test('lists a kitchen that withdrew among those that have seen the pin', async () => {
  await renderDetail(buildCraving({ proposals: [buildProposal({ status: 'withdrawn' })] }));

  expect(await screen.findByText('1 kitchen has seen your pin')).toBeOnTheScreen();
  expect(screen.getByText('Withdrawn · $140')).toBeOnTheScreen();
});

test('says that only the proposing kitchens have seen the pin', async () => {
  await renderDetail(buildCravingWithProposals());

  expect(
    await screen.findByText('Only these 2 kitchens have seen your exact pin.'),
  ).toBeOnTheScreen();
});

test('counts the kitchens that can see a craving without proposals', async () => {
  await renderDetail(buildCraving());

  expect(await screen.findByText(/^3 kitchens within 1 km can see it/)).toBeOnTheScreen();
});

test('points to the Map instead of waiting when no kitchen is in range', async () => {
  await renderDetail(buildCraving(), {
    prepare: ({ api }) => api.override('get', '/cravings/reach', () => ({ kitchenCount: 0 })),
  });

  await pressButton('See dishes within 3 km');

  expect(getCurrentRoute().name).toBe('Map');
});

test('warns about a past ready time instead of calling it the soonest', async () => {
  const craving = buildCravingWithProposals();
  craving.proposals[0].readyAt = addMinutes(new Date(), -5).toISOString();

  await renderDetail(craving);

  expect(await screen.findByText('Ready time has passed')).toBeOnTheScreen();
  expect(screen.queryByText('Soonest')).not.toBeOnTheScreen();
});

test('collapses the details while there are proposals to compare', async () => {
  await renderDetail(buildCravingWithProposals({ addressDetails: 'Uxmal 214' }));
  await screen.findByText('2 proposals');
  expect(screen.queryByText('Uxmal 214')).not.toBeOnTheScreen();

  await pressButton('Show the craving details');

  expect(screen.getByText('Uxmal 214')).toBeOnTheScreen();
});

test('opens the kitchen of a proposal', async () => {
  const craving = buildCravingWithProposals();
  await renderDetail(craving);

  await pressButton('View Rosa');

  const { kitchenId } = craving.proposals[0];
  expect(getCurrentRoute()).toEqual({ name: 'KitchenDetail', params: { kitchenId } });
});

test('cancels after a confirmation and offers a repost', async () => {
  const craving = buildCraving();
  await renderDetail(craving);
  await pressButton('Cancel craving');

  await pressButton('Yes, cancel it');
  await pressButton('Post again');

  expect(getCurrentRoute()).toEqual({
    name: 'CravingForm',
    params: { repostCravingId: craving.id },
  });
});

test('loads on retry after a failure', async () => {
  let recover;
  await renderDetail(buildCraving(), {
    prepare: ({ api }) => (recover = api.fail('get', '/cravings/{craving_id}', 'network')),
  });
  await screen.findByText("We couldn't load this");
  recover();

  await pressButton('Retry');

  expect(await screen.findByText('Waiting for proposals')).toBeOnTheScreen();
});
