import type { Coordinates, PermissionStatus } from './common';

/** `approximate`: the user granted coarse location only, which is too wide for the 1 km rule. */
export type PositionFailure = 'denied' | 'approximate' | 'servicesDisabled' | 'timeout';

export type PositionResult =
  { status: 'success'; coordinates: Coordinates } | { status: PositionFailure };

export interface LocationService {
  /** Never shows the permission prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the permission prompt if necessary, then waits at most 10 s for a position. */
  getCurrentPosition(): Promise<PositionResult>;
}
