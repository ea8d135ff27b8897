import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { useIsOffline } from '@api/useIsOffline';
import { useFormatters } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { QueryRefreshControl } from '@components/QueryRefreshControl';
import { QueryState } from '@components/QueryState';
import { AppBar, Button, DetailSkeleton, Screen, StickyBar } from '@components/ui';
import { PushPermissionCard } from '@features/notifications/components/PushPermissionCard';

import { AcceptProposalSheet } from '../components/AcceptProposalSheet';
import { ConfirmedAction } from '../components/ConfirmedAction';
import { CravingStatusCard } from '../components/CravingStatusCard';
import { CravingSummary } from '../components/CravingSummary';
import { OpenOrderButton } from '../components/OpenOrderButton';
import { PinViewers } from '../components/PinViewers';
import { ProposalList } from '../components/ProposalList';
import { useOwnCraving } from '../hooks/useCraving';
import { useCancelCraving } from '../hooks/useCravingMutations';

export function CravingDetailScreen({ route }: ScreenProps<'CravingDetail'>) {
  const { t } = useTranslation('cravings');
  const query = useOwnCraving(route.params.cravingId);

  return (
    <QueryState
      query={query}
      skeleton={<DetailSkeleton />}
      renderFallback={fallback => (
        <Screen scroll header={<AppBar title={t('detail.title')} />}>
          {fallback}
        </Screen>
      )}
    >
      {craving => <CravingDetail key={craving.id} craving={craving} refetch={query.refetch} />}
    </QueryState>
  );
}

function CravingDetail({
  craving,
  refetch,
}: {
  craving: Craving;
  refetch: () => Promise<unknown>;
}) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const cancelCraving = useCancelCraving(craving.id);
  // A snapshot: if the kitchen replaces its proposal, the open sheet must not show other terms.
  const [selectedProposal, setSelectedProposal] = useState<Proposal | null>(null);
  const isOpen = craving.status === 'open';

  return (
    <Screen
      scroll
      header={<AppBar title={t('detail.title')} subtitle={format.dateTime(craving.createdAt)} />}
      footer={isOpen ? undefined : <ClosedCravingBar craving={craving} />}
      refreshControl={<QueryRefreshControl refetch={refetch} />}
    >
      <CravingStatusCard craving={craving} />
      <CravingSummary craving={craving} />
      {isOpen && <ProposalList craving={craving} onAccept={setSelectedProposal} />}
      {isOpen && <PushPermissionCard reason="craving" />}
      <PinViewers proposals={craving.proposals} />
      {isOpen && <ConfirmedAction action="cancel" mutation={cancelCraving} />}
      {selectedProposal && (
        <AcceptProposalSheet
          craving={craving}
          proposal={selectedProposal}
          onClose={() => setSelectedProposal(null)}
        />
      )}
    </Screen>
  );
}

function ClosedCravingBar({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  return (
    <StickyBar>
      {craving.orderId ? (
        <OpenOrderButton orderId={craving.orderId} />
      ) : (
        <Button
          label={t('detail.repost')}
          icon={RotateCcw}
          disabled={isOffline}
          onPress={() => navigation.navigate('CravingForm', { repostCravingId: craving.id })}
        />
      )}
    </StickyBar>
  );
}
