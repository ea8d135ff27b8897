import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@app/navigation/routes';
import { QueryState } from '@components/QueryState';
import { AppBar, EmptyState, FormSkeleton, RatingFace, Screen } from '@components/ui';
import { useOrder } from '@features/orders/hooks/useOrder';

import { ReviewForm } from '../components/ReviewForm';

export function ReviewFormScreen({ route, navigation }: ScreenProps<'ReviewForm'>) {
  const { t } = useTranslation(['reviews', 'common']);
  const query = useOrder(route.params.orderId);
  const backAction = { label: t('common:actions.done'), onPress: () => navigation.goBack() };

  function renderFallback(content: ReactNode): ReactNode {
    return (
      <Screen header={<AppBar title={t('form.title')} />} scroll>
        {content}
      </Screen>
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<FormSkeleton fieldHeights={[78, 130, 110, 120]} />}
      renderFallback={renderFallback}
    >
      {order => {
        if (order.canReview || order.review?.canEdit) {
          return <ReviewForm order={order} initialScore={route.params.score} />;
        }
        return renderFallback(
          order.review ? (
            <EmptyState
              illustration={<RatingFace score={order.review.emojiScore} size={72} />}
              title={t('form.lockedTitle')}
              message={t('form.lockedMessage')}
              action={backAction}
            />
          ) : (
            <EmptyState
              icon={Clock}
              title={t('form.unavailableTitle')}
              message={t('form.unavailableMessage')}
              action={backAction}
            />
          ),
        );
      }}
    </QueryState>
  );
}
