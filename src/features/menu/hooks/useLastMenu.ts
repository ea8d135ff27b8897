import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchOwnMenu, repeatLastMenu } from '@api/endpoints/menu';
import { triggerHaptic } from '@components/ui';

import { cacheDishes, ownMenuKey } from '../menuCache';

export function useLastMenu() {
  return useQuery({
    queryKey: ownMenuKey,
    queryFn: ({ signal }) => fetchOwnMenu(signal),
    select: menu => menu.lastMenu,
  });
}

export function useRepeatLastMenu() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: repeatLastMenu,
    onSuccess: async menu => {
      triggerHaptic('success');
      queryClient.setQueryData(ownMenuKey, menu);
      await cacheDishes(queryClient, menu.dishes);
    },
  });
}
