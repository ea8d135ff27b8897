import ChevronRight from 'lucide-react-native/icons/chevron-right';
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

function WaitingTile({ count }: { count: number }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();

  return (
    <View accessible style={[styles.tile, styles.waiting]}>
      <Text variant="price" color="onAccent">
        {count}
      </Text>
      <Text variant="caption" color="onAccent">
        {t('summary.waiting')}
      </Text>
    </View>
  );
}

/** A no-break space keeps each quantity on the line of its name. */
function formatQuantities(quantities: [name: string, quantity: number][]): string {
  return quantities.map(([name, quantity]) => `${quantity}\u00A0${name}`).join(', ');
}

/** Adds up an option that several dishes share. */
function sumOptionQuantities(items: KitchenDaySummary['preparationItems']): [string, number][] {
  const quantities = new Map<string, number>();
  for (const { option, quantity } of items.flatMap(item => item.choices)) {
    quantities.set(option, (quantities.get(option) ?? 0) + quantity);
  }
  return [...quantities];
}

function PreparationTile({ items }: { items: KitchenDaySummary['preparationItems'] }) {
  const { t } = useTranslation(['orders', 'reviews']);
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasItems = items.length > 0;
  const itemList = formatQuantities(
    items.map(item => [item.title || t('reviews:cravingOrder'), item.quantity]),
  );
  const optionList = formatQuantities(sumOptionQuantities(items));

  return (
    <>
      <PressableScale
        accessibilityLabel={
          hasItems ? `${t('summary.toPrepare')}: ${itemList}` : t('summary.nothingToPrepare')
        }
        disabled={!hasItems}
        pressedScale={motion.pressedScale.row}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.tile, styles.preparation]}
      >
        <View style={styles.fill}>
          {hasItems && (
            <Text variant="caption" color="onPrimaryMuted">
              {t('summary.toPrepare')}
            </Text>
          )}
          <Text variant="buttonSmall" color="onPrimary" numberOfLines={2}>
            {hasItems ? itemList : t('summary.nothingToPrepare')}
          </Text>
          {optionList !== '' && (
            <Text variant="caption" color="onPrimary" numberOfLines={2}>
              {optionList}
            </Text>
          )}
        </View>
        {hasItems && <Icon icon={ChevronRight} size={18} color="onPrimary" />}
      </PressableScale>
      <PreparationSheet
        items={items}
        visible={isSheetVisible}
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
        <View accessible style={styles.amounts}>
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
      <View style={styles.tiles}>
        {summary.waitingOrderCount > 0 && <WaitingTile count={summary.waitingOrderCount} />}
        <PreparationTile items={summary.preparationItems} />
      </View>
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.md },
  sales: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  // A long amount moves the chart to its own row instead of breaking between digits.
  amounts: { flexGrow: 2, flexShrink: 1 },
  fill: { flex: 1 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 2,
    borderRadius: radii.field,
  },
  waiting: { justifyContent: 'center', backgroundColor: colors.accent },
  preparation: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    backgroundColor: colors.onPrimaryOverlay,
  },
}));
