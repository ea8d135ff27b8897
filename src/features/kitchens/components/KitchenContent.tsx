import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KitchenDetail } from '@api/endpoints/kitchens';
import { flattenPages } from '@api/pagination';
import { spacing } from '@app/theme';
import { PagedList } from '@components/PagedList';
import { QueryRefreshControl } from '@components/QueryRefreshControl';
import { Notice, SectionHeader } from '@components/ui';
import { DishCard } from '@features/dishes/components/DishCard';
import { KitchenReviewsSection } from '@features/reviews/components/KitchenReviewsSection';
import { ReviewCard } from '@features/reviews/components/ReviewCard';
import { useKitchenReviews } from '@features/reviews/hooks/useKitchenReviews';

import { KitchenSummary } from './KitchenSummary';

interface KitchenContentProps {
  kitchen: KitchenDetail;
  refetchKitchen: () => Promise<unknown>;
}

/** One list holds the dishes and the reviews, because neither has a maximum length. */
export function KitchenContent({ kitchen, refetchKitchen }: KitchenContentProps) {
  const { t } = useTranslation('kitchens');
  const reviewsQuery = useKitchenReviews(kitchen.id);
  const rows = [
    ...kitchen.dishes.map(dish => ({ id: dish.id, type: 'dish', dish }) as const),
    { id: 'reviewsHeader', type: 'reviewsHeader' } as const,
    ...flattenPages(reviewsQuery.data).map(
      review => ({ id: review.id, type: 'review', review }) as const,
    ),
  ];

  return (
    <PagedList<(typeof rows)[number]>
      query={reviewsQuery}
      rows={rows}
      getItemType={row => row.type}
      renderItem={({ item: row }) => {
        switch (row.type) {
          case 'dish':
            return <DishCard dish={row.dish} />;
          case 'reviewsHeader':
            return (
              <View style={styles.sectionStart}>
                <KitchenReviewsSection kitchenId={kitchen.id} isSummaryOnly />
              </View>
            );
          case 'review':
            return <ReviewCard review={row.review} />;
        }
      }}
      header={
        <View style={styles.header}>
          <KitchenSummary kitchen={kitchen} />
          <SectionHeader title={t('menu.title')} style={styles.sectionStart} />
          <MenuNotice kitchen={kitchen} />
        </View>
      }
      empty={null}
      refreshControl={
        <QueryRefreshControl
          refetch={() => Promise.all([refetchKitchen(), reviewsQuery.refetch()])}
        />
      }
    />
  );
}

function MenuNotice({ kitchen }: { kitchen: KitchenDetail }) {
  const { t } = useTranslation('kitchens');

  if (!kitchen.active || kitchen.hasServingEnded) {
    return (
      <Notice
        tone="warning"
        icon={CookingPot}
        message={t(kitchen.active ? 'menu.closed' : 'menu.paused')}
      />
    );
  }
  return kitchen.dishes.length === 0 ? (
    <Notice tone="neutral" icon={CookingPot} message={t('menu.empty')} />
  ) : null;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionStart: { marginTop: spacing.md },
});
