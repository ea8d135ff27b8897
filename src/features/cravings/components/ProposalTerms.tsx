import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { useFormatters } from '@app/i18n';
import { createStyles } from '@app/theme';
import { Divider, SummaryRow } from '@components/ui';
import { formatMoney } from '@utils/money';

export function ProposalTerms({ craving, proposal }: { craving: Craving; proposal: Proposal }) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const styles = useStyles();

  return (
    <View style={styles.terms}>
      <SummaryRow label={t('proposal.readyAt')} value={format.dateTime(proposal.readyAt)} />
      <SummaryRow label={t('proposal.food')} value={formatMoney(proposal.priceMxn)} />
      {craving.fulfilment === 'delivery' && (
        <SummaryRow
          label={t('proposal.delivery')}
          value={proposal.deliveryMxn > 0 ? formatMoney(proposal.deliveryMxn) : t('proposal.free')}
        />
      )}
      <Divider />
      <SummaryRow label={t('proposal.total')} value={formatMoney(proposal.totalMxn)} emphasized />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  terms: { gap: spacing.md - 2 },
}));
