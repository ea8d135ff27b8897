import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Order } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme';
import { DiscardChangesDialog, optionalText } from '@components/form';
import { AppBar, Button, Card, FormScreen, Photo, Text, TextField, useToast } from '@components/ui';
import { PhotoField } from '@features/media/components/PhotoField';
import { useDraftForm } from '@features/media/hooks/useDraftForm';
import { useSinglePhotoUpload } from '@features/media/hooks/usePhotoUploads';

import { useSaveReview } from '../hooks/useSaveReview';
import { getScoreKey } from '../scores';
import { ScorePicker } from './ScorePicker';

const MAX_COMMENT_LENGTH = 300;

const reviewSchema = z.object({
  emojiScore: z.number().nullable().pipe(z.number()),
  comment: optionalText(MAX_COMMENT_LENGTH),
  photoUrl: z.string().nullable(),
});

export function ReviewForm({ order, initialScore }: { order: Order; initialScore?: number }) {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const saveReview = useSaveReview(order);
  const { review } = order;
  const targetType = order.role === 'customer' ? 'kitchen' : 'customer';

  const form = useDraftForm({
    schema: reviewSchema,
    initialValues: {
      emojiScore: review?.emojiScore ?? initialScore ?? null,
      comment: review?.comment ?? '',
      photoUrl: review?.photoUrl ?? null,
    },
    onSubmit: async content => {
      await saveReview.mutateAsync(content);
      showToast({ tone: 'success', message: t(review ? 'form.updated' : 'form.created') });
      navigation.goBack();
    },
  });
  const { emojiScore, photoUrl } = form.values;
  const photos = useSinglePhotoUpload(photoUrl, url => form.setValue('photoUrl', url));
  const hasFailedUpload = photos.photos.some(photo => photo.status === 'failed');
  const question = t(`form.question.${targetType}`);

  return (
    <FormScreen
      header={<AppBar title={t(review ? 'form.editTitle' : 'form.title')} />}
      // The photo field is last, so its own notice can be out of view.
      error={hasFailedUpload ? t('form.uploadFailed') : form.submitError}
      footer={
        <Button
          label={t(review ? 'form.save' : 'form.submit')}
          loading={form.isSubmitting}
          disabled={emojiScore === null || photos.isIncomplete || isOffline}
          onPress={form.submit}
        />
      }
    >
      <OrderSummary order={order} />
      <Card padding="small" style={styles.scoreCard}>
        <Text variant="heading3" align="center" style={styles.question}>
          {question}
        </Text>
        <ScorePicker
          label={question}
          targetType={targetType}
          value={emojiScore}
          onChange={score => form.setValue('emojiScore', score)}
        />
        <Text variant="title" align="center" color={emojiScore ? 'textAccent' : 'textSecondary'}>
          {emojiScore ? t(getScoreKey(targetType, emojiScore)) : t('form.scoreHint')}
        </Text>
      </Card>
      <TextField
        label={t('form.comment')}
        placeholder={t(`form.commentPlaceholder.${targetType}`)}
        multiline
        maxCharacters={MAX_COMMENT_LENGTH}
        {...form.getFieldProps('comment')}
      />
      <PhotoField label={t('form.photo')} uploads={photos} />
      <Text variant="bodySmall" color="textSecondary">
        {t(`form.audience.${targetType}`)}
      </Text>
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

function OrderSummary({ order }: { order: Order }) {
  const { t } = useTranslation('reviews');

  return (
    <Card tone="primary" padding="small" style={styles.summary}>
      <Photo uri={order.thumbnailUrl} size={54} />
      <View style={styles.summaryTexts}>
        <Text variant="overline" color="textAccent">
          {t('form.orderLabel', { reference: order.reference })}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {order.title || t('cravingOrder')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {order.counterpart.name ?? t('deletedAuthor')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1 },
  scoreCard: { gap: spacing.md },
  question: { marginTop: spacing.xs },
});
