import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { apiClient } from '@api/client';

import { createDatabase } from '../../../../dev/api/database';
import { FakeApi } from '../../../../dev/api/FakeApi';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { usePhotoUploads } from '../hooks/usePhotoUploads';
import { PhotoField } from './PhotoField';

let api;
let form;

function Form({ maxCount = 1, initialUrls = [] }) {
  const [urls, setUrls] = useState(initialUrls);
  const uploads = usePhotoUploads({ urls, onChange: setUrls, maxCount });
  form = { urls, isIncomplete: uploads.isIncomplete };
  return <PhotoField label="Photos" uploads={uploads} />;
}

async function pressButtons(...names) {
  for (const name of names) {
    await fireEvent.press(await screen.findByRole('button', { name }));
  }
}

const pickFromLibrary = () => pressButtons('Add photo', /Choose from library/);

beforeEach(() => {
  api = new FakeApi(createDatabase());
  api.override('post', '/media', () => ({ url: `url-${api.requests.length}` }));
  apiClient.defaults.adapter = api.adapter;
});

test('uploads a photo from the library', async () => {
  await renderComponent(<Form />);

  await pickFromLibrary();

  await waitFor(() => expect(form).toEqual({ urls: ['url-1'], isIncomplete: false }));
});

test('uploads a photo from the camera', async () => {
  await renderComponent(<Form />);

  await pressButtons('Add photo', /Take a photo/, 'Take the photo', 'Use photo');

  await waitFor(() => expect(form.urls).toEqual(['url-1']));
});

test('appends photos in order, up to maxCount', async () => {
  const services = await renderComponent(<Form maxCount={3} initialUrls={['existing']} />);
  services.photoLibrary.selectionCount = 5;

  await pickFromLibrary();

  await waitFor(() => expect(form.urls).toEqual(['existing', 'url-1', 'url-2']));
  expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
});

test('is incomplete while the upload runs', async () => {
  api.delay('post', '/media');
  await renderComponent(<Form />);

  await pickFromLibrary();

  expect(await screen.findByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
  expect(form.isIncomplete).toBe(true);
});

test("shows the server's refusal and uploads again on retry", async () => {
  const recover = api.fail('post', '/media', { status: 503, message: 'Storage is full.' });
  await renderComponent(<Form />);
  await pickFromLibrary();
  expect(await screen.findByText(/Storage is full/)).toBeOnTheScreen();
  expect(form).toEqual({ urls: [], isIncomplete: true });

  recover();
  await pressButtons('Retry');

  await waitFor(() => expect(form).toEqual({ urls: ['url-2'], isIncomplete: false }));
});

test('discards a photo that is removed during its upload', async () => {
  const release = api.delay('post', '/media');
  await renderComponent(<Form />);
  await pickFromLibrary();

  await pressButtons('Remove photo 1');
  await act(async () => release());

  expect(form).toEqual({ urls: [], isIncomplete: false });
});

test('removes an uploaded photo', async () => {
  await renderComponent(<Form maxCount={5} initialUrls={['first', 'second']} />);

  await pressButtons('Remove photo 1');

  expect(form.urls).toEqual(['second']);
});

test('says so when the file is not an image', async () => {
  const services = await renderComponent(<Form />);
  services.imageResizer.resizeImage = () => Promise.reject(new Error('Unable to decode'));

  await pickFromLibrary();

  expect(await screen.findByText(/couldn't read that photo/)).toBeOnTheScreen();
});

test('links to Settings when the camera is denied', async () => {
  const services = await renderComponent(<Form />);
  services.camera.isPermissionGranted = false;

  await pressButtons('Add photo', /Take a photo/, /open settings/i);

  expect(services.links.settingsOpenCount).toBe(1);
});

test.each([
  ['denied', /permission to see your photos/],
  ['failure', /couldn't open your library/],
])('lets the form continue when the library result is %s', async (outcome, expectedNote) => {
  const services = await renderComponent(<Form />);
  services.photoLibrary.outcome = outcome;

  await pickFromLibrary();

  expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  expect(form.isIncomplete).toBe(false);
});
