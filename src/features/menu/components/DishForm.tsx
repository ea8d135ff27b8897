import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuDish } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { DiscardChangesDialog } from '@components/form';
import { AppBar, Button, FormScreen, TextField, useToast } from '@components/ui';
import { PhotoField } from '@features/media/components/PhotoField';
import { useDraftForm } from '@features/media/hooks/useDraftForm';
import { usePhotoUploads } from '@features/media/hooks/usePhotoUploads';

import {
  buildDishValues,
  dishSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
} from '../dishSchema';
import { useSaveDish } from '../hooks/useOwnDishes';
import { DishExtrasFields } from './DishExtrasFields';
import { DishSaleFields } from './DishSaleFields';

interface DishFormProps {
  dish?: MenuDish;
  /** Displayed below the fields. */
  children?: ReactNode;
}

export function DishForm({ dish, children }: DishFormProps) {
  const { t } = useTranslation(['menu', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { mutateAsync: saveDish } = useSaveDish(dish);
  const form = useDraftForm({
    schema: dishSchema,
    initialValues: buildDishValues(dish),
    onSubmit: async body => {
      await saveDish(body);
      navigation.goBack();
      showToast({
        message: t(body.portionsLeft ? 'dish.published' : 'dish.saved'),
        tone: 'success',
      });
    },
  });
  const photos = usePhotoUploads({
    urls: form.values.photoUrls,
    onChange: urls => form.setValue('photoUrls', urls),
    maxCount: MAX_PHOTO_COUNT,
  });
  const isPublishing = form.values.availabilityChange === 'publish';

  return (
    <FormScreen
      header={<AppBar title={t(dish ? 'dish.editTitle' : 'dish.newTitle')} />}
      error={form.submitError}
      footer={
        <Button
          label={t(isPublishing ? 'publish' : 'common:actions.save')}
          loading={form.isSubmitting}
          disabled={isOffline || photos.isIncomplete}
          onPress={form.submit}
        />
      }
    >
      <PhotoField label={t('dish.photos')} uploads={photos} error={form.getError('photoUrls')} />
      <TextField
        label={t('dish.name')}
        placeholder={t('dish.namePlaceholder')}
        maxCharacters={MAX_TITLE_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.focusField('description')}
        {...form.getFieldProps('title')}
      />
      <TextField
        label={t('dish.description')}
        placeholder={t('dish.descriptionPlaceholder')}
        maxCharacters={MAX_DESCRIPTION_LENGTH}
        multiline
        {...form.getFieldProps('description')}
      />
      <DishSaleFields form={form} dish={dish} />
      <DishExtrasFields form={form} />
      {children}
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
