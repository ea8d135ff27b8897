import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DishDetail } from '@api/endpoints/dishes';
import { spacing } from '@app/theme';
import { FieldError, Stepper, Text } from '@components/ui';
import { formatMoney } from '@utils/money';

import { MAX_QUANTITY } from '../orderDraft';

interface QuantityFieldProps {
  dish: DishDetail;
  value: number;
  onChange: (value: number) => void;
}

export function QuantityField({ dish, value, onChange }: QuantityFieldProps) {
  const { t } = useTranslation('dishes');

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="heading3">{t('quantity')}</Text>
        {value > dish.portionsLeft ? (
          <FieldError message={t('tooFewPortions', { count: dish.portionsLeft })} />
        ) : (
          <Text variant="bodySmall" color="textSecondary">
            {t('unitPrice', { price: formatMoney(dish.priceMxn) })}
          </Text>
        )}
      </View>
      <Stepper
        label={t('quantity')}
        value={value}
        min={1}
        max={Math.min(dish.portionsLeft, MAX_QUANTITY)}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
