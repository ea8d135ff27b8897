import type { PlatformServices, SignInService } from '../types';
import { appearanceService } from './appearance';
import { cameraService } from './camera';
import { createCrashReporter } from './crashReporter';
import { dateTimePickerService } from './dateTimePicker';
import { imageResizerService } from './imageResizer';
import { linkService } from './links';
import { locationService } from './location';
import { mapService } from './map';
import { createNetworkService } from './network';
import { photoLibraryService } from './photoLibrary';
import { createPushService } from './push';
import { openStorage } from './storage';

export async function createNativeServices(
  apiUrl: string,
  signIn: SignInService,
): Promise<PlatformServices> {
  // First, so that a failure in any other service is reported.
  const crashReporter = createCrashReporter();

  return {
    crashReporter,
    config: { apiUrl },
    signIn,
    location: locationService,
    map: mapService,
    camera: cameraService,
    photoLibrary: photoLibraryService,
    imageResizer: imageResizerService,
    dateTimePicker: dateTimePickerService,
    network: createNetworkService(apiUrl),
    push: createPushService(),
    links: linkService,
    appearance: appearanceService,
    storage: await openStorage(crashReporter),
  };
}
