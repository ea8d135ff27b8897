import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createAddress,
  deleteAddress,
  fetchAddresses,
  updateAddress,
  type SavedAddressInput,
} from '@api/endpoints/addresses';
import { invalidateRoots } from '@api/invalidation';
import { queryRoots } from '@api/queryRoots';
import { useIdempotencyKey } from '@api/useIdempotencyKey';

/** The most recently used address comes first. */
export function useSavedAddresses() {
  return useQuery({
    queryKey: [...queryRoots.addresses, 'list'],
    queryFn: ({ signal }) => fetchAddresses(signal),
  });
}

/** Creates an address when `addressId` is undefined. */
export function useSaveAddress(addressId?: string) {
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();

  return useMutation({
    mutationFn: (body: SavedAddressInput) =>
      addressId
        ? updateAddress(addressId, body)
        : withIdempotencyKey(body, key => createAddress(body, key)),
    onSuccess: () => invalidateRoots(queryClient, ['addresses']),
  });
}

export function useDeleteAddress() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: deleteAddress,
    onSuccess: () => invalidateRoots(queryClient, ['addresses']),
  });
}
