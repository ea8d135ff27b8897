import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibraryService, PhotoPickResult } from '../types';

async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Makes iOS convert HEIC photos to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode=${response.errorCode}`);
  }
  // Before Android 13 the system picker ignores `selectionLimit`.
  const uris = (response.assets ?? []).flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  return uris.length > 0 ? { status: 'success', uris } : { status: 'cancelled' };
}

export const photoLibraryService: PhotoLibraryService = { pickPhotos };
