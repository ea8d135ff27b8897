import { create } from 'zustand';

import type { Role } from '@api/types';
import { navigationRef } from '@app/navigation/navigationRef';
import { openRoute } from '@app/navigation/pendingRoute';
import { useLocationStore } from '@app/store/locationStore';
import { selectRole } from '@app/store/roleStore';
import { endSession, startSession, type Session } from '@app/store/sessionStore';

interface LaunchState {
  session: Session;
  area: ReturnType<typeof useLocationStore.getState>['area'];
  role: Role;
}

/** The `key` of the app's root. */
export const useLaunchCount = create<number>(() => 0);

function remountApp(): void {
  useLaunchCount.setState(launchCount => launchCount + 1);
}

function launchSession({ session, area, role }: LaunchState): void {
  useLocationStore.setState({ area });
  selectRole(role);
  startSession(session);
}

/** Lets the screenshot scenes change account and route without reloading the bundle. */
export const appControls = {
  endSession,
  getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
  launchSession,
  openRoute,
  remountApp,
};
