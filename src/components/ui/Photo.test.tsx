import { fireEvent, render, screen } from '@testing-library/react-native';

import { PlatformProvider } from '@platform/PlatformContext';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { Photo } from '.';

const services = createFakeServices();

function buildPhoto(uri) {
  return (
    <PlatformProvider services={services}>
      <Photo uri={uri} size={72} />
    </PlatformProvider>
  );
}

function failImageLoad() {
  return fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: '404' } });
}

test('shows the branded tile without a URI', async () => {
  await render(buildPhoto(null));

  expect(screen.getByTestId('photo-fallback')).toBeOnTheScreen();
});

test('shows the branded tile when loading fails', async () => {
  await render(buildPhoto('/media/mole.jpg'));

  await failImageLoad();

  expect(screen.getByTestId('photo-fallback')).toBeOnTheScreen();
});

test('a recycled row loads its new photo after a failure', async () => {
  await render(buildPhoto('/media/mole.jpg'));
  await failImageLoad();

  await screen.rerender(buildPhoto('/media/tinga.jpg'));

  expect(screen.getByTestId('photo-image')).toHaveProp('source', [
    { uri: `${services.config.apiUrl}/media/tinga.jpg` },
  ]);
});
