import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KitchenDaySummary } from '@api/endpoints/orders';
import { spacing } from '@app/theme';
import { Card, Sheet, SummaryRow, Text } from '@components/ui';

interface PreparationSheetProps {
  items: KitchenDaySummary['preparationItems'];
  visible: boolean;
  onClose: () => void;
}

export function PreparationSheet({ items, visible, onClose }: PreparationSheetProps) {
  const { t } = useTranslation(['orders', 'reviews']);
  const portionCount = items.reduce((count, item) => count + item.quantity, 0);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      overline={t('summary.portionCount', { count: portionCount })}
      title={t('summary.toPrepare')}
    >
      {items.map(({ title, quantity, choices }) => (
        <Card key={title} tone="primary" style={styles.item}>
          <View accessible style={styles.heading}>
            <Text variant="heading3" style={styles.title}>
              {title || t('reviews:cravingOrder')}
            </Text>
            <Text variant="display3" color="textAccent">
              {quantity}
            </Text>
          </View>
          {choices.map(choice => (
            <SummaryRow
              key={`${choice.name}:${choice.option}`}
              label={`${choice.name}: ${choice.option}`}
              value={String(choice.quantity)}
            />
          ))}
        </Card>
      ))}
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('summary.preparationHint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
