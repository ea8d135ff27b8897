import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles } from '@app/theme';
import { BrandGradient, Icon, PressableScale, Text } from '@components/ui';
import { STATUS_APPEARANCES } from '@features/orders/orderStatus';

import { useActiveOrder } from '../hooks/useActiveOrder';

export function ActiveOrderStrip({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const order = useActiveOrder();

  if (!order) {
    return null;
  }
  const headline = t(`headline.customer.${order.status}`);
  const summary = `${order.counterpart.name ?? t('deletedAccount')} · ${order.title}`;

  return (
    <PressableScale
      accessibilityLabel={headline}
      accessibilityHint={summary}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={style}
    >
      <BrandGradient style={styles.strip}>
        <View style={styles.icon}>
          <Icon icon={STATUS_APPEARANCES[order.status].icon} color="onPrimary" />
        </View>
        <View style={styles.texts}>
          <Text variant="buttonSmall" color="onPrimary">
            {headline}
          </Text>
          <Text variant="caption" color="onPrimaryMuted" numberOfLines={1}>
            {summary}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onPrimary" />
      </BrandGradient>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  icon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryOverlay,
  },
  texts: { flex: 1 },
}));
