import Leaf from 'lucide-react-native/icons/leaf';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyDish } from '@api/endpoints/dishes';
import type { Schemas } from '@api/types';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles, radii } from '@app/theme';
import { Badge, Card, Icon, Photo, Rating, Text } from '@components/ui';
import { DeliveryBadge, useDeliveryLabel } from '@features/kitchens/components/DeliveryBadge';
import { formatDistance } from '@utils/distance';
import { formatMoney } from '@utils/money';

import { usePrefetchDish } from '../hooks/useDish';
import { LOW_PORTION_COUNT } from './DishTags';

const PHOTO_SIZE = 96;

interface DishCardProps {
  /** A nearby dish shows its kitchen. A menu dish shows its description instead. */
  dish: NearbyDish | Schemas['MenuDish'];
  isHighlighted?: boolean;
}

export const DishCard = memo(function DishCard({ dish, isHighlighted = false }: DishCardProps) {
  const { t } = useTranslation('dishes');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const prefetchDish = usePrefetchDish();
  const isNearby = 'kitchen' in dish;
  const price = formatMoney(dish.priceMxn);
  const deliveryMxn =
    isNearby && dish.kitchen.deliversToMe ? dish.kitchen.defaultDeliveryMxn : null;
  const deliveryLabel = useDeliveryLabel(deliveryMxn);
  const portionsLabel =
    dish.portionsLeft === 0 ? t('soldOut') : t('portionsLeft', { count: dish.portionsLeft });
  const spokenDetails = isNearby
    ? [dish.kitchen.name, formatDistance(dish.distanceMeters), deliveryLabel]
    : [portionsLabel];

  return (
    <Card
      padding="none"
      accessibilityLabel={[dish.title, price, ...spokenDetails].join(', ')}
      accessibilityHint={dish.isVegetarian ? t('vegetarian') : undefined}
      aria-selected={isHighlighted}
      onPressIn={() => prefetchDish(dish.id)}
      onPress={() => navigation.navigate('DishDetail', { dishId: dish.id })}
      style={[styles.card, isHighlighted && styles.highlighted]}
    >
      <Photo uri={dish.thumbnailUrl} radius={radii.field} style={styles.photo}>
        {dish.isVegetarian && (
          <View style={styles.vegetarianTag}>
            <Icon icon={Leaf} size={13} color="onPrimary" />
          </View>
        )}
        {dish.portionsLeft <= LOW_PORTION_COUNT && (
          <Badge
            label={portionsLabel}
            tone={dish.portionsLeft === 0 ? 'overlay' : 'accent'}
            style={styles.portionsTag}
          />
        )}
      </Photo>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={2}>
            {dish.title}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={isNearby ? 1 : 2}>
            {isNearby ? dish.kitchen.name : dish.description}
          </Text>
          {isNearby && (
            <View style={styles.metadata}>
              <Rating average={dish.kitchen.ratingAvg} count={dish.kitchen.ratingCount} />
              <Text variant="caption" color="textSecondary">
                ·
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatDistance(dish.distanceMeters)}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.footer}>
          <Text variant="price">{price}</Text>
          {isNearby && <DeliveryBadge costMxn={deliveryMxn} />}
        </View>
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
  },
  highlighted: { borderColor: colors.textAccent },
  photo: { width: PHOTO_SIZE, minHeight: PHOTO_SIZE },
  vegetarianTag: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  portionsTag: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
  body: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    paddingRight: spacing.xs,
  },
  texts: { gap: spacing.xxs },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
