import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuDish } from '@api/endpoints/menu';
import { spacing } from '@app/theme';
import type { Form } from '@components/form';
import { Notice, TextField } from '@components/ui';

import type { DishFormValues } from '../dishSchema';
import { SwitchCard } from './SwitchCard';

interface DishSaleFieldsProps {
  form: Form<DishFormValues>;
  dish: MenuDish | undefined;
}

export function DishSaleFields({ form, dish }: DishSaleFieldsProps) {
  const { t } = useTranslation('menu');
  const { availabilityChange } = form.values;
  const isPublishing = availabilityChange === 'publish';
  const isOnSale = dish?.isAvailable ?? false;
  const staysOnSale = isOnSale && availabilityChange === 'none';

  function changeAvailability(isAvailable: boolean): void {
    const change = isAvailable ? 'publish' : 'withdraw';
    form.setValue('availabilityChange', isAvailable === isOnSale ? 'none' : change);
  }

  function describeAvailability(): string {
    if (dish && staysOnSale) {
      const portions = t('today.available', { count: dish.portionsLeft });
      return t('dish.onSaleHint', { portions });
    }
    return t(isPublishing ? 'dish.todayOnHint' : 'dish.todayOffHint');
  }

  return (
    <>
      <View style={styles.row}>
        <TextField
          label={t('dish.price')}
          prefix="$"
          keyboardType="decimal-pad"
          returnKeyType={isPublishing ? 'next' : 'done'}
          onSubmitEditing={() => form.focusField('portionsLeft')}
          style={styles.field}
          {...form.getFieldProps('priceMxn')}
        />
        {isPublishing && (
          <TextField
            label={t('portions.label')}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            style={styles.field}
            {...form.getFieldProps('portionsLeft')}
          />
        )}
      </View>
      {dish?.isHidden ? (
        <Notice tone="warning" message={t('dish.hiddenNotice')} />
      ) : (
        <SwitchCard
          icon={CalendarCheck}
          label={t('dish.today')}
          description={describeAvailability()}
          value={isPublishing || staysOnSale}
          onValueChange={changeAvailability}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
