import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KitchenDaySummary } from '@api/endpoints/orders';
import { useFormatters } from '@app/i18n';
import { createStyles } from '@app/theme';
import { Text } from '@components/ui';
import { formatMoney } from '@utils/money';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;

export function SalesChart({ dailySales }: Pick<KitchenDaySummary, 'dailySales'>) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const format = useFormatters();
  const maxTotalMxn = Math.max(1, ...dailySales.map(day => day.totalMxn));
  // `new Date` would read a date without a time as UTC, which is the previous day in Mexico.
  const days = dailySales.map(day => ({ ...day, localDate: parseISO(day.date) }));
  const description = days
    .map(day => `${format.date(day.localDate)} ${formatMoney(day.totalMxn)}`)
    .join(', ');

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('summary.chart', { days: description })}
      style={styles.chart}
    >
      {days.map(({ date, localDate, totalMxn }, index) => {
        const isToday = index === days.length - 1;
        const height = Math.max(MIN_BAR_HEIGHT, (totalMxn / maxTotalMxn) * MAX_BAR_HEIGHT);
        return (
          <View key={date} style={styles.day}>
            <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
            <Text
              variant="caption"
              color={isToday ? 'onPrimary' : 'onPrimaryMuted'}
              allowFontScaling={false}
            >
              {t('summary.weekdayInitials').charAt(localDate.getDay())}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chart: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs + 1 },
  day: { flexGrow: 1, width: 12, alignItems: 'center', gap: spacing.xs },
  bar: {
    alignSelf: 'stretch',
    borderRadius: radii.xs * 2,
    backgroundColor: colors.onPrimary,
    opacity: 0.4,
  },
  todayBar: { backgroundColor: colors.accent, opacity: 1 },
}));
