import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Review } from '@api/endpoints/reviews';
import { radii } from '@app/theme';
import { Photo, PressableScale, Sheet } from '@components/ui';

export function ReviewPhoto({ review, authorName }: { review: Review; authorName: string }) {
  const { t } = useTranslation('reviews');
  // Stores the ID rather than a flag, because FlashList reuses this instance for other rows.
  const [openReviewId, setOpenReviewId] = useState<string | null>(null);
  const title = t('photoTitle', { name: authorName });

  return (
    <>
      <PressableScale
        accessibilityLabel={t('openPhoto', { name: authorName })}
        onPress={() => setOpenReviewId(review.id)}
        style={styles.thumbnail}
      >
        <Photo uri={review.thumbnailUrl} size={96} radius={radii.field} />
      </PressableScale>
      <Sheet
        visible={openReviewId === review.id}
        title={title}
        onClose={() => setOpenReviewId(null)}
      >
        <Photo
          uri={review.photoUrl}
          radius={radii.card}
          accessibilityLabel={title}
          style={styles.photo}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'flex-start' },
  photo: { width: '100%', aspectRatio: 1 },
});
