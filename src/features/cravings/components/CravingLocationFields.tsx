import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedAddress } from '@api/endpoints/addresses';
import { useArea } from '@app/store/locationStore';
import { createStyles } from '@app/theme';
import type { Form } from '@components/form';
import { PinPicker } from '@components/PinPicker';
import { SectionHeader, SegmentedControl } from '@components/ui';
import { AddressDetailsField } from '@features/addresses/components/AddressDetailsField';
import { AddressSelector } from '@features/addresses/components/AddressSelector';

import { FULFILMENT_ICONS } from '../cravingAppearance';
import type { CravingFormValues } from '../cravingForm';
import { REACH_METERS } from '../cravingRules';
import { IconNote } from './IconNote';
import { ReachNotice } from './ReachNotice';

const FULFILMENTS = ['delivery', 'pickup'] as const;
const MAP_HEIGHT = 260;

export function CravingLocationFields({ form }: { form: Form<CravingFormValues> }) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const area = useArea();
  const pin = form.values.pin ?? area;
  // Invalid details stay visible for pickup, where they would otherwise block the form unseen.
  const hasDetailsField =
    form.values.fulfilment === 'delivery' || form.getError('addressDetails') !== undefined;

  function selectAddress({ lat, lng, addressDetails }: SavedAddress): void {
    form.setValue('pin', { lat, lng });
    form.setValue('addressDetails', addressDetails ?? '');
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('form.location')} />
      <SegmentedControl
        accessibilityLabel={t('form.fulfilment')}
        options={FULFILMENTS.map(value => ({
          value,
          label: t(`fulfilment.${value}`),
          icon: FULFILMENT_ICONS[value],
        }))}
        value={form.values.fulfilment}
        onChange={value => form.setValue('fulfilment', value)}
      />
      <AddressSelector pin={pin} onSelect={selectAddress} />
      <IconNote icon={ShieldCheck} text={t('form.privacy')} />
      <PinPicker
        height={MAP_HEIGHT}
        value={pin}
        radiusMeters={REACH_METERS}
        hint={form.values.pin ? undefined : t('form.approximatePin')}
        error={form.getError('pin')}
        onChange={coordinates => form.setValue('pin', coordinates)}
      />
      <ReachNotice pin={pin} />
      {hasDetailsField && (
        <AddressDetailsField
          hint={t('form.addressHint')}
          {...form.getFieldProps('addressDetails')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md },
}));
