import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@api/types';
import { phoneField, requiredText, type Form } from '@components/form';
import { TextField } from '@components/ui';
import { formatPhone } from '@utils/phone';

export const contactSchema = z.object({ displayName: requiredText(60), phoneE164: phoneField() });

type ContactValues = z.input<typeof contactSchema>;

export function getContactValues(user: Schemas['UserProfile']): ContactValues {
  return {
    displayName: user.displayName ?? '',
    phoneE164: user.phoneE164 ? formatPhone(user.phoneE164) : '',
  };
}

interface ContactFieldsProps {
  form: Pick<Form<ContactValues>, 'getFieldProps' | 'focusField' | 'submit'>;
}

export function ContactFields({ form }: ContactFieldsProps) {
  const { t } = useTranslation('auth');
  return (
    <>
      <TextField
        {...form.getFieldProps('displayName')}
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('phoneE164')}
      />
      <TextField
        {...form.getFieldProps('phoneE164')}
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
        prefix="+52"
        placeholder={t('fields.phonePlaceholder')}
        autoComplete="tel"
        keyboardType="phone-pad"
        returnKeyType="done"
        onSubmitEditing={() => form.submit()}
      />
    </>
  );
}
