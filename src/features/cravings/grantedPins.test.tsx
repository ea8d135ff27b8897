import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addSeconds } from 'date-fns';

import * as queryClientModule from '@api/queryClient';

import { buildAppliedCraving, CRAVING_PIN } from '../../../dev/api/builders/cravings';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';

const PIN_TEXT = String(CRAVING_PIN.lat);
const createQueryClient = jest.spyOn(queryClientModule, 'createQueryClient');

function serializeQueries() {
  const queryClient = createQueryClient.mock.results.at(-1).value;
  return JSON.stringify(queryClient.getQueriesData({}));
}

function revokeGrant(craving, status) {
  Object.assign(craving, { status, lat: null, lng: null });
  craving.proposals[0].status = 'rejected';
}

async function renderList(craving = buildAppliedCraving()) {
  const environment = await renderScreen('Cravings', { role: 'cook', cravings: [craving] });
  await screen.findByText(craving.text);
  await waitFor(() => expect(serializeQueries()).toContain(PIN_TEXT));
  return { ...environment, craving };
}

/** Opens the form from the list, so that the list queries are cached too. */
async function renderGrant(craving = buildAppliedCraving()) {
  const environment = await renderList(craving);
  await userEvent.press(screen.getByText(craving.text));
  await screen.findByRole('button', { name: 'Directions' });
  return environment;
}

beforeEach(() => jest.useFakeTimers());

test('the pin is never persisted', async () => {
  const { services, craving } = await renderGrant();

  await act(() => jest.advanceTimersByTimeAsync(2000));

  const { storage } = services;
  const storedText = storage.getStoredText();
  expect(storedText).toContain(craving.text);
  expect(storedText).not.toContain(PIN_TEXT);
});

test('the pin opens offline for a pending proposal that was only listed', async () => {
  const { craving, setOnline } = await renderList();
  await setOnline(false);

  await userEvent.press(screen.getByText(craving.text));

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeEnabled();
});

test('the pin leaves the cache when the grant ends while its screen is closed', async () => {
  const { craving, emitSocketEvent } = await renderGrant();
  await pressButton('Back');
  revokeGrant(craving, 'matched');

  await emitSocketEvent('resource:changed', { resource: 'cravings', id: craving.id });

  await waitFor(() => expect(serializeQueries()).not.toContain(PIN_TEXT));
});

test('the pin leaves the cache on reconnection if the grant ended offline', async () => {
  const { craving, setOnline } = await renderList();
  await setOnline(false);
  revokeGrant(craving, 'cancelled');

  await setOnline(true);

  await waitFor(() => expect(serializeQueries()).not.toContain(PIN_TEXT));
});

test('the pin leaves the cache at the next refetch if the event is lost', async () => {
  const { craving } = await renderList();
  revokeGrant(craving, 'matched');

  await act(() => jest.advanceTimersByTimeAsync(queryClientModule.LIVE_REFETCH_INTERVAL_MS));

  await waitFor(() => expect(serializeQueries()).not.toContain(PIN_TEXT));
});

test('the pin leaves the cache at expiry while offline on another screen', async () => {
  const craving = buildAppliedCraving({ wantedBy: addSeconds(new Date(), 20).toISOString() });
  const { setOnline } = await renderScreen('Profile', { role: 'cook', cravings: [craving] });
  await waitFor(() => expect(serializeQueries()).toContain(PIN_TEXT));
  await setOnline(false);

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(serializeQueries()).not.toContain(PIN_TEXT);
});

test('the pin leaves the cache on withdrawal, even if the refetch fails', async () => {
  const { api } = await renderGrant();
  api.fail('get', '/cravings/{craving_id}', 'network');
  api.fail('get', '/cravings/applied', 'network');
  await pressButton('Withdraw proposal');

  await pressButton('Yes, withdraw it');

  expect(await screen.findByText('You withdrew your proposal')).toBeOnTheScreen();
  expect(serializeQueries()).not.toContain(PIN_TEXT);
});

test.each([
  ['matched', 'They chose another kitchen'],
  ['cancelled', 'This craving was cancelled'],
])('the pin leaves the cache when the craving is %s', async (status, expectedTitle) => {
  const { craving, emitSocketEvent } = await renderGrant();
  revokeGrant(craving, status);

  await emitSocketEvent('resource:changed', { resource: 'cravings', id: craving.id });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(serializeQueries()).not.toContain(PIN_TEXT);
});

test('the pin leaves the cache at expiry while offline', async () => {
  const wantedBy = addSeconds(new Date(), 20).toISOString();
  const { setOnline } = await renderGrant(buildAppliedCraving({ wantedBy }));
  await setOnline(false);

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(await screen.findByText('This craving expired')).toBeOnTheScreen();
  expect(serializeQueries()).not.toContain(PIN_TEXT);
});
