import { useEffect, useImperativeHandle, useState } from 'react';
import { AppState } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraService, ViewfinderProps } from '../types';

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

function NativeViewfinder({ ref, position, onReady, onError, style }: ViewfinderProps) {
  const isAppActive = useIsAppActive();
  // Uploads are at most 1,600 px, and a full-size capture can exhaust a cheap phone's memory.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      device={position}
      isActive={isAppActive}
      outputs={[photoOutput]}
      resizeMode="contain"
      // The default, a SurfaceView, ignores opacity and rounded corners on Android.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      style={style}
    />
  );
}

export const cameraService: CameraService = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Viewfinder: NativeViewfinder,
};
