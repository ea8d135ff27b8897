import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSessionStore } from '@app/store/sessionStore';

import { fetchMe, updateMe } from './endpoints/users';
import { queryRoots } from './queryRoots';
import type { Schemas } from './types';

const currentUserKey = [...queryRoots.me, 'profile'];

function getSessionUser(): Schemas['UserProfile'] {
  const { session } = useSessionStore.getState();
  if (!session) {
    throw new Error('useCurrentUser requires a session: session is null');
  }
  return session.user;
}

export function useCurrentUser(): Schemas['UserProfile'] {
  return useQuery({
    queryKey: currentUserKey,
    queryFn: ({ signal }) => fetchMe(signal),
    initialData: getSessionUser,
    initialDataUpdatedAt: 0,
    // Many rows read the user; invalidation, foreground and reconnection keep it current.
    staleTime: 5 * 60 * 1000,
    meta: { persist: false },
  }).data;
}

export function useUpdateCurrentUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: Schemas['UserProfileUpdate']) => updateMe(update),
    onSuccess: async user => {
      // A fetch that started before the update would overwrite it with the previous values.
      await queryClient.cancelQueries({ queryKey: currentUserKey });
      queryClient.setQueryData(currentUserKey, user);
    },
  });
}
