import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { ErrorBoundary } from './ErrorBoundary';
import { AppProviders } from './providers/AppProviders';

const RENDER_ERROR = new Error('Unreadable cache');

async function renderWithCorruptCache() {
  const services = createFakeServices();
  services.storage.setItem('queryCache', 'corrupt');
  function CacheReader() {
    if (services.storage.getItem('queryCache')) {
      throw RENDER_ERROR;
    }
    return <Text>Content</Text>;
  }
  await render(
    <AppProviders services={services}>
      <ErrorBoundary services={services}>
        <CacheReader />
      </ErrorBoundary>
    </AppProviders>,
  );
  return services;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('reports a render error', async () => {
  const services = await renderWithCorruptCache();

  expect(services.crashReporter.errors).toEqual([RENDER_ERROR]);
});

test('restarts without the persisted cache', async () => {
  await renderWithCorruptCache();

  await userEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
