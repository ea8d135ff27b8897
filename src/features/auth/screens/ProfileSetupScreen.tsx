import { useTranslation } from 'react-i18next';

import { useCurrentUser, useUpdateCurrentUser } from '@api/useCurrentUser';
import { useForm } from '@components/form';
import { Button } from '@components/ui';

import { ContactFields, contactSchema, getContactValues } from '../components/ContactFields';
import { OnboardingLayout } from '../components/OnboardingLayout';
import { signOut } from '../signOut';

export function ProfileSetupScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const form = useForm({
    schema: contactSchema,
    initialValues: getContactValues(user),
    onSubmit: async contact => {
      await updateUser.mutateAsync(contact);
    },
  });

  return (
    <OnboardingLayout
      title={t('setup.title')}
      message={t('setup.message')}
      step={1}
      fields={<ContactFields form={form} />}
      error={form.submitError}
    >
      <Button
        label={t('common:actions.continue')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button label={t('setup.otherAccount')} variant="text" size="small" onPress={signOut} />
    </OnboardingLayout>
  );
}
