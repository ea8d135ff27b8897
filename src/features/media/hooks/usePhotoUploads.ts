import { uuid } from 'expo';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@api/ApiError';
import { uploadPhoto } from '@api/endpoints/media';
import { usePlatform } from '@platform/PlatformContext';

import { compressPhoto } from '../compressPhoto';

export type PhotoItem = { id: string; uri: string } & (
  | { status: 'uploaded' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; errorMessage: string }
);

export interface PhotoUploads {
  photos: PhotoItem[];
  maxCount: number;
  /** True while an upload is running or has failed. The form must not submit then. */
  isIncomplete: boolean;
  /** With a `maxCount` of 1, the new photo replaces the current one once it is uploaded. */
  addPhotos: (uris: string[]) => void;
  removePhoto: (id: string) => void;
  retryFailedPhotos: () => void;
}

interface PhotoUploadsOptions {
  urls: readonly string[];
  onChange: (urls: string[]) => void;
  maxCount: number;
}

function createUploadingPhoto(uri: string): PhotoItem {
  return { id: uuid.v4(), uri, status: 'uploading', progress: 0 };
}

/** Uploads one photo at a time, which keeps their order and suits a weak signal. */
export function usePhotoUploads({ urls, onChange, maxCount }: PhotoUploadsOptions): PhotoUploads {
  const { t } = useTranslation('media');
  const { imageResizer } = usePlatform();
  const [pendingPhotos, setPendingPhotos] = useState<PhotoItem[]>([]);
  // Showing the local file saves downloading the photo that was just uploaded.
  const [localUrisByUrl, setLocalUrisByUrl] = useState<Record<string, string>>({});
  const isSingle = maxCount === 1;

  const removePendingPhoto = (id: string) =>
    setPendingPhotos(current => current.filter(photo => photo.id !== id));

  // axios throttles progress events, so one can arrive after the upload has failed.
  const updateUploadingPhoto = useEffectEvent((replacement: PhotoItem) =>
    setPendingPhotos(current =>
      current.map(photo =>
        photo.id === replacement.id && photo.status === 'uploading' ? replacement : photo,
      ),
    ),
  );

  const completeUpload = useEffectEvent((id: string, uri: string, url: string) => {
    setLocalUrisByUrl(current => ({ ...current, [url]: uri }));
    removePendingPhoto(id);
    onChange(isSingle ? [url] : [...urls, url]);
  });

  const failUpload = useEffectEvent((id: string, uri: string, error: unknown) => {
    const errorMessage = error instanceof ApiError ? error.message : t('photo.unreadable');
    updateUploadingPhoto({ id, uri, status: 'failed', errorMessage });
  });

  const { id, uri } = pendingPhotos.find(photo => photo.status === 'uploading') ?? {};
  useEffect(() => {
    if (id === undefined || uri === undefined) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number) =>
      updateUploadingPhoto({ id, uri, status: 'uploading', progress });

    compressPhoto(imageResizer, uri)
      .then(file => uploadPhoto(file, { signal, onProgress }))
      .then(
        url => !signal.aborted && completeUpload(id, uri, url),
        (error: unknown) => !signal.aborted && failUpload(id, uri, error),
      );
    return () => controller.abort();
  }, [id, uri, imageResizer]);

  const uploadedPhotos = urls.map((url): PhotoItem => ({
    id: url,
    uri: localUrisByUrl[url] ?? url,
    status: 'uploaded',
  }));
  const photos = [...uploadedPhotos, ...pendingPhotos].slice(-maxCount);

  return {
    photos,
    maxCount,
    isIncomplete: pendingPhotos.length > 0,
    addPhotos: uris => {
      const newPhotos = uris.map(createUploadingPhoto);
      setPendingPhotos(current =>
        isSingle
          ? newPhotos.slice(0, 1)
          : [...current, ...newPhotos].slice(0, maxCount - urls.length),
      );
    },
    removePhoto: photoId => {
      if (urls.includes(photoId)) {
        onChange(urls.filter(url => url !== photoId));
      } else {
        removePendingPhoto(photoId);
      }
    },
    retryFailedPhotos: () =>
      setPendingPhotos(current =>
        current.map(photo => (photo.status === 'failed' ? createUploadingPhoto(photo.uri) : photo)),
      ),
  };
}

export function useSinglePhotoUpload(
  url: string | null,
  onChange: (url: string | null) => void,
): PhotoUploads {
  return usePhotoUploads({
    urls: url ? [url] : [],
    onChange: urls => onChange(urls[0] ?? null),
    maxCount: 1,
  });
}
