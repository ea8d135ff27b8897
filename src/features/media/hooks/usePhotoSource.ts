import { useState } from 'react';

import { usePlatform } from '@platform/PlatformContext';

import type { PhotoUploads } from './usePhotoUploads';

export type PhotoSourceIssue = 'cameraDenied' | 'libraryDenied' | 'cameraFailed' | 'libraryFailed';

type Step = 'closed' | 'sheet' | 'cameraSelected' | 'librarySelected' | 'camera';

export type PhotoSource = ReturnType<typeof usePhotoSource>;

/** The steps from "add a photo" to a local file: the source sheet, then the camera or library. */
export function usePhotoSource({ photos, maxCount, addPhotos }: PhotoUploads) {
  const { camera, photoLibrary, crashReporter } = usePlatform();
  const [step, setStep] = useState<Step>('closed');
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

  const openLibrary = async () => {
    setStep('closed');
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

  // Runs once the sheet is gone: on iOS, overlapping dismissals leave a modal stuck on screen.
  const openSelectedSource = () => {
    if (step === 'cameraSelected') {
      void openCamera();
    } else if (step === 'librarySelected') {
      void openLibrary();
    }
  };

  const openSheet = () => {
    setIssue(null);
    setStep('sheet');
  };

  return {
    step,
    issue,
    openSheet,
    closeSource: () => setStep('closed'),
    selectCamera: () => setStep('cameraSelected'),
    selectLibrary: () => setStep('librarySelected'),
    openSelectedSource,
    acceptPhotos,
    handleCameraError,
  };
}
