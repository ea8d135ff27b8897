/// <reference types="jest" />
import type { InitialState } from '@react-navigation/native';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';

import { apiClient } from '@api/client';
import type { ServerEvents } from '@api/socketEvents';
import type { Role } from '@api/types';
import { AppTasks } from '@app/BackgroundTasks';
import type { Language } from '@app/i18n';
import { navigationRef } from '@app/navigation/navigationRef';
import { RootNavigator } from '@app/navigation/RootNavigator';
import type { RootStackParamList, TabParamList } from '@app/navigation/routes';
import { AppProviders } from '@app/providers/AppProviders';
import { SessionProviders } from '@app/providers/SessionProviders';
import { hydrateStores } from '@app/store/createPersistedStore';
import { setArea, type Area } from '@app/store/locationStore';
import { usePreferencesStore } from '@app/store/preferencesStore';
import { selectRole } from '@app/store/roleStore';
import { startSession } from '@app/store/sessionStore';

import { buildUser } from '../api/builders/users';
import { createDatabase, type FakeDatabase } from '../api/database';
import { FakeApi } from '../api/FakeApi';
import { FakeSocket } from '../api/FakeSocket';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { findInaccessibleControls } from './accessibility';

type ScreenParamList = Omit<RootStackParamList, 'Tabs'> & TabParamList;
type ScreenName = keyof ScreenParamList;

export type TestEnvironment = { api: FakeApi; socket: FakeSocket; services: FakeServices };

type RenderOptions<Name extends ScreenName> = Partial<FakeDatabase> & {
  params?: ScreenParamList[Name];
  role?: Role;
  language?: Language;
  isOffline?: boolean;
  /** Runs before the first render. */
  prepare?: (environment: TestEnvironment) => void;
};

export const TEST_AREA: Area = { lat: 19.3953, lng: -99.155, source: 'pin', name: 'Narvarte' };

const GATE_NAMES: ScreenName[] = ['SignIn', 'ProfileSetup', 'LocationGate'];
const TAB_NAMES: ScreenName[] = ['Map', 'Orders', 'Cravings', 'Dishes', 'Profile'];

configure({ asyncUtilTimeout: 5_000 });

/** A stack screen opens above the Profile tab, so that it has a screen to go back to. */
function buildInitialState(name: ScreenName, params: object | undefined): InitialState | undefined {
  if (GATE_NAMES.includes(name)) {
    return undefined;
  }
  return TAB_NAMES.includes(name)
    ? { routes: [{ name: 'Tabs', params: { screen: name } }] }
    : {
        routes: [
          { name: 'Tabs', params: { screen: 'Profile' } },
          { name, params },
        ],
      };
}

const inaccessibleControls = new Set<string>();
let isAppMounted = false;

function auditControls(): void {
  // The library detaches `screen` before its cleanup unmounts the app, which can still commit.
  if (isAppMounted && !screen.isDetached) {
    findInaccessibleControls().forEach(control => inaccessibleControls.add(control));
  }
}

/** Returns and clears what the audit has found. A finding left at the end fails the test. */
export function drainInaccessibleControls(): string[] {
  const controls = [...inaccessibleControls];
  inaccessibleControls.clear();
  return controls;
}

afterEach(() => {
  const controls = drainInaccessibleControls();
  isAppMounted = false;
  if (controls.length > 0) {
    throw new Error(`Controls without an accessibility role or label:\n${controls.join('\n')}`);
  }
});

function buildApp(
  { services, socket }: TestEnvironment,
  initialState?: InitialState,
): ReactElement {
  return (
    <Profiler id="app" onRender={auditControls}>
      <AppProviders services={services}>
        <AppTasks />
        <SessionProviders createSocket={() => socket}>
          <RootNavigator initialState={initialState} />
        </SessionProviders>
      </AppProviders>
    </Profiler>
  );
}

async function mountApp(app: ReactElement) {
  isAppMounted = false;
  const view = await render(app);
  isAppMounted = true;
  auditControls();
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return view;
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

/** Renders the app at the screen `name`, on the stand-ins and the in-memory API. */
export async function renderScreen<Name extends ScreenName>(
  name: Name,
  options: RenderOptions<Name> = {},
) {
  const {
    params,
    role = 'customer',
    language = 'en',
    isOffline = false,
    prepare,
    ...records
  } = options;
  const services = createFakeServices();
  const user = buildUser({ isCook: role === 'cook' });
  const database = { ...createDatabase(), user, ...records };
  const api = new FakeApi(database, () => services.network.isOnline());
  const socket = new FakeSocket();
  const environment = { api, socket, services };

  apiClient.defaults.adapter = api.adapter;
  services.network.subscribe(isOnline => socket.setReachable(isOnline));
  services.network.setOnline(!isOffline);
  hydrateStores(services.storage);
  usePreferencesStore.setState({ language });
  if (name !== 'SignIn') {
    startSession({ token: 'session-token', user: { ...database.user } });
    selectRole(role);
  }
  if (!GATE_NAMES.includes(name)) {
    setArea(TEST_AREA);
  }
  prepare?.(environment);

  const app = buildApp(environment, buildInitialState(name, params));
  let view = await mountApp(app);

  return {
    ...environment,
    database,
    setOnline: (isOnline: boolean) => act(() => services.network.setOnline(isOnline)),
    emitSocketEvent: <Event extends keyof ServerEvents>(
      event: Event,
      payload: ServerEvents[Event],
    ) => act(() => socket.emitFromServer(event, payload)),
    /** A cold start: only what is in storage survives. */
    restartApp: async () => {
      await view.unmount();
      view = await mountApp(app);
    },
  };
}
