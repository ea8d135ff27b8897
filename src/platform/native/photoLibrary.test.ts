import { launchImageLibrary } from 'react-native-image-picker';

import { photoLibraryService } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns at most maxCount photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await photoLibraryService.pickPhotos(2)).toEqual({ status: 'success', uris: ['a', 'b'] });
});

test.each([
  ['cancelled', { didCancel: true }],
  ['cancelled', { assets: [] }],
  ['denied', { errorCode: 'permission' }],
])('reports %s for the response %j', async (status, response) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoLibraryService.pickPhotos(1)).toEqual({ status });
});

test('rejects on any other error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(photoLibraryService.pickPhotos(1)).rejects.toThrow('errorCode=others');
});
