import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraService, ViewfinderProps } from '@platform/types';

interface FakeViewfinderProps extends ViewfinderProps {
  createPhotoUri: () => string;
}

function FakeViewfinder({ ref, onReady, style, createPhotoUri }: FakeViewfinderProps) {
  const [uri] = useState(createPhotoUri);
  const notifyReady = useEffectEvent(onReady);

  useImperativeHandle(ref, () => ({ capturePhoto: () => Promise.resolve(uri) }), [uri]);
  useEffect(() => notifyReady(), []);

  return (
    <View style={style}>
      <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

export class FakeCamera implements CameraService {
  isPermissionGranted = true;

  constructor(private readonly createPhotoUri: () => string) {}

  requestPermission = (): Promise<boolean> => Promise.resolve(this.isPermissionGranted);

  Viewfinder = (props: ViewfinderProps) => (
    <FakeViewfinder {...props} createPhotoUri={this.createPhotoUri} />
  );
}
