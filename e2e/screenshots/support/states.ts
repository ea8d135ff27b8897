import type { Request } from '@playwright/test';

import type { Account } from '../../support/Account.ts';
import type { Phone } from './Phone.ts';

const REFUSAL_MESSAGES = {
  es: 'Hiciste muchos intentos seguidos. Espera un momento y vuelve a intentarlo.',
  en: 'You made too many attempts in a row. Wait a moment and try again.',
};

function isApiRead(request: Request) {
  return request.resourceType() === 'xhr' && request.method() === 'GET';
}

function isApiWrite(request: Request) {
  return request.resourceType() === 'xhr' && request.method() !== 'GET';
}

/** Captures a route offline, loading, failed, offline with its cache, and with its content. */
export async function captureQueryStates(
  phone: Phone,
  account: Account,
  routeName: string,
  params?: object,
  { maxPageCount }: { maxPageCount?: number } = {},
) {
  const { network } = phone;
  await phone.signOut();
  await network.setOnline(false);
  await phone.openRoute(account, routeName, params);
  await phone.capture(`${routeName} offline`);

  const respond = await network.holdRequests(isApiRead);
  await network.setOnline(true);
  await phone.capture(`${routeName} skeleton`);
  respond({ status: 503 });
  await phone.capture(`${routeName} error`);

  // Every query refetches on reconnection.
  await network.removeRoutes();
  await network.setOnline(false);
  await network.setOnline(true);
  await network.waitForIdle();
  await network.setOnline(false);
  await phone.capture(`${routeName} offline with cache`);
  await network.setOnline(true);
  await phone.captureAllPages(`${routeName} content`, maxPageCount);
}

/** Taps `submitKey` and captures the wait and a refusal. The request never reaches the server. */
export async function captureSubmitStates(phone: Phone, name: string, submitKey: string) {
  await phone.network.waitForIdle();
  const respond = await phone.network.holdRequests(isApiWrite);
  await phone.tap(submitKey);
  await phone.capture(`${name} submitting`);
  respond({
    status: 429,
    json: { code: 'rate_limited', message: REFUSAL_MESSAGES[phone.language] },
  });
  await phone.capture(`${name} refused`);
  await phone.network.removeRoutes();
}

/** Adds a photo and captures its upload running and failed. */
export async function captureUploadStates(phone: Phone, name: string) {
  const respond = await phone.network.holdRequests(isApiWrite);
  const uploadRequest = phone.page.waitForRequest(isApiWrite);
  await phone.tap('media:photo.add', 'media:source.library');
  await uploadRequest;
  await phone.capture(`${name} uploading`);
  respond({ status: 503 });
  await phone.revealText('media:photo.uploadFailed');
  await phone.capture(`${name} upload failed`);
  await phone.network.removeRoutes();
}
