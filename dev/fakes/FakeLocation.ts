import type { LocationService, PermissionStatus, PositionResult } from '@platform/types';

import { SEED_CENTER } from '../testAccounts';

export class FakeLocation implements LocationService {
  result: PositionResult = { status: 'success', coordinates: SEED_CENTER };
  permissionStatus: PermissionStatus = 'undetermined';

  getPermissionStatus = (): Promise<PermissionStatus> => Promise.resolve(this.permissionStatus);

  getCurrentPosition = (): Promise<PositionResult> => {
    this.permissionStatus = this.result.status === 'denied' ? 'denied' : 'granted';
    return Promise.resolve(this.result);
  };
}
