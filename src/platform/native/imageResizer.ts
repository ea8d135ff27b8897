import ImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizerService } from '../types';

const ROTATION_DEGREES = 0;
/** The default, which is the app's cache directory. */
const OUTPUT_DIRECTORY = null;
/** EXIF metadata can hold the GPS position of the user's home. */
const KEEP_METADATA = false;

export const imageResizerService: ImageResizerService = {
  resizeImage: async (sourceUri, { maxSidePixels, quality }) => {
    const { uri, name, size } = await ImageResizer.createResizedImage(
      sourceUri,
      maxSidePixels,
      maxSidePixels,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { file: { uri, name, type: 'image/jpeg' }, byteCount: size };
  },
};
