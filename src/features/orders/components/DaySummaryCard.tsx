import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KitchenDaySummary } from '@api/endpoints/orders';
import { createStyles, MIN_TOUCH_SIZE, motion, radii } from '@app/theme';
import { GradientCard, Icon, Notice, PressableScale, Skeleton, Text } from '@components/ui';
import { formatMoney } from '@utils/money';

import { useKitchenDaySummary } from '../hooks/useKitchenDaySummary';
import { PreparationSheet } from './PreparationSheet';
import { SalesChart } from './SalesChart';

const SKELETON_HEIGHT = 156;

function PreparationRow({ items }: { items: KitchenDaySummary['preparationItems'] }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasItems = items.length > 0;
  const itemList = items.map(item => `${item.quantity} ${item.title}`).join(', ');

  return (
    <>
      <PressableScale
        accessibilityLabel={
          hasItems ? `${t('summary.toPrepare')}: ${itemList}` : t('summary.nothingToPrepare')
        }
        disabled={!hasItems}
        pressedScale={motion.pressedScale.row}
        onPress={() => setIsSheetVisible(true)}
        style={styles.preparation}
      >
        <Icon icon={CookingPot} color="onPrimary" />
        <View style={styles.fill}>
          {hasItems && (
            <Text variant="caption" color="onPrimaryMuted">
              {t('summary.toPrepare')}
            </Text>
          )}
          <Text variant="buttonSmall" color="onPrimary" numberOfLines={2}>
            {hasItems ? itemList : t('summary.nothingToPrepare')}
          </Text>
        </View>
        {hasItems && <Icon icon={ChevronRight} size={18} color="onPrimary" />}
      </PressableScale>
      <PreparationSheet
        items={items}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function DaySummaryCard() {
  const { t } = useTranslation(['orders', 'common']);
  const styles = useStyles();
  const { data: summary, isFetching, isError, refetch } = useKitchenDaySummary();

  if (!summary) {
    if (isFetching) return <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />;
    const retryAction = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return isError ? (
      <Notice tone="warning" message={t('summary.failed')} action={retryAction} />
    ) : null;
  }
  return (
    <GradientCard padding="small" style={styles.card}>
      <View style={styles.sales}>
        <View accessible style={styles.fill}>
          <Text variant="overline" color="onPrimaryMuted">
            {t('summary.salesToday')}
          </Text>
          <Text variant="display3" color="onPrimary">
            {formatMoney(summary.salesTodayMxn)}
          </Text>
          <Text variant="caption" color="onPrimaryMuted">
            {t('summary.salesLastSevenDays', {
              amount: formatMoney(summary.salesLastSevenDaysMxn),
            })}
          </Text>
        </View>
        <SalesChart dailySales={summary.dailySales} />
      </View>
      <PreparationRow items={summary.preparationItems} />
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.md },
  sales: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  fill: { flex: 1 },
  preparation: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.onPrimaryOverlay,
  },
}));
