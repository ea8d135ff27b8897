import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryRoots } from '@api/queryRoots';
import { usePlatform } from '@platform/PlatformContext';
import type { PermissionStatus } from '@platform/types';

const permissionKey = [...queryRoots.me, 'pushPermission'];

/** Read again on every foreground, so it follows a change made in the system's settings. */
export function usePushPermissionStatus(): PermissionStatus | undefined {
  const { push } = usePlatform();
  return useQuery({
    queryKey: permissionKey,
    queryFn: () => push.getPermissionStatus(),
    networkMode: 'always',
    meta: { persist: false },
  }).data;
}

/** Shows the system's prompt. `usePushRegistration` sends the token once the status is `granted`. */
export function useRequestPushPermission() {
  const { push } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.register(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: permissionKey }),
  });
}
