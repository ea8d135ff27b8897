import { millisecondsInMinute } from 'date-fns/constants';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LastMenu, MenuDish, OwnKitchen } from '@api/endpoints/menu';
import { useFormatters } from '@app/i18n';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme';
import { Badge, Button, GradientCard, Text, useNow } from '@components/ui';
import { useErrorToast } from '@components/useErrorToast';
import { usePlatform } from '@platform/PlatformContext';

import { formatServingHours } from '../servingHours';
import { buildShareText } from '../shareText';
import { RepeatMenuButton } from './RepeatMenuButton';

interface TodayCardProps {
  kitchen: OwnKitchen;
  todaysDishes: MenuDish[];
  lastMenu: LastMenu | null;
}

export function TodayCard({ kitchen, todaysDishes, lastMenu }: TodayCardProps) {
  const { t } = useTranslation('menu');
  const format = useFormatters();
  const { links } = usePlatform();
  const showError = useErrorToast();
  const navigation = useAppNavigation();
  const now = useNow(millisecondsInMinute);
  const closingTime = kitchen.servingWindow && Date.parse(kitchen.servingWindow.endsAt);
  const isClosed = closingTime !== null && now >= closingTime;
  const availableDishes = todaysDishes.filter(dish => dish.isAvailable);

  function describeToday(): { title: string; message: string } {
    if (isClosed) {
      return { title: t('today.closed'), message: t('today.closedHint') };
    }
    if (availableDishes.length > 0) {
      const portionCount = availableDishes.reduce((sum, dish) => sum + dish.portionsLeft, 0);
      const servingHours = formatServingHours(kitchen, format);
      const summary = t('today.dishCount', { count: availableDishes.length });
      return {
        title: t('today.available', { count: portionCount }),
        message: servingHours ? `${summary}\n${servingHours}` : summary,
      };
    }
    if (todaysDishes.length > 0) {
      return { title: t('today.soldOut'), message: t('today.soldOutHint') };
    }
    const lastTitles = lastMenu?.dishes.map(dish => dish.title).join(' · ');
    return {
      title: t('today.unpublished'),
      message: lastTitles
        ? t('today.lastMenu', { titles: lastTitles })
        : t('today.unpublishedHint'),
    };
  }

  function shareMenu(): void {
    links.shareText(buildShareText(kitchen, availableDishes, format)).catch(showError);
  }

  function renderAction(): ReactNode {
    const buttonProps = { variant: 'onBrand', size: 'small' } as const;
    if (isClosed) {
      const editKitchen = () => navigation.navigate('KitchenForm');
      return (
        <Button label={t('today.editHours')} icon={Clock} onPress={editKitchen} {...buttonProps} />
      );
    }
    if (todaysDishes.length === 0) {
      return <RepeatMenuButton variant="onBrand" />;
    }
    return availableDishes.length > 0 && kitchen.active ? (
      <Button label={t('share.action')} icon={Share2} onPress={shareMenu} {...buttonProps} />
    ) : null;
  }

  const { title, message } = describeToday();
  return (
    <GradientCard variant={kitchen.active && !isClosed ? 'brand' : 'neutral'} padding="none">
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.kitchenRow}>
            <Text variant="label" color="onPrimary" numberOfLines={1} style={styles.kitchenName}>
              {kitchen.name}
            </Text>
            {!kitchen.active && <Badge tone="accent" icon={Pause} label={t('pause.badge')} />}
          </View>
          <Text variant="heading1" color="onPrimary">
            {title}
          </Text>
          <Text color="onPrimaryMuted" numberOfLines={4}>
            {message}
          </Text>
        </View>
        {renderAction()}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter },
  texts: { gap: spacing.xxs },
  kitchenRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  kitchenName: { flex: 1 },
});
