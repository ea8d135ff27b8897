import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FollowedKitchen } from '@api/endpoints/kitchens';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { radii, spacing } from '@app/theme';
import { Card, Icon, Photo, Rating, Text } from '@components/ui';
import { formatMoney } from '@utils/money';

export const FollowedKitchenCard = memo(function FollowedKitchenCard({
  kitchen,
}: {
  kitchen: FollowedKitchen;
}) {
  const { t } = useTranslation('kitchens');
  const navigation = useAppNavigation();
  const status =
    kitchen.priceFromMxn === null
      ? t(kitchen.active ? 'followed.noMenu' : 'followed.paused')
      : `${t('followed.dishCount', { count: kitchen.dishCount })}, ${t('followed.priceFrom', { price: formatMoney(kitchen.priceFromMxn) })}`;

  return (
    <Card
      padding="small"
      accessibilityLabel={`${kitchen.name}, ${status}`}
      onPress={() => navigation.navigate('KitchenDetail', { kitchenId: kitchen.id })}
      style={styles.card}
    >
      <Photo uri={kitchen.thumbnailUrl} size={72} radius={radii.field} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {kitchen.name}
        </Text>
        <Rating average={kitchen.ratingAvg} count={kitchen.ratingCount} />
        <Text
          variant="label"
          color={kitchen.priceFromMxn === null ? 'textSecondary' : 'textAccent'}
        >
          {status}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
