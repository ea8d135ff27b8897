import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Notice } from '@components/ui';
import { formatMoney } from '@utils/money';

interface BudgetNoticeProps {
  budgetMxn: number;
  totalMxn: number | null;
  onMatchBudget: () => void;
}

export function BudgetNotice({ budgetMxn, totalMxn, onMatchBudget }: BudgetNoticeProps) {
  const { t } = useTranslation('cravings');
  const matchLabel = t('offer.matchBudget', { budget: formatMoney(budgetMxn) });

  if (totalMxn === budgetMxn) {
    return <Notice tone="primary" message={t('offer.atBudget')} />;
  }
  if (totalMxn !== null && totalMxn > budgetMxn) {
    return (
      <Notice
        tone="warning"
        icon={Wallet}
        message={t('offer.overBudget', { amount: formatMoney(totalMxn - budgetMxn) })}
        action={{ label: matchLabel, onPress: onMatchBudget }}
      />
    );
  }
  return (
    <ChipGroup>
      <Chip icon={Wallet} label={matchLabel} onPress={onMatchBudget} />
    </ChipGroup>
  );
}
