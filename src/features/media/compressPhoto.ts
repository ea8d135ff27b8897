import type { ImageResizerService, UploadFile } from '@platform/types';

const MAX_SIDE_PIXELS = 1600;
const MAX_BYTE_COUNT = 1_000_000;
const JPEG_QUALITIES = [80, 65, 50, 35, 20];

/** The resizer has no byte limit, so this lowers the quality until the file fits. */
export async function compressPhoto(
  resizer: ImageResizerService,
  uri: string,
): Promise<UploadFile> {
  for (const quality of JPEG_QUALITIES) {
    const image = await resizer.resizeImage(uri, { maxSidePixels: MAX_SIDE_PIXELS, quality });
    if (image.byteCount <= MAX_BYTE_COUNT) {
      return image.file;
    }
  }
  throw new Error(`The photo exceeds MAX_BYTE_COUNT=${MAX_BYTE_COUNT} at every JPEG quality`);
}
