import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Proposal } from '@api/endpoints/cravings';
import { triggerHaptic } from '@components/ui';

/**
 * Signals, by touch and to screen readers, a proposal that was absent from the previous render.
 * Returns the id of the latest such proposal.
 */
export function useProposalArrival(proposals: Proposal[]): string | undefined {
  const { t } = useTranslation('cravings');
  const knownProposals = useRef(proposals);
  const [arrivalId, setArrivalId] = useState<string>();

  useEffect(() => {
    const knownIds = new Set(knownProposals.current.map(proposal => proposal.id));
    const arrival = proposals.find(({ id, status }) => status === 'pending' && !knownIds.has(id));
    knownProposals.current = proposals;
    if (arrival) {
      setArrivalId(arrival.id);
      triggerHaptic('success');
      AccessibilityInfo.announceForAccessibility(
        t('proposal.arrival', { kitchen: arrival.kitchen.name }),
      );
    }
  }, [proposals, t]);

  return arrivalId;
}
