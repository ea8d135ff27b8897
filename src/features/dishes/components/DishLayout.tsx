import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DishDetail } from '@api/endpoints/dishes';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles, MIN_TOUCH_SIZE, radii } from '@app/theme';
import { FormScreen, IconButton, OfflineBanner, Text } from '@components/ui';
import { SafetyMenuButton } from '@features/moderation/components/SafetyMenuButton';

import { PhotoCarousel } from './PhotoCarousel';

const PHOTO_HEIGHT_RATIO = 0.42;
const PLACEHOLDER_HEIGHT_RATIO = 0.3;

interface DishLayoutProps {
  dish: DishDetail;
  footer: ReactNode;
  error?: string;
  children: ReactNode;
}

/** Photos under a floating bar, which gains a background and the title once they scroll away. */
export function DishLayout({ dish, footer, error, children }: DishLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const heightRatio = dish.photoUrls.length > 0 ? PHOTO_HEIGHT_RATIO : PLACEHOLDER_HEIGHT_RATIO;
  const photoHeight = Math.round(useWindowDimensions().height * heightRatio);
  const solidBarOffset = photoHeight - radii.sheet - insets.top - MIN_TOUCH_SIZE;
  const [isBarSolid, setIsBarSolid] = useState(false);
  const buttonVariant = isBarSolid ? 'plain' : 'overlay';

  return (
    <View style={styles.fill}>
      {isFocused && !isBarSolid && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <View style={[styles.bar, isBarSolid && styles.solidBar, { paddingTop: insets.top }]}>
          <IconButton
            icon={ChevronLeft}
            iconSize={26}
            label={t('actions.back')}
            variant={buttonVariant}
            onPress={() => navigation.goBack()}
            style={styles.barButton}
          />
          {isBarSolid && (
            <Text variant="heading3" numberOfLines={1} style={styles.fill}>
              {dish.title}
            </Text>
          )}
          {!dish.kitchen.isOwn && (
            <SafetyMenuButton
              targetType="dish"
              targetId={dish.id}
              userId={dish.kitchen.ownerId}
              userName={dish.kitchen.name}
              variant={buttonVariant}
              onBlocked={() => navigation.popToTop()}
            />
          )}
        </View>
        {isOffline && <OfflineBanner isFloating={!isBarSolid} />}
      </View>
      <FormScreen
        edges={[]}
        footer={footer}
        error={error}
        contentStyle={styles.content}
        onScroll={event => setIsBarSolid(event.nativeEvent.contentOffset.y > solidBarOffset)}
      >
        <PhotoCarousel title={dish.title} urls={dish.photoUrls} height={photoHeight} />
        <View style={styles.panel}>{children}</View>
      </FormScreen>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, spacing }) => ({
  fill: { flex: 1 },
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  solidBar: { backgroundColor: colors.surface, pointerEvents: 'auto', ...shadows.elevation2 },
  barButton: { marginVertical: spacing.sm },
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  panel: {
    flexGrow: 1,
    gap: spacing.xl,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
