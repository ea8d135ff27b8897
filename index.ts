import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AsyncApp } from '@app/AsyncApp';
import { readReleaseConfig } from '@platform/native/config';
import { createNativeServices } from '@platform/native/createNativeServices';
import { createSignInService } from '@platform/native/signIn';

const config = readReleaseConfig();
const servicesPromise = createNativeServices(config.apiUrl, createSignInService(config));

registerRootComponent(() => createElement(AsyncApp, { servicesPromise }));
