import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { fetchFollowedKitchens, followKitchen, unfollowKitchen } from '@api/endpoints/kitchens';
import { invalidateRoots } from '@api/invalidation';
import { buildPagedQueryOptions } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';

export function useFollowedKitchens() {
  return useInfiniteQuery(
    buildPagedQueryOptions([...queryRoots.kitchens, 'followed'], fetchFollowedKitchens),
  );
}

export function useSetFollowed(kitchenId: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (isFollowed: boolean) =>
      isFollowed ? followKitchen(kitchenId) : unfollowKitchen(kitchenId),
    onSuccess: () => invalidateRoots(queryClient, ['kitchens']),
  });
}
