import { useTranslation } from 'react-i18next';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { createStyles } from '@app/theme';
import { Card, Text } from '@components/ui';

import { ProposalBadges } from './ProposalBadges';
import { ProposalTerms } from './ProposalTerms';

export function SentProposalCard({ craving, proposal }: { craving: Craving; proposal: Proposal }) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Text variant="heading4">{t('offer.terms')}</Text>
      <ProposalBadges craving={craving} proposal={proposal} />
      {proposal.message ? <Text>{proposal.message}</Text> : null}
      <ProposalTerms craving={craving} proposal={proposal} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
