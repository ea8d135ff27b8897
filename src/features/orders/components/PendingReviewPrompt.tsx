import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { View, type ViewProps } from 'react-native';

import { flattenPages } from '@api/pagination';
import { useNow } from '@components/ui';
import { ReviewPrompt } from '@features/reviews/components/ReviewPrompt';

import { useOrders } from '../hooks/useOrders';

// An older order keeps the Review button on its History card.
const MAX_ORDER_AGE_MS = millisecondsInWeek;

/** Asks about the customer's latest unreviewed order. */
export function PendingReviewPrompt({ style }: Pick<ViewProps, 'style'>) {
  const { data } = useOrders('customer', 'history');
  const now = useNow(millisecondsInHour);
  const order = flattenPages(data).find(({ canReview }) => canReview);

  if (!order?.finishedAt || now - Date.parse(order.finishedAt) > MAX_ORDER_AGE_MS) return null;
  return (
    <View style={style}>
      <ReviewPrompt orderId={order.id} counterpartName={order.counterpart.name} />
    </View>
  );
}
