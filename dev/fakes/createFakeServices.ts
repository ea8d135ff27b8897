import type { PlatformServices } from '@platform/types';

import { FakeAppearance } from './FakeAppearance';
import { FakeCamera } from './FakeCamera';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeImageResizer } from './FakeImageResizer';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePushService } from './FakePushService';
import { FakeSignIn } from './FakeSignIn';
import { FakeStorage } from './FakeStorage';
import { FakeMap } from './map/FakeMap';
import { FakeMapCircle } from './map/FakeMapCircle';
import { FakeMapMarker } from './map/FakeMapMarker';

export interface FakeServices extends PlatformServices {
  signIn: FakeSignIn;
  location: FakeLocation;
  camera: FakeCamera;
  photoLibrary: FakePhotoLibrary;
  network: FakeNetwork;
  push: FakePushService;
  links: FakeLinks;
  crashReporter: FakeCrashReporter;
}

let photoCount = 0;

function createFileUri(): string {
  photoCount += 1;
  return `file:///photos/${photoCount}.jpg`;
}

export function createFakeServices(createPhotoUri: () => string = createFileUri): FakeServices {
  return {
    config: { apiUrl: 'http://api.test' },
    signIn: new FakeSignIn(),
    location: new FakeLocation(),
    map: { View: FakeMap, Marker: FakeMapMarker, Circle: FakeMapCircle },
    camera: new FakeCamera(createPhotoUri),
    photoLibrary: new FakePhotoLibrary(createPhotoUri),
    imageResizer: new FakeImageResizer(),
    dateTimePicker: { presentation: 'inline', Picker: FakeDateTimePicker },
    storage: new FakeStorage(),
    network: new FakeNetwork(),
    push: new FakePushService(),
    links: new FakeLinks(),
    appearance: new FakeAppearance(),
    crashReporter: new FakeCrashReporter(),
  };
}
