import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@api/useCurrentUser';
import type { ScreenProps } from '@app/navigation/routes';
import { useRole } from '@app/store/roleStore';
import { spacing } from '@app/theme';
import { ChatIllustration } from '@components/illustrations';
import { PagedList } from '@components/PagedList';
import { AppBar, EmptyState, Screen, SegmentedControl } from '@components/ui';

import { RatingSummary } from '../components/RatingSummary';
import { ReviewCard } from '../components/ReviewCard';
import { useCustomerReviews } from '../hooks/useCustomerReviews';
import { useKitchenReviews } from '../hooks/useKitchenReviews';
import type { ReviewTargetType } from '../scores';

export function ReceivedReviewsScreen({ route }: ScreenProps<'ReceivedReviews'>) {
  const { t } = useTranslation('reviews');
  const { kitchenId } = useCurrentUser();
  const role = useRole();
  const [targetType, setTargetType] = useState<ReviewTargetType>(
    (route.params?.role ?? role) === 'cook' ? 'kitchen' : 'customer',
  );

  return (
    <Screen header={<AppBar title={t('received.title')} />}>
      {kitchenId ? (
        <View style={styles.segments}>
          <SegmentedControl
            options={[
              { value: 'customer', label: t('received.customerTab') },
              { value: 'kitchen', label: t('received.kitchenTab') },
            ]}
            value={targetType}
            onChange={setTargetType}
          />
        </View>
      ) : null}
      {kitchenId && targetType === 'kitchen' ? (
        <KitchenReviewList kitchenId={kitchenId} />
      ) : (
        <CustomerReviewList />
      )}
    </Screen>
  );
}

function KitchenReviewList({ kitchenId }: { kitchenId: string }) {
  const query = useKitchenReviews(kitchenId);
  return <ReviewList query={query} targetType="kitchen" />;
}

function CustomerReviewList() {
  const query = useCustomerReviews();
  return <ReviewList query={query} targetType="customer" />;
}

interface ReviewListProps {
  query: ReturnType<typeof useKitchenReviews>;
  targetType: ReviewTargetType;
}

function ReviewList({ query, targetType }: ReviewListProps) {
  const { t } = useTranslation('reviews');
  const summary = query.data?.pages[0]?.summary;

  return (
    <PagedList
      query={query}
      header={summary && <RatingSummary summary={summary} style={styles.summary} />}
      renderItem={({ item }) => <ReviewCard review={item} />}
      empty={
        summary?.ratingCount === 0 && (
          <EmptyState
            illustration={<ChatIllustration />}
            title={t('received.emptyTitle')}
            message={t(`received.emptyMessage.${targetType}`)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  summary: { marginBottom: spacing.md },
});
