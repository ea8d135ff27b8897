import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DishDetail } from '@api/endpoints/dishes';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme';
import type { Form } from '@components/form';
import { Button, Notice, Text } from '@components/ui';
import { formatMoney } from '@utils/money';

import { calculateOrderTotal, type OrderDraft } from '../orderDraft';

export function OrderBar({ dish, form }: { dish: DishDetail; form: Form<OrderDraft> }) {
  const { t } = useTranslation('dishes');
  const isOffline = useIsOffline();
  const { fulfilment, destination } = form.values;
  const total = formatMoney(calculateOrderTotal(dish, form.values));
  // The address row can be below the fold, and Order must never send food to an unseen address.
  const addressName =
    fulfilment === 'delivery' && (destination?.label ?? destination?.addressDetails);
  const caption = addressName
    ? t('total.deliveryTo', { address: addressName })
    : t(`total.${fulfilment}`);

  return (
    <View style={styles.bar}>
      <View
        accessible
        accessibilityLabel={`${caption}: ${total}`}
        aria-live="polite"
        style={styles.total}
      >
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </Text>
        <Text variant="heading1" accessibilityRole="text" numberOfLines={1} adjustsFontSizeToFit>
          {total}
        </Text>
      </View>
      <Button
        label={t('order')}
        loading={form.isSubmitting}
        disabled={isOffline}
        onPress={form.submit}
        style={styles.button}
      />
    </View>
  );
}

export function UnavailableBar({ dish }: { dish: DishDetail }) {
  const { t } = useTranslation('dishes');
  const navigation = useAppNavigation();
  const action = dish.kitchen.isOwn
    ? { label: t('editDish'), onPress: () => navigation.navigate('DishForm', { dishId: dish.id }) }
    : {
        label: t('viewKitchen'),
        onPress: () => navigation.navigate('KitchenDetail', { kitchenId: dish.kitchenId }),
      };

  return (
    <>
      <Notice
        tone={dish.kitchen.isOwn ? 'info' : 'warning'}
        message={t(`unavailable.${dish.unavailableReason ?? 'not_today'}`)}
      />
      <Button variant="secondary" size="medium" {...action} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { flex: 1 },
  button: { flex: 1, maxWidth: 200 },
});
