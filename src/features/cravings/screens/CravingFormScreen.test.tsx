import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openRoute } from '@app/navigation/pendingRoute';
import { setArea } from '@app/store/locationStore';

import { buildAddress } from '../../../../dev/api/builders/addresses';
import { buildCraving, CRAVING_PIN } from '../../../../dev/api/builders/cravings';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen, TEST_AREA } from '../../../../dev/testing/renderScreen';

const TEXT = 'Tamales de rajas para tres';
const TEXT_LABEL = 'What are you craving?';

async function postCraving() {
  await pressButton('Check the location');
  await pressButton('Post craving');
}

async function waitForPostedBody(api) {
  await screen.findByText('Craving posted!');
  return api.getRequests('post', '/cravings')[0].body;
}

beforeEach(() => jest.useFakeTimers());

test('posts the text, photo and budget at the area', async () => {
  const { api } = await renderScreen('CravingForm');
  await fillField(TEXT_LABEL, `  ${TEXT} `);
  await fillField('Maximum budget (optional)', '$1,200.50');
  await pressButton('Add photo');
  await pressButton(/Choose from library/);
  await waitFor(() => expect(api.getRequests('post', '/media')).toHaveLength(1));

  await postCraving();

  expect(await waitForPostedBody(api)).toEqual({
    text: TEXT,
    photoUrl: expect.stringMatching(/\.jpg$/),
    budgetMxn: 1200.5,
    wantedBy: expect.any(String),
    fulfilment: 'delivery',
    lat: TEST_AREA.lat,
    lng: TEST_AREA.lng,
    addressDetails: null,
  });
});

test('opens My Orders after the confirmation', async () => {
  const { api } = await renderScreen('CravingForm', { params: { text: TEXT } });
  await postCraving();
  await waitForPostedBody(api);

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(getCurrentRoute().name).toBe('Orders');
});

test('keeps a screen that opens during the confirmation', async () => {
  await renderScreen('CravingForm', { params: { text: TEXT } });
  await postCraving();
  await screen.findByText('Craving posted!');

  await act(() => openRoute({ name: 'Notifications' }));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(getCurrentRoute().name).toBe('Notifications');
});

test('offers to post only after the pin has scrolled into view', async () => {
  await renderScreen('CravingForm');
  await screen.findByLabelText(TEXT_LABEL);
  const [scrollView] = screen.container.queryAll(
    ({ type, props }) => type === 'RCTScrollView' && props.bottomOffset !== undefined,
  );
  expect(screen.queryByRole('button', { name: 'Post craving' })).not.toBeOnTheScreen();

  await fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { y: 600 }, layoutMeasurement: { height: 600 } },
  });

  expect(screen.getByRole('button', { name: 'Post craving' })).toBeOnTheScreen();
});

test('fills the text from an idea', async () => {
  await renderScreen('CravingForm');

  await pressButton('Pozole');

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(/Red pozole for two/);
});

test('hides the ideas once the user has their own text', async () => {
  await renderScreen('CravingForm', { params: { text: TEXT } });

  expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(TEXT);
  expect(screen.queryByRole('button', { name: 'Pozole' })).not.toBeOnTheScreen();
});

