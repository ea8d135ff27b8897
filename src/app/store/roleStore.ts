import type { Role } from '@api/types';
import { useCurrentUser } from '@api/useCurrentUser';

import { createPersistedStore } from './createPersistedStore';

const useRoleStore = createPersistedStore<{ selectedRole: Role }>('role', 'account', {
  selectedRole: 'customer',
});

export function selectRole(selectedRole: Role): void {
  useRoleStore.setState({ selectedRole });
}

/** The view on screen. Selecting `cook` takes effect once the account has a kitchen. */
export function useRole(): Role {
  const selectedRole = useRoleStore(state => state.selectedRole);
  return useCurrentUser().isCook ? selectedRole : 'customer';
}
