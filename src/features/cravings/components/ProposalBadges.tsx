import { millisecondsInMinute } from 'date-fns/constants';
import Award from 'lucide-react-native/icons/award';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { useFormatters } from '@app/i18n';
import { createStyles } from '@app/theme';
import { Badge, useNow, type IconComponent } from '@components/ui';
import { formatMoney } from '@utils/money';

import type { Criterion } from '../proposalRanking';

const CRITERION_ICONS: Record<Criterion, IconComponent> = {
  total: Tag,
  readyTime: Zap,
  rating: Award,
};

interface ProposalBadgesProps {
  craving: Craving;
  proposal: Proposal;
  leadingCriteria?: Criterion[];
}

export function ProposalBadges({ craving, proposal, leadingCriteria = [] }: ProposalBadgesProps) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const styles = useStyles();
  const excessMxn = proposal.totalMxn - (craving.budgetMxn ?? 0);
  const delayMs = Date.parse(proposal.readyAt) - Date.parse(craving.wantedBy);
  const now = useNow(millisecondsInMinute);
  const isReadyTimePast = proposal.status === 'pending' && Date.parse(proposal.readyAt) < now;
  const criteria = leadingCriteria.filter(
    criterion => criterion !== 'readyTime' || !isReadyTimePast,
  );

  if (criteria.length === 0 && !proposal.isOverBudget && !proposal.isLate && !isReadyTimePast) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {criteria.map(criterion => (
        <Badge
          key={criterion}
          tone="primary"
          icon={CRITERION_ICONS[criterion]}
          label={t(`proposal.best.${criterion}`)}
        />
      ))}
      {proposal.isOverBudget && (
        <Badge
          tone="warning"
          icon={Wallet}
          label={t('proposal.overBudget', { amount: formatMoney(excessMxn) })}
        />
      )}
      {proposal.isLate && (
        <Badge
          tone="warning"
          icon={ClockAlert}
          label={t('proposal.late', { duration: format.duration(delayMs) })}
        />
      )}
      {isReadyTimePast && (
        <Badge tone="warning" icon={ClockAlert} label={t('proposal.pastReadyTime')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
}));
