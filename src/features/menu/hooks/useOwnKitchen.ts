import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  fetchOwnKitchen,
  saveKitchen,
  setKitchenActivity,
  type OwnKitchen,
} from '@api/endpoints/menu';
import { invalidateRoots } from '@api/invalidation';
import { queryRoots } from '@api/queryRoots';

const ownKitchenKey = [...queryRoots.me, 'kitchen'];

async function cacheOwnKitchen(queryClient: QueryClient, kitchen: OwnKitchen): Promise<void> {
  // A fetch that started before the change would overwrite it with the previous values.
  await queryClient.cancelQueries({ queryKey: ownKitchenKey });
  queryClient.setQueryData(ownKitchenKey, kitchen);
  void invalidateRoots(queryClient, ['dishes', 'kitchens', 'menu', 'cravings']);
}

/** Requires an account whose `isCook` is true. */
export function useOwnKitchen() {
  return useQuery({ queryKey: ownKitchenKey, queryFn: ({ signal }) => fetchOwnKitchen(signal) });
}

export function useSaveKitchen() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveKitchen,
    onSuccess: async kitchen => {
      await cacheOwnKitchen(queryClient, kitchen);
      // The first save changes the user's `isCook`.
      await invalidateRoots(queryClient, ['me']);
    },
  });
}

export function useSetKitchenActivity() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: setKitchenActivity,
    onSuccess: kitchen => cacheOwnKitchen(queryClient, kitchen),
  });
}
