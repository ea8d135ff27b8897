import ImageResizer from '@bam.tech/react-native-image-resizer';

import { imageResizerService } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const options = { maxSidePixels: 1600, quality: 80 };

test('scales down to a JPEG without metadata', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({
    uri: 'file:///b.jpg',
    name: 'b.jpg',
    size: 9,
  });

  const image = await imageResizerService.resizeImage('file:///a.heic', options);

  expect(image).toEqual({
    file: { uri: 'file:///b.jpg', name: 'b.jpg', type: 'image/jpeg' },
    byteCount: 9,
  });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///a.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('rejects an unreadable file', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

  await expect(imageResizerService.resizeImage('file:///a', options)).rejects.toThrow('Unable');
});
