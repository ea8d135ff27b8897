import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@api/types';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme';
import { Card, Photo, RatingFace, SectionHeader, Text } from '@components/ui';

const FACE_SIZE = 32;
const PHOTO_SIZE = 56;

export function OwnReviewCard({
  orderId,
  review,
}: {
  orderId: string;
  review: Schemas['OwnReview'];
}) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const editAction = {
    label: t('actions.editReview'),
    disabled: isOffline,
    onPress: () => navigation.navigate('ReviewForm', { orderId }),
  };

  return (
    <Card>
      <SectionHeader
        title={t('detail.ownReview')}
        action={review.canEdit ? editAction : undefined}
      />
      <View style={styles.review}>
        <RatingFace score={review.emojiScore} size={FACE_SIZE} />
        <Text style={styles.comment}>{review.comment}</Text>
        {review.photoUrl ? <Photo uri={review.photoUrl} size={PHOTO_SIZE} /> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  review: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  comment: { flex: 1 },
});
