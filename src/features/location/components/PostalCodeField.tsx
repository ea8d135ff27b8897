import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@components/ui';

import type { PostalCodeForm } from '../hooks/usePostalCodeForm';

export function PostalCodeField({
  form,
  trailing,
}: {
  form: PostalCodeForm;
  trailing?: ReactNode;
}) {
  const { t } = useTranslation('location');
  return (
    <TextField
      {...form.getFieldProps('postalCode')}
      error={form.getError('postalCode') ?? form.submitError}
      label={t('postalCode.label')}
      icon={MapPin}
      placeholder={t('postalCode.placeholder')}
      autoComplete="postal-code"
      keyboardType="number-pad"
      returnKeyType="search"
      onSubmitEditing={() => form.submit()}
      trailing={trailing}
    />
  );
}
