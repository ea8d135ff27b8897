import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Role } from '@api/types';

import { selectRole } from '../store/roleStore';
import { isSameRoute } from './isSameRoute';
import { navigationRef } from './navigationRef';
import type { RouteTarget } from './routes';

const usePendingRouteStore = create<{ target: RouteTarget | null; role?: Role }>(() => ({
  target: null,
}));

/** Opens `target` in the view of `role`: now, or as soon as sign-in and the gates are complete. */
export function openRoute(target: RouteTarget, role?: Role): void {
  usePendingRouteStore.setState({ target, role });
}

export function navigateToTarget(target: RouteTarget): void {
  const { name, params } = target;
  if (name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo(name, params));
  } else if (!isSameRoute(navigationRef.getCurrentRoute(), target)) {
    // `navigate` would reuse an open screen of that name, with the state of another record.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

export function useOpenPendingRoute(canNavigate: boolean): void {
  const { target, role } = usePendingRouteStore();

  useEffect(() => {
    if (!canNavigate || !target) {
      return;
    }
    if (role) {
      // The next render mounts the tabs of `role` and runs this effect again.
      selectRole(role);
      usePendingRouteStore.setState({ role: undefined });
      return;
    }
    usePendingRouteStore.setState({ target: null });
    navigateToTarget(target);
  }, [canNavigate, target, role]);
}
