import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import type { Craving, Proposal } from '@api/endpoints/cravings';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button, Sheet, useToast } from '@components/ui';
import { formatMoney } from '@utils/money';

import { getPendingProposals } from '../cravingRules';
import { useAcceptProposal } from '../hooks/useProposalMutations';
import { IconNote } from './IconNote';
import { ProposalBadges } from './ProposalBadges';
import { ProposalTerms } from './ProposalTerms';

interface AcceptProposalSheetProps {
  craving: Craving;
  proposal: Proposal;
  onClose: () => void;
}

export function AcceptProposalSheet({ craving, proposal, onClose }: AcceptProposalSheetProps) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useAcceptProposal();
  const otherCount = getPendingProposals(craving).filter(({ id }) => id !== proposal.id).length;
  // An accepted proposal stays available: after a lost response, a retry returns its order.
  const isAvailable = craving.proposals.some(
    ({ id, status }) => id === proposal.id && (status === 'pending' || status === 'accepted'),
  );

  function acceptProposal(): void {
    mutate(proposal.id, {
      onSuccess: order => {
        showToast({ message: t('accept.success', { kitchen: proposal.kitchen.name }) });
        navigation.replace('OrderDetail', { orderId: order.id });
        onClose();
      },
    });
  }

  function dismissSheet(): void {
    if (!isPending) onClose();
  }

  return (
    <Sheet
      visible
      overline={t('accept.overline')}
      title={proposal.kitchen.name}
      onClose={dismissSheet}
      error={isAvailable ? error && getErrorMessage(error) : t('accept.unavailable')}
      footer={
        <Button
          label={t('accept.confirm', { total: formatMoney(proposal.totalMxn) })}
          loading={isPending}
          disabled={isOffline || !isAvailable}
          onPress={acceptProposal}
        />
      }
    >
      <ProposalBadges craving={craving} proposal={proposal} />
      <ProposalTerms craving={craving} proposal={proposal} />
      {craving.addressDetails ? <IconNote icon={MapPin} text={craving.addressDetails} /> : null}
      <IconNote icon={HandCoins} text={t('accept.payment')} />
      {otherCount > 0 && (
        <IconNote icon={Info} text={t('accept.otherProposals', { count: otherCount })} />
      )}
    </Sheet>
  );
}
