import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteMe, fetchDeletionPreview } from '@api/endpoints/users';
import { queryRoots } from '@api/queryRoots';
import { endSession } from '@app/store/sessionStore';

export function useDeletionPreview() {
  return useQuery({
    queryKey: [...queryRoots.orders, 'deletionPreview'],
    queryFn: ({ signal }) => fetchDeletionPreview(signal),
    // The user decides on this list, so it is never shown from an earlier visit.
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: () => deleteMe(), onSuccess: () => endSession('deleted') });
}
