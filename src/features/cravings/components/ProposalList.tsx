import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { motion, spacing } from '@app/theme';
import { FadeInView, SectionHeader, SegmentedControl } from '@components/ui';

import { getPendingProposals } from '../cravingRules';
import { useProposalArrival } from '../hooks/useProposalArrival';
import { CRITERIA, findLeadingCriteria, sortProposals, type Criterion } from '../proposalRanking';
import { ArrivalHighlight } from './ArrivalHighlight';
import { EmptyProposalList } from './EmptyProposalList';
import { ProposalCard } from './ProposalCard';

const REORDER_TRANSITION = LinearTransition.duration(motion.durationMs.slide);

interface ProposalListProps {
  craving: Craving;
  onAccept: (proposal: Proposal) => void;
}

export function ProposalList({ craving, onAccept }: ProposalListProps) {
  const { t } = useTranslation('cravings');
  const [criterion, setCriterion] = useState<Criterion>('total');
  const proposals = sortProposals(getPendingProposals(craving), criterion);
  const arrivalId = useProposalArrival(craving.proposals);

  if (proposals.length === 0) {
    return <EmptyProposalList craving={craving} />;
  }
  return (
    <View style={styles.list}>
      <SectionHeader title={t('proposal.count', { count: proposals.length })} />
      {proposals.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('proposal.sortLabel')}
          options={CRITERIA.map(value => ({ value, label: t(`proposal.sort.${value}`) }))}
          value={criterion}
          onChange={setCriterion}
        />
      )}
      {proposals.map((proposal, index) => (
        <Animated.View key={proposal.id} layout={REORDER_TRANSITION} exiting={FadeOut}>
          <FadeInView index={index}>
            <ProposalCard
              craving={craving}
              proposal={proposal}
              leadingCriteria={findLeadingCriteria(proposal, proposals)}
              isFirst={index === 0}
              onAccept={() => onAccept(proposal)}
            />
            {proposal.id === arrivalId && <ArrivalHighlight />}
          </FadeInView>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
