import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DishDetail } from '@api/endpoints/dishes';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useArea } from '@app/store/locationStore';
import { spacing } from '@app/theme';
import { Avatar, Card, Icon, Rating, Text } from '@components/ui';
import { formatDistance, getDistanceMeters } from '@utils/distance';
import { formatMoney } from '@utils/money';

import { DishTags } from './DishTags';

export function DishSummary({ dish }: { dish: DishDetail }) {
  const { t } = useTranslation(['dishes', 'kitchens']);
  const navigation = useAppNavigation();
  const { kitchen } = dish;
  const distance = t('kitchens:distance', {
    distance: formatDistance(getDistanceMeters(useArea(), kitchen)),
  });
  const allergens = dish.allergens.map(allergen => t(`allergens.${allergen}`)).join(', ');

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Text variant="heading1" style={styles.title}>
          {dish.title}
        </Text>
        <Text variant="heading1" accessibilityRole="text" color="textAccent">
          {formatMoney(dish.priceMxn)}
        </Text>
      </View>
      <DishTags dish={dish} />
      {dish.description ? <Text color="textSecondary">{dish.description}</Text> : null}
      {allergens ? (
        <View style={styles.allergens}>
          <Icon icon={Wheat} size={16} color="warning" />
          <Text variant="bodySmall" style={styles.fill}>
            {t('allergenList', { allergens })}
          </Text>
        </View>
      ) : null}
      <Card
        padding="small"
        accessibilityLabel={`${kitchen.name}, ${distance}`}
        accessibilityHint={t('viewKitchen')}
        onPress={() => navigation.navigate('KitchenDetail', { kitchenId: kitchen.id })}
        style={styles.kitchen}
      >
        <Avatar name={kitchen.name} uri={kitchen.avatarUrl} />
        <View style={styles.fill}>
          <Text variant="title" numberOfLines={2}>
            {kitchen.name}
          </Text>
          <View style={styles.metadata}>
            <Rating average={kitchen.ratingAvg} count={kitchen.ratingCount} />
            <Text variant="caption" color="textSecondary">{`· ${distance}`}</Text>
          </View>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  // A long title takes the full width and moves the price to its own line.
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1, gap: spacing.xxs },
  allergens: { flexDirection: 'row', gap: spacing.sm },
  kitchen: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
