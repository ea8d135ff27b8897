import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildDishDetail } from '../../../dev/api/builders/discovery';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/renderScreen';
import { navigationRef } from './navigationRef';

let listeners;

/** Like Android, calls the newest listener first and stops at the one that handles the press. */
function pressBackButton() {
  return act(() => listeners.toReversed().some(listener => listener()));
}

async function openMapSearch() {
  await renderScreen('Map', { dishes: [buildDishDetail()] });
  await fireEvent.press(await screen.findByRole('button', { name: 'Search dishes' }));
}

beforeEach(() => {
  listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.push(listener);
    return { remove: () => (listeners = listeners.filter(other => other !== listener)) };
  });
});

afterEach(() => jest.restoreAllMocks());

test("closes the Map's search instead of leaving the app", async () => {
  await openMapSearch();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Search dishes' })).toBeOnTheScreen();
});

test('goes back from a screen that covers the search', async () => {
  await openMapSearch();
  await act(() => navigationRef.navigate('Notifications'));

  await pressBackButton();

  expect(getCurrentRoute().name).toBe('Map');
});
