import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';

import type { Form } from '@components/form';
import { Slider, TextField } from '@components/ui';
import { formatDistance } from '@utils/distance';

import { DELIVERY_RADIUS_KM, type KitchenFormValues } from '../kitchenSchema';
import { SwitchCard } from './SwitchCard';

export function DeliveryFields({ form }: { form: Form<KitchenFormValues> }) {
  const { t } = useTranslation('menu');
  const { offersDelivery, deliveryRadiusKm } = form.values;

  return (
    <SwitchCard
      icon={Bike}
      label={t('kitchen.delivery')}
      description={t('kitchen.deliveryHint')}
      value={offersDelivery}
      onValueChange={value => form.setValue('offersDelivery', value)}
    >
      <TextField
        label={t('kitchen.deliveryCost')}
        hint={t('kitchen.deliveryCostHint')}
        prefix="$"
        keyboardType="decimal-pad"
        returnKeyType="done"
        {...form.getFieldProps('defaultDeliveryMxn')}
      />
      <Slider
        {...DELIVERY_RADIUS_KM}
        label={t('kitchen.deliveryRadius')}
        valueLabel={formatDistance(deliveryRadiusKm * 1000)}
        value={deliveryRadiusKm}
        onChange={value => form.setValue('deliveryRadiusKm', value)}
      />
    </SwitchCard>
  );
}
