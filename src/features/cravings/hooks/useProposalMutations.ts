import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  acceptProposal,
  createProposal,
  withdrawProposal,
  type Proposal,
  type ProposalInput,
} from '@api/endpoints/cravings';
import { invalidateRoots } from '@api/invalidation';
import { useIdempotencyKey } from '@api/useIdempotencyKey';
import { storeUpdatedOrders } from '@features/orders/orderCache';

import { updateCachedCravings } from '../cravingCache';
import { removeGrantedPin } from '../cravingRules';

/** The pin is removed here; the refetch returns it if `proposal` grants it. */
function storeCookProposal(queryClient: QueryClient, proposal: Proposal): Promise<void> {
  const canPropose = proposal.status === 'withdrawn';
  return updateCachedCravings(queryClient, craving =>
    craving.id === proposal.cravingId
      ? { ...removeGrantedPin(craving), proposals: [proposal], canPropose }
      : craving,
  );
}

export function useCreateProposal(cravingId: string) {
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();

  return useMutation({
    mutationFn: (body: ProposalInput) =>
      withIdempotencyKey(body, key => createProposal(cravingId, body, key)),
    onSuccess: proposal => storeCookProposal(queryClient, proposal),
    onError: () => void invalidateRoots(queryClient, ['cravings']),
  });
}

export function useWithdrawProposal(proposalId: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => withdrawProposal(proposalId),
    onSuccess: proposal => storeCookProposal(queryClient, proposal),
    onError: () => void invalidateRoots(queryClient, ['cravings']),
  });
}

export function useAcceptProposal() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: acceptProposal,
    onSuccess: order => storeUpdatedOrders(queryClient, [order]),
    onSettled: () => void invalidateRoots(queryClient, ['cravings', 'orders']),
  });
}
