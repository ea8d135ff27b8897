import { z } from 'zod';

import { getDevelopmentApiUrl } from '../developmentApi';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { SEED_CENTER } from '../testAccounts';
import { FakeCanvasImageResizer } from './FakeCanvasImageResizer';
import { FakeSessionStorage } from './FakeSessionStorage';
import { pickPhotoFiles } from './pickPhotoFiles';
import { createSamplePhotoUri } from './samplePhoto';

/** The query parameters of `app.html`. */
const parametersSchema = z.object({
  apiUrl: z.url().default(getDevelopmentApiUrl(window.location.hostname)),
  /** The sign-in buttons sign in as `dev:<subject>` and skip the account picker. */
  subject: z.string().optional(),
  displayName: z.string().optional(),
  lat: z.coerce.number().default(SEED_CENTER.lat),
  lng: z.coerce.number().default(SEED_CENTER.lng),
  location: z
    .enum(['success', 'denied', 'approximate', 'servicesDisabled', 'timeout'])
    .default('success'),
  push: z.enum(['granted', 'denied', 'undetermined']).default('undetermined'),
  camera: z.enum(['granted', 'denied']).default('granted'),
  /** `files` opens the browser's file dialog; `success` returns a generated photo. */
  photoLibrary: z.enum(['success', 'cancelled', 'denied', 'failure', 'files']).default('success'),
  /** The deep link that launched the app. */
  initialUrl: z.string().optional(),
  /** With `openRefId`, the push notification whose tap launched the app. */
  openType: z.string().optional(),
  openRefId: z.string().optional(),
});

export function createBrowserServices(queryString: string): FakeServices {
  const parameters = parametersSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
  const services: FakeServices = {
    ...createFakeServices(createSamplePhotoUri),
    config: { apiUrl: parameters.apiUrl },
    storage: new FakeSessionStorage(),
    imageResizer: new FakeCanvasImageResizer(),
  };

  const { subject, displayName = null, lat, lng, location, openType, openRefId } = parameters;
  services.signIn.nextResult = subject ? { subject, displayName } : null;
  services.location.result =
    location === 'success' ? { status: location, coordinates: { lat, lng } } : { status: location };
  services.camera.isPermissionGranted = parameters.camera === 'granted';
  services.links.initialUrl = parameters.initialUrl ?? null;
  services.push.permissionStatus = parameters.push;
  services.push.token = `fake-push-token-${Math.random().toString(36).slice(2)}`;
  if (openType && openRefId) {
    services.push.emitOpen({ type: openType, refId: openRefId });
  }
  if (parameters.photoLibrary === 'files') {
    services.photoLibrary.pickPhotos = pickPhotoFiles;
  } else {
    services.photoLibrary.outcome = parameters.photoLibrary;
  }

  const syncNetworkStatus = () => services.network.setOnline(navigator.onLine);
  window.addEventListener('online', syncNetworkStatus);
  window.addEventListener('offline', syncNetworkStatus);
  syncNetworkStatus();

  return services;
}
