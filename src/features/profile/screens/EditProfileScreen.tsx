import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCurrentUser, useUpdateCurrentUser } from '@api/useCurrentUser';
import { useIsOffline } from '@api/useIsOffline';
import type { ScreenProps } from '@app/navigation/routes';
import { DiscardChangesDialog } from '@components/form';
import { AppBar, Button, FormScreen, useToast } from '@components/ui';
import {
  ContactFields,
  contactSchema,
  getContactValues,
} from '@features/auth/components/ContactFields';
import { AvatarField } from '@features/media/components/AvatarField';
import { useDraftForm } from '@features/media/hooks/useDraftForm';
import { useSinglePhotoUpload } from '@features/media/hooks/usePhotoUploads';

const profileSchema = contactSchema.extend({ avatarUrl: z.string().nullable() });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const form = useDraftForm({
    schema: profileSchema,
    initialValues: { ...getContactValues(user), avatarUrl: user.avatarUrl },
    onSubmit: async profile => {
      await updateUser.mutateAsync(profile);
      showToast({ message: t('edit.saved'), tone: 'success' });
      navigation.goBack();
    },
  });
  const avatar = useSinglePhotoUpload(form.values.avatarUrl, url =>
    form.setValue('avatarUrl', url),
  );

  return (
    <FormScreen
      header={<AppBar title={t('edit.title')} />}
      error={form.submitError}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={form.isSubmitting}
          disabled={isOffline || avatar.isIncomplete}
          onPress={form.submit}
        />
      }
    >
      <AvatarField uploads={avatar} name={form.values.displayName} />
      <ContactFields form={form} />
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
