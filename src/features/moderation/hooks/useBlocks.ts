import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { blockUser, fetchBlockedUsers, unblockUser } from '@api/endpoints/moderation';
import { invalidateQueries } from '@api/invalidation';
import { buildPagedQueryOptions } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';

export function useBlockedUsers() {
  return useInfiniteQuery(buildPagedQueryOptions(queryRoots.blocks, fetchBlockedUsers));
}

/** A block changes what nearly every route returns, so it invalidates the whole cache. */
function useBlockMutation<Variables>(mutationFn: (variables: Variables) => Promise<void>) {
  const queryClient = useQueryClient();
  // Not awaited: the refetch can unmount the caller, which would skip its own `onSuccess`.
  return useMutation({ mutationFn, onSuccess: () => void invalidateQueries(queryClient) });
}

export function useBlockUser() {
  return useBlockMutation(blockUser);
}

export function useUnblockUser() {
  return useBlockMutation(unblockUser);
}
