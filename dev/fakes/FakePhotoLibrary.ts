import type { PhotoLibraryService, PhotoPickResult } from '@platform/types';

export class FakePhotoLibrary implements PhotoLibraryService {
  outcome: PhotoPickResult['status'] | 'failure' = 'success';
  /** How many photos the user selects, when `maxCount` allows it. */
  selectionCount = 1;

  constructor(private readonly createPhotoUri: () => string) {}

  pickPhotos = (maxCount: number): Promise<PhotoPickResult> => {
    if (this.outcome === 'failure') {
      return Promise.reject(new Error('FakePhotoLibrary.outcome is "failure"'));
    }
    if (this.outcome !== 'success') {
      return Promise.resolve({ status: this.outcome });
    }
    const length = Math.min(this.selectionCount, maxCount);
    return Promise.resolve({
      status: 'success',
      uris: Array.from({ length }, this.createPhotoUri),
    });
  };
}
