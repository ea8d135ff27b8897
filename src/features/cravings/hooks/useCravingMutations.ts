import { useMutation, useQueryClient } from '@tanstack/react-query';

import { cancelCraving, createCraving, type CravingInput } from '@api/endpoints/cravings';
import { invalidateRoots } from '@api/invalidation';
import { useIdempotencyKey } from '@api/useIdempotencyKey';

import { updateCachedCravings } from '../cravingCache';

export function useCreateCraving() {
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();

  return useMutation({
    mutationFn: (body: CravingInput) => withIdempotencyKey(body, key => createCraving(body, key)),
    onSuccess: () => void invalidateRoots(queryClient, ['cravings', 'addresses']),
  });
}

export function useCancelCraving(cravingId: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => cancelCraving(cravingId),
    onSuccess: cancelledCraving =>
      updateCachedCravings(queryClient, craving =>
        craving.id === cravingId ? cancelledCraving : craving,
      ),
    onError: () => void invalidateRoots(queryClient, ['cravings']),
  });
}
