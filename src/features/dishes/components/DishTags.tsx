import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DishDetail } from '@api/endpoints/dishes';
import { spacing } from '@app/theme';
import { Badge } from '@components/ui';
import { ServingHoursBadge } from '@features/kitchens/components/ServingHoursBadge';

export const LOW_PORTION_COUNT = 3;

const SPICE_LABEL_KEYS = [null, 'spiceLevels.1', 'spiceLevels.2', 'spiceLevels.3'] as const;

export function DishTags({ dish }: { dish: DishDetail }) {
  const { t } = useTranslation('dishes');
  const spiceLabelKey = SPICE_LABEL_KEYS[dish.spiceLevel];

  return (
    <View style={styles.tags}>
      {dish.status === 'sold_out' && <Badge label={t('soldOut')} tone="error" />}
      {dish.portionsLeft > 0 && (
        <Badge
          label={t('portionsLeft', { count: dish.portionsLeft })}
          tone={dish.portionsLeft <= LOW_PORTION_COUNT ? 'accent' : 'primary'}
        />
      )}
      {dish.isVegetarian && <Badge icon={Leaf} label={t('vegetarian')} tone="primary" />}
      {spiceLabelKey && <Badge icon={Flame} label={t(spiceLabelKey)} tone="error" />}
      <ServingHoursBadge kitchen={dish.kitchen} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
