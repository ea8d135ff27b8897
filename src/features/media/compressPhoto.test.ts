import { compressPhoto } from './compressPhoto';

function createResizer(bytesPerQualityPoint) {
  return {
    resizeImage: async (_uri, options) => ({
      file: options,
      byteCount: options.quality * bytesPerQualityPoint,
    }),
  };
}

test('keeps the highest quality for a small photo', async () => {
  expect(await compressPhoto(createResizer(1000), 'uri')).toEqual({
    maxSidePixels: 1600,
    quality: 80,
  });
});

test('lowers the quality until the photo is at most 1 MB', async () => {
  expect(await compressPhoto(createResizer(20_000), 'uri')).toMatchObject({ quality: 50 });
});

test('rejects a photo that never fits', async () => {
  await expect(compressPhoto(createResizer(1_000_000), 'uri')).rejects.toThrow('MAX_BYTE_COUNT');
});
