import type { ReactNode } from 'react';

import type { Craving } from '@api/endpoints/cravings';
import type { ScreenProps } from '@app/navigation/routes';
import { radii } from '@app/theme';
import { QueryState } from '@components/QueryState';
import { FormSkeleton, Screen, Skeleton } from '@components/ui';
import { useOwnKitchen } from '@features/menu/hooks/useOwnKitchen';

import { PendingProposal } from '../components/PendingProposal';
import { ProposalForm } from '../components/ProposalForm';
import { ProposalHeader } from '../components/ProposalHeader';
import { ProposalOutcome } from '../components/ProposalOutcome';
import { getCookOutcome, getPendingProposals } from '../cravingRules';
import { useCookCraving } from '../hooks/useCraving';
import { useCreateProposal } from '../hooks/useProposalMutations';

const FALLBACK_PROPS = {
  skeleton: (
    <>
      <Skeleton height={164} radius={radii.card} />
      <FormSkeleton fieldHeights={[56, 44, 110]} />
    </>
  ),
  renderFallback: (fallback: ReactNode) => (
    <Screen scroll header={<ProposalHeader />}>
      {fallback}
    </Screen>
  ),
};

export function ProposalFormScreen({ route }: ScreenProps<'ProposalForm'>) {
  // `navigate` can replace `cravingId` on the open screen; the key discards the old state.
  return <ProposalFlow key={route.params.cravingId} cravingId={route.params.cravingId} />;
}

function ProposalFlow({ cravingId }: { cravingId: string }) {
  const cravingQuery = useCookCraving(cravingId);
  const kitchenQuery = useOwnKitchen();
  const createProposal = useCreateProposal(cravingId);

  function renderCraving(craving: Craving): ReactNode {
    const [pendingProposal] = getPendingProposals(craving);
    const outcome = getCookOutcome(craving);

    if (pendingProposal) {
      return (
        <PendingProposal
          craving={craving}
          proposal={pendingProposal}
          isJustSent={!createProposal.isIdle}
          isFetching={cravingQuery.isFetching}
          onRetry={() => void cravingQuery.refetch()}
        />
      );
    }
    if (!craving.canPropose && outcome !== null && outcome !== 'pending') {
      return <ProposalOutcome craving={craving} outcome={outcome} />;
    }
    return (
      <QueryState query={kitchenQuery} {...FALLBACK_PROPS}>
        {kitchen => (
          <ProposalForm
            craving={craving}
            defaultDeliveryMxn={kitchen.defaultDeliveryMxn}
            onSubmit={createProposal.mutateAsync}
          />
        )}
      </QueryState>
    );
  }

  return (
    <QueryState query={cravingQuery} {...FALLBACK_PROPS}>
      {renderCraving}
    </QueryState>
  );
}
