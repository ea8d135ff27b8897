import { registerRootComponent } from 'expo';

import { App } from '@app/App';

import { appControls, useLaunchCount } from './browser/appControls';
import { createBrowserServices } from './browser/createBrowserServices';
import type { FakeServices } from './fakes/createFakeServices';
import { TestAccountPicker } from './TestAccountPicker';

declare global {
  interface Window {
    /** The stand-ins, for the preview's frame and the end-to-end tests to script and inspect. */
    itacate: FakeServices;
    itacateControls: typeof appControls;
  }
}

const services = createBrowserServices(window.location.search);
window.itacate = services;
window.itacateControls = appControls;

function Preview() {
  const launchCount = useLaunchCount();
  return (
    <>
      <App key={launchCount} services={services} />
      <TestAccountPicker signIn={services.signIn} />
    </>
  );
}

registerRootComponent(Preview);
