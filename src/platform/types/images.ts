import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ViewfinderHandle {
  /** Resolves to the local URI of the photo. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  position: 'back' | 'front';
  /** Called once `capturePhoto` can be used. */
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  /** Shows the permission prompt if necessary and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type PhotoPickResult =
  { status: 'success'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoLibraryService {
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
}

/** A value that `FormData` sends as a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface ResizeOptions {
  maxSidePixels: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

export interface ResizedImage {
  file: UploadFile;
  byteCount: number;
}

export interface ImageResizerService {
  /** Re-encodes the image at `uri` as a JPEG without metadata. Never scales up. */
  resizeImage(uri: string, options: ResizeOptions): Promise<ResizedImage>;
}
