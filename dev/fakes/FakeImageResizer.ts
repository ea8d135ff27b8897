import type { ImageResizerService, ResizedImage } from '@platform/types';

export class FakeImageResizer implements ImageResizerService {
  resizeImage = (uri: string): Promise<ResizedImage> =>
    Promise.resolve({ file: { uri, name: 'photo.jpg', type: 'image/jpeg' }, byteCount: 200_000 });
}
