import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import type { DishDetail } from '@api/endpoints/dishes';
import { Notice } from '@components/ui';

import type { OrderDefaults } from '../hooks/useOrderDefaults';
import type { OrderDraft } from '../orderDraft';
import { describeReorderChanges } from '../reorder';

interface ReorderNoticeProps {
  dish: DishDetail;
  previousOrder: OrderDefaults['previousOrder'];
  initialDraft: OrderDraft;
}

export function ReorderNotice({ dish, previousOrder, initialDraft }: ReorderNoticeProps) {
  const { t } = useTranslation('dishes');

  if (!previousOrder) {
    return <Notice tone="warning" message={t('reorder.loadFailed')} />;
  }
  const changes = describeReorderChanges(dish, previousOrder, initialDraft);
  if (changes.length > 0) {
    return <Notice tone="warning" title={t('reorder.changedTitle')} message={changes.join('\n')} />;
  }
  const { quantity, title, choices } = previousOrder;
  const summary = [`${quantity} × ${title}`, ...choices.map(choice => choice.option)].join(' · ');
  return <Notice tone="primary" icon={RotateCcw} title={t('reorder.title')} message={summary} />;
}
