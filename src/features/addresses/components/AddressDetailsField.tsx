import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@components/ui';

import { MAX_DETAILS_LENGTH } from '../addressFields';

export function AddressDetailsField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation('addresses');

  return (
    <TextField
      label={t('details.label')}
      placeholder={t('details.placeholder')}
      hint={t('details.hint')}
      maxCharacters={MAX_DETAILS_LENGTH}
      autoComplete="street-address"
      returnKeyType="done"
      {...props}
    />
  );
}
