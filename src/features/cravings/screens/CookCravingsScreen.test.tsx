import { act, screen, userEvent } from '@testing-library/react-native';
import { addSeconds } from 'date-fns';

import {
  buildAppliedCraving,
  buildNearbyCraving,
  buildProposal,
} from '../../../../dev/api/builders/cravings';
import { buildOwnKitchen } from '../../../../dev/api/builders/menu';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

function renderCravings(options = {}) {
  return renderScreen('Cravings', { role: 'cook', ...options });
}

async function openMyProposals() {
  await userEvent.press(await screen.findByRole('tab', { name: 'My proposals' }));
}

beforeEach(() => jest.useFakeTimers());

test("shows the distance, the budget and the customer's rating", async () => {
  const customer = { displayName: 'Mateo', ratingAvg: 4.5, ratingCount: 2 };
  await renderCravings({ cravings: [buildNearbyCraving({ customer })] });

  expect(await screen.findByText('About 900 m away')).toBeOnTheScreen();
  expect(screen.getByText('Up to $150')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 4.5 out of 5, 2 reviews')).toBeOnTheScreen();
});

test('opens the proposal form from Apply', async () => {
  const craving = buildNearbyCraving();
  await renderCravings({ cravings: [craving] });

  await userEvent.press(await screen.findByRole('button', { name: 'Apply' }));

  expect(getCurrentRoute()).toEqual({ name: 'ProposalForm', params: { cravingId: craving.id } });
});

test('adds a craving as it is posted', async () => {
  const { database, emitSocketEvent } = await renderCravings();
  await screen.findByText('No cravings nearby yet');
  const craving = buildNearbyCraving();
  database.cravings.push(craving);

  await emitSocketEvent('resource:changed', { resource: 'cravings', id: craving.id });

  expect(await screen.findByText(craving.text)).toBeOnTheScreen();
  expect(screen.getByText('1 craving within 1 km')).toBeOnTheScreen();
});

test('removes a craving at its expiry while offline', async () => {
  const expiringCraving = buildNearbyCraving({
    text: 'Caldo de res',
    wantedBy: addSeconds(new Date(), 20).toISOString(),
  });
  const { setOnline } = await renderCravings({ cravings: [expiringCraving, buildNearbyCraving()] });
  await screen.findByText('2 cravings within 1 km');
  await setOnline(false);

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(await screen.findByText('1 craving within 1 km')).toBeOnTheScreen();
  expect(screen.queryByText('Caldo de res')).not.toBeOnTheScreen();
});

test('disables Apply while offline', async () => {
  const { setOnline } = await renderCravings({ cravings: [buildNearbyCraving()] });
  await screen.findByRole('button', { name: 'Apply' });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('resumes a paused kitchen', async () => {
  await renderCravings({ ownKitchen: buildOwnKitchen({ active: false }) });

  await userEvent.press(await screen.findByRole('button', { name: 'Resume my kitchen' }));

  expect(await screen.findByText(/as soon as a neighbour asks/)).toBeOnTheScreen();
});

test('shows the outcome of a proposal', async () => {
  const proposals = [buildProposal({ status: 'rejected' })];
  await renderCravings({ cravings: [buildAppliedCraving({ status: 'matched', proposals })] });

  await openMyProposals();

  expect(await screen.findByText('Not chosen')).toBeOnTheScreen();
  expect(screen.getByText('You offered $140')).toBeOnTheScreen();
});

test('opens the order of an accepted proposal', async () => {
  const proposals = [buildProposal({ status: 'accepted' })];
  const craving = buildAppliedCraving({ status: 'matched', proposals, orderId: 'order-id' });
  await renderCravings({ cravings: [craving] });
  await openMyProposals();

  await userEvent.press(await screen.findByText(craving.text));

  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-id' } });
});
