import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@components/ui';

import { MAX_LABEL_LENGTH } from '../addressFields';

export function AddressLabelField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation('addresses');

  return (
    <TextField
      label={t('label.label')}
      placeholder={t('label.placeholder')}
      maxCharacters={MAX_LABEL_LENGTH}
      returnKeyType="done"
      {...props}
    />
  );
}
