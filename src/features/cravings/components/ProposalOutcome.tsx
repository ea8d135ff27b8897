import { useTranslation } from 'react-i18next';

import type { Craving } from '@api/endpoints/cravings';
import { createStyles } from '@app/theme';
import { Celebration, Screen, StickyBar } from '@components/ui';

import { OUTCOME_APPEARANCES } from '../cravingAppearance';
import type { CookOutcome } from '../cravingRules';
import { CravingSummary } from './CravingSummary';
import { OpenOrderButton } from './OpenOrderButton';
import { ProposalHeader } from './ProposalHeader';
import { SentProposalCard } from './SentProposalCard';
import { StatusCard } from './StatusCard';

interface ProposalOutcomeProps {
  craving: Craving;
  outcome: Exclude<CookOutcome, 'pending'>;
}

export function ProposalOutcome({ craving, outcome }: ProposalOutcomeProps) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const [proposal] = craving.proposals;
  const title = t(`outcome.${outcome}.title`);
  const message = t(`outcome.${outcome}.message`);

  return (
    <Screen
      scroll
      header={<ProposalHeader craving={craving} />}
      footer={
        craving.orderId && (
          <StickyBar>
            <OpenOrderButton orderId={craving.orderId} />
          </StickyBar>
        )
      }
    >
      {outcome === 'accepted' ? (
        <Celebration title={title} message={message} style={styles.celebration} />
      ) : (
        <StatusCard
          variant="neutral"
          icon={OUTCOME_APPEARANCES[outcome].icon}
          label={t(`outcome.${outcome}.label`)}
          title={title}
          message={message}
        />
      )}
      <CravingSummary craving={craving} />
      {proposal && <SentProposalCard craving={craving} proposal={proposal} />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  celebration: { flexGrow: 0, paddingVertical: spacing.sm },
}));
