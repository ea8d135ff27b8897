import type { DateTimePickerService } from './dateTimePicker';
import type { CameraService, ImageResizerService, PhotoLibraryService } from './images';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PushService } from './push';
import type { SignInService } from './signIn';
import type {
  AppConfig,
  AppearanceService,
  CrashReporter,
  LinkService,
  NetworkService,
  StorageService,
} from './system';

export type * from './common';
export type * from './dateTimePicker';
export type * from './images';
export type * from './location';
export type * from './map';
export type * from './push';
export type * from './signIn';
export type * from './system';

/** Everything that depends on the device. An entry point builds it and hands it to `App`. */
export interface PlatformServices {
  config: AppConfig;
  signIn: SignInService;
  location: LocationService;
  map: MapService;
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  imageResizer: ImageResizerService;
  dateTimePicker: DateTimePickerService;
  storage: StorageService;
  network: NetworkService;
  push: PushService;
  links: LinkService;
  appearance: AppearanceService;
  crashReporter: CrashReporter;
}