test('refuses text under 10 characters', async () => {
  const { api } = await renderScreen('CravingForm', { params: { text: 'Tacos     ' } });

  await postCraving();

  expect(await screen.findByText(/at least 10 characters/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/cravings')).toEqual([]);
});

test('preselects the last used address', async () => {
  const address = buildAddress();
  const { api } = await renderScreen('CravingForm', {
    params: { text: TEXT },
    addresses: [address],
  });

  await postCraving();

  const { lat, lng, addressDetails } = address;
  expect(await waitForPostedBody(api)).toMatchObject({ lat, lng, addressDetails });
});

test('sends no address details for pickup', async () => {
  const { api } = await renderScreen('CravingForm', {
    params: { text: TEXT },
    addresses: [buildAddress()],
  });
  await userEvent.press(await screen.findByRole('tab', { name: 'Pickup' }));

  await postCraving();

  expect(await waitForPostedBody(api)).toMatchObject({
    fulfilment: 'pickup',
    addressDetails: null,
  });
});

test('requires a placed pin when the area comes from a postal code', async () => {
  const { api } = await renderScreen('CravingForm', {
    params: { text: TEXT },
    prepare: () => setArea({ ...TEST_AREA, source: 'postalCode' }),
  });

  await postCraving();

  expect(await screen.findByText(/A postal code is approximate/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/cravings')).toEqual([]);
});

test('recounts the kitchens in range when the pin moves', async () => {
  const { api, services } = await renderScreen('CravingForm');
  await screen.findByText('3 kitchens within 1 km will see it');
  services.location.result = { status: 'success', coordinates: CRAVING_PIN };
  api.override('get', '/cravings/reach', ({ query }) => ({
    kitchenCount: query.lat === CRAVING_PIN.lat ? 1 : 3,
  }));

  await pressButton('Use my location');

  expect(await screen.findByText('1 kitchen within 1 km will see it')).toBeOnTheScreen();
});

test('points to dishes within 3 km when no kitchen is in range', async () => {
  await renderScreen('CravingForm', {
    prepare: ({ api }) => api.override('get', '/cravings/reach', () => ({ kitchenCount: 0 })),
  });

  await pressButton('See dishes within 3 km');

  expect(getCurrentRoute().name).toBe('Map');
});

test('reposts an expired craving with a future time', async () => {
  const fields = {
    text: TEXT,
    photoUrl: '/media/a.jpg',
    budgetMxn: 90,
    addressDetails: 'Uxmal 214',
    ...CRAVING_PIN,
  };
  const craving = buildCraving({ ...fields, status: 'expired', wantedBy: '2020-01-01T00:00:00Z' });
  const { api } = await renderScreen('CravingForm', {
    params: { repostCravingId: craving.id },
    cravings: [craving],
  });

  await postCraving();

  const body = await waitForPostedBody(api);
  expect(body).toMatchObject(fields);
  expect(Date.parse(body.wantedBy)).toBeGreaterThan(Date.now());
});

test('retries a timed-out post with the same idempotency key', async () => {
  const { api } = await renderScreen('CravingForm', { params: { text: TEXT } });
  const recover = api.fail('post', '/cravings', 'timeout');
  await postCraving();
  await screen.findByText('This is taking too long. Try again.');
  recover();

  await pressButton('Post craving');

  await screen.findByText('Craving posted!');
  const keys = api
    .getRequests('post', '/cravings')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('shows a refusal and keeps the text', async () => {
  const { api } = await renderScreen('CravingForm', { params: { text: TEXT } });
  api.fail('post', '/cravings', { status: 409, message: 'You already have 5 open cravings.' });

  await postCraving();

  expect(await screen.findByText('You already have 5 open cravings.')).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(TEXT);
});

test('disables posting while offline', async () => {
  const { setOnline } = await renderScreen('CravingForm');
  await pressButton('Check the location');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Post craving' })).toBeDisabled();
});

test('keeps the text when the connection returns and the addresses start to load', async () => {
  const { api, setOnline } = await renderScreen('CravingForm', { isOffline: true });
  await fillField(TEXT_LABEL, TEXT);
  api.delay('get', '/me/addresses');

  await setOnline(true);

  await screen.findByText('3 kitchens within 1 km will see it');
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(TEXT);
});

test('restores the text after the process is killed during photo capture', async () => {
  const { services, restartApp } = await renderScreen('CravingForm');
  await fillField(TEXT_LABEL, TEXT);
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(() => listeners.forEach(([, listener]) => listener('background')));
  // A killed process runs no cleanup.
  jest.spyOn(services.storage, 'removeItem').mockImplementation(() => undefined);

  await restartApp();

  expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(TEXT);
});
