import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuDish } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { radii, spacing } from '@app/theme';
import {
  Badge,
  Button,
  Card,
  Divider,
  IconButton,
  Photo,
  PressableScale,
  Switch,
  Text,
} from '@components/ui';
import { useErrorToast } from '@components/useErrorToast';
import { formatMoney } from '@utils/money';

import { useDishAvailability } from '../hooks/useOwnDishes';
import { isOnTodaysMenu } from '../menuSections';
import { PortionControls } from './PortionControls';

const PHOTO_SIZE = 60;

interface MenuDishRowProps {
  dish: MenuDish;
  onPublish: (dish: MenuDish) => void;
  onDelete: (dish: MenuDish) => void;
}

export const MenuDishRow = memo(function MenuDishRow({
  dish,
  onPublish,
  onDelete,
}: MenuDishRowProps) {
  const { t } = useTranslation('menu');
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const { setPortionsLeft, isSaving } = useDishAvailability(dish);
  const isDisabled = isOffline || isSaving;
  const isToday = isOnTodaysMenu(dish);
  const { title } = dish;

  function markSoldOut(): void {
    setPortionsLeft(0).catch(showError);
  }

  const deleteButton = (
    <IconButton
      icon={Trash}
      iconSize={18}
      label={t('delete.label', { title })}
      disabled={isDisabled}
      onPress={() => onDelete(dish)}
    />
  );

  return (
    <Card padding="small" style={styles.card}>
      <View style={styles.row}>
        <EditDishButton dish={dish} />
        {!isToday && deleteButton}
        {!dish.isHidden && (
          <Switch
            label={t('row.today', { title })}
            value={dish.isAvailable}
            disabled={isDisabled}
            onValueChange={isAvailable => (isAvailable ? onPublish(dish) : markSoldOut())}
          />
        )}
      </View>
      {isToday && (
        <>
          <Divider />
          <PortionControls dish={dish} disabled={isDisabled}>
            {dish.isAvailable ? (
              <Button
                label={t('row.markSoldOut')}
                accessibilityLabel={t('row.markSoldOutLabel', { title })}
                variant="outline"
                size="small"
                loading={isSaving}
                disabled={isOffline}
                onPress={markSoldOut}
              />
            ) : (
              deleteButton
            )}
          </PortionControls>
        </>
      )}
    </Card>
  );
});

function EditDishButton({ dish }: { dish: MenuDish }) {
  const { t } = useTranslation('menu');
  const navigation = useAppNavigation();
  const price = formatMoney(dish.priceMxn);

  return (
    <PressableScale
      accessibilityLabel={t('row.edit', { title: dish.title, price })}
      onPress={() => navigation.navigate('DishForm', { dishId: dish.id })}
      style={styles.summary}
    >
      <Photo uri={dish.thumbnailUrl} size={PHOTO_SIZE} radius={radii.field} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {dish.title}
        </Text>
        <View style={styles.details}>
          <Text variant="buttonSmall" color="textAccent">
            {price}
          </Text>
          {dish.isHidden && <Badge tone="error" label={t('row.hidden')} />}
          {dish.status === 'sold_out' && <Badge tone="warning" label={t('row.soldOut')} />}
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  // As high as a badge, so that the stepper stays in place when a dish sells out.
  details: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
