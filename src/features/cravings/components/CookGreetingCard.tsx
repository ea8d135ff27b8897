import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { FoodPattern } from '@components/illustrations';
import { GradientCard, Text } from '@components/ui';

interface CookGreetingCardProps {
  kitchenName: string;
  openCount: number;
  /** True while more pages remain, which makes `openCount` a lower bound. */
  isCountPartial: boolean;
}

export function CookGreetingCard({
  kitchenName,
  openCount,
  isCountPartial,
}: CookGreetingCardProps) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const countKey = isCountPartial ? 'cook.partialOpenCount' : 'cook.openCount';

  return (
    <GradientCard style={styles.card}>
      <FoodPattern />
      <View style={styles.texts}>
        <Text variant="label" color="onPrimaryMuted" numberOfLines={1}>
          {t('cook.greeting', { kitchen: kitchenName })}
        </Text>
        <Text variant="heading2" color="onPrimary">
          {t(countKey, { count: openCount })}
        </Text>
      </View>
    </GradientCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { overflow: 'hidden', paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  texts: { gap: spacing.xxs },
}));
