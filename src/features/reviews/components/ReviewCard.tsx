import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Review } from '@api/endpoints/reviews';
import { useFormatters } from '@app/i18n';
import { spacing } from '@app/theme';
import { Avatar, Badge, Card, Icon, RatingFace, Text } from '@components/ui';
import { SafetyMenuButton } from '@features/moderation/components/SafetyMenuButton';

import { getScoreKey } from '../scores';
import { ReviewPhoto } from './ReviewPhoto';

export const ReviewCard = memo(function ReviewCard({ review }: { review: Review }) {
  const { t } = useTranslation('reviews');
  const format = useFormatters();
  const { author, emojiScore } = review;
  const authorName = author?.name ?? t('deletedAuthor');
  const meaning = t(getScoreKey(review.targetType, emojiScore));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={author?.name} uri={author?.avatarThumbnailUrl} size={38} />
        <View style={styles.titles}>
          <Text variant="title" color={author ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
            {authorName}
          </Text>
          <View style={styles.metadata}>
            <View
              accessible
              accessibilityRole="image"
              accessibilityLabel={t('scoreLabel', { score: emojiScore, meaning })}
              style={styles.score}
            >
              <RatingFace score={emojiScore} size={15} />
              <Text variant="label">{meaning}</Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {format.relative(review.createdAt)}
            </Text>
          </View>
        </View>
        {author && !review.isOwn && (
          <SafetyMenuButton
            targetType="review"
            targetId={review.id}
            userId={author.id}
            userName={author.name}
            style={styles.menu}
          />
        )}
      </View>
      {review.comment ? <Text>{review.comment}</Text> : null}
      {review.photoUrl ? <ReviewPhoto review={review} authorName={authorName} /> : null}
      <View style={styles.dish}>
        <Icon icon={Utensils} size={13} color="textSecondary" />
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.titles}>
          {review.dishTitle ?? t('cravingOrder')}
        </Text>
        {review.isOwn && <Badge label={t('ownReview')} tone="primary" />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  menu: { marginHorizontal: -spacing.md },
  dish: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
