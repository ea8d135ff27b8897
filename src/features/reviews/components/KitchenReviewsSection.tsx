import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { radii, spacing } from '@app/theme';
import { Notice, SectionHeader, Skeleton } from '@components/ui';

import { useKitchenReviews } from '../hooks/useKitchenReviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';

const PREVIEW_COUNT = 3;

interface KitchenReviewsSectionProps {
  kitchenId: string;
  /** For a screen that lists the reviews itself. */
  isSummaryOnly?: boolean;
}

/** A kitchen's rating and latest reviews, for a scrolling screen. */
export function KitchenReviewsSection({
  kitchenId,
  isSummaryOnly = false,
}: KitchenReviewsSectionProps) {
  const { t } = useTranslation(['reviews', 'common']);
  const navigation = useAppNavigation();
  const query = useKitchenReviews(kitchenId);
  const reviewCount = query.data?.pages[0]?.items.length ?? 0;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('KitchenDetail', { kitchenId }),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('section.title')}
        action={!isSummaryOnly && reviewCount > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      <SectionContent query={query} previewCount={isSummaryOnly ? 0 : PREVIEW_COUNT} />
    </View>
  );
}

interface SectionContentProps {
  query: ReturnType<typeof useKitchenReviews>;
  previewCount: number;
}

function SectionContent({ query, previewCount }: SectionContentProps) {
  const { t } = useTranslation(['reviews', 'common']);
  const firstPage = query.data?.pages[0];

  if (firstPage?.summary.ratingCount === 0) {
    return (
      <Notice
        tone="primary"
        icon={Sparkles}
        title={t('section.emptyTitle')}
        message={t('section.emptyMessage')}
      />
    );
  }
  if (firstPage) {
    return (
      <>
        <RatingSummary summary={firstPage.summary} />
        {firstPage.items.slice(0, previewCount).map(review => (
          <ReviewCard key={review.id} review={review} />
        ))}
      </>
    );
  }
  if (query.isPaused) {
    return <Notice tone="neutral" message={t('section.offline')} />;
  }
  if (query.error && !query.isFetching) {
    const retryAction = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
    return <Notice tone="error" message={getErrorMessage(query.error)} action={retryAction} />;
  }
  return <Skeleton height={140} radius={radii.card} />;
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
