import type { PhotoPickResult } from '@platform/types';

/** Opens the browser's file dialog in place of the phone's photo library. */
export function pickPhotoFiles(maxCount: number): Promise<PhotoPickResult> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      resolve({ status: 'success', uris: files.map(file => URL.createObjectURL(file)) });
    });
    input.click();
  });
}
