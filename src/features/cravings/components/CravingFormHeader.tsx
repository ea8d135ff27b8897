import { useTranslation } from 'react-i18next';

import { AppBar } from '@components/ui';

export function CravingFormHeader() {
  const { t } = useTranslation('cravings');
  return <AppBar title={t('form.title')} subtitle={t('form.subtitle')} />;
}
