import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '@platform/PlatformContext';

import type { PhotoUploads } from './usePhotoUploads';

export type PhotoSourceIssue = 'cameraDenied' | 'libraryDenied' | 'cameraFailed' | 'libraryFailed';

export type PhotoSource = ReturnType<typeof usePhotoSource>;

/** The steps from "add a photo" to a local file: the source sheet, then the camera or library. */
export function usePhotoSource({ photos, maxCount, addPhotos }: PhotoUploads) {
  const { camera, photoLibrary, crashReporter } = usePlatform();
  const [step, setStep] = useState<'closed' | 'sheet' | 'camera'>('closed');
  const [issue, setIssue] = useState<PhotoSourceIssue | null>(null);

  const closeWithIssue = (newIssue: PhotoSourceIssue) => {
    setIssue(newIssue);
    setStep('closed');
  };

  const acceptPhotos = (uris: string[]) => {
    addPhotos(uris);
    setStep('closed');
  };

  const handleCameraError = (error: unknown) => {
    crashReporter.recordError(error);
    closeWithIssue('cameraFailed');
  };

  const openCamera = async () => {
    try {
      if (await camera.requestPermission()) {
        setStep('camera');
      } else {
        closeWithIssue('cameraDenied');
      }
    } catch (error) {
      handleCameraError(error);
    }
  };

  // The sheet stays open meanwhile: iOS cannot present the library over a modal that is closing.
  const openLibrary = async () => {
    try {
      const result = await photoLibrary.pickPhotos(Math.max(1, maxCount - photos.length));
      if (result.status === 'success') {
        acceptPhotos(result.uris);
      } else if (result.status === 'denied') {
        closeWithIssue('libraryDenied');
      }
    } catch (error) {
      crashReporter.recordError(error);
      closeWithIssue('libraryFailed');
    }
  };

  const openSheet = () => {
    Keyboard.dismiss();
    setIssue(null);
    setStep('sheet');
  };

  return {
    step,
    issue,
    openSheet,
    closeSheet: () => setStep('closed'),
    openCamera,
    openLibrary,
    acceptPhotos,
    handleCameraError,
  };
}
