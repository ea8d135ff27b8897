import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '@api/useIsOffline';
import { getServerTime } from '@app/store/clockStore';
import { createStyles } from '@app/theme';
import { DiscardChangesDialog } from '@components/form';
import { TimeField } from '@components/TimeField';
import { Button, FormScreen, TextField } from '@components/ui';
import { PhotoField } from '@features/media/components/PhotoField';
import { useDraftForm } from '@features/media/hooks/useDraftForm';
import { useSinglePhotoUpload } from '@features/media/hooks/usePhotoUploads';

import {
  cravingSchema,
  MAX_TEXT_LENGTH,
  WANTED_BY_OFFSET_MINUTES,
  type CravingFormValues,
} from '../cravingForm';
import { useCreateCraving } from '../hooks/useCravingMutations';
import { usePinReview } from '../hooks/usePinReview';
import { CravingFormHeader } from './CravingFormHeader';
import { CravingIdeas } from './CravingIdeas';
import { CravingLocationFields } from './CravingLocationFields';
import { ExpiryNote } from './ExpiryNote';

interface CravingFormProps {
  defaultValues: CravingFormValues;
  onPosted: () => void;
}

export function CravingForm({ defaultValues, onPosted }: CravingFormProps) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const createCraving = useCreateCraving();
  const { isReviewed, scrollRef, handleSectionLayout, handleScroll, scrollToPin } = usePinReview();
  const form = useDraftForm({
    schema: cravingSchema,
    initialValues: defaultValues,
    onSubmit: async craving => {
      await createCraving.mutateAsync(craving);
      onPosted();
    },
  });
  const { text, photoUrl, wantedBy } = form.values;
  const photos = useSinglePhotoUpload(photoUrl, url => form.setValue('photoUrl', url));

  return (
    <FormScreen
      header={<CravingFormHeader />}
      error={form.submitError}
      scrollRef={scrollRef}
      onScroll={handleScroll}
      contentStyle={styles.content}
      footer={
        isReviewed ? (
          <Button
            label={t('form.submit')}
            icon={Sparkles}
            loading={form.isSubmitting}
            disabled={isOffline || photos.isIncomplete}
            onPress={form.submit}
          />
        ) : (
          <Button
            label={t('form.reviewPin')}
            icon={MapPin}
            disabled={isOffline}
            onPress={scrollToPin}
          />
        )
      }
    >
      <View style={styles.group}>
        <TextField
          label={t('form.text')}
          placeholder={t('form.textPlaceholder')}
          maxCharacters={MAX_TEXT_LENGTH}
          multiline
          {...form.getFieldProps('text')}
        />
        <CravingIdeas text={text} onSelect={idea => form.setValue('text', idea)} />
      </View>
      <PhotoField label={t('form.photo')} uploads={photos} error={form.getError('photoUrl')} />
      <TextField
        label={t('form.budget')}
        placeholder={t('form.budgetPlaceholder')}
        hint={t('form.budgetHint')}
        prefix="$"
        inputMode="decimal"
        returnKeyType="done"
        {...form.getFieldProps('budgetMxn')}
      />
      <View style={styles.group}>
        <TimeField
          label={t('form.wantedBy')}
          value={wantedBy}
          offsetMinutes={WANTED_BY_OFFSET_MINUTES}
          minimumDate={new Date(getServerTime())}
          error={form.getError('wantedBy')}
          onChange={time => form.setValue('wantedBy', time)}
        />
        <ExpiryNote wantedBy={wantedBy} />
      </View>
      <View onLayout={handleSectionLayout}>
        <CravingLocationFields form={form} />
      </View>
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xl },
  group: { gap: spacing.sm },
}));
