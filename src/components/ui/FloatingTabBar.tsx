import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, motion, spacing, useTheme } from '@app/theme';

import { CountBadge } from './Badge';
import { Gradient } from './Gradient';
import { triggerHaptic } from './haptics';
import { PressableScale } from './PressableScale';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';

const ICON_SIZE = 22;
const MAX_TAB_WIDTH = 100;

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <Gradient name="tabBar" style={styles.fade} />
      <View style={[styles.bar, { maxWidth: state.routes.length * MAX_TAB_WIDTH }]}>
        <View accessibilityRole="tablist" style={styles.row}>
          <SlidingIndicator
            index={state.index}
            count={state.routes.length}
            style={styles.indicator}
          />
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options;
            const label = options?.title ?? route.name;
            const count = Number(options?.tabBarBadge ?? 0);
            const focused = index === state.index;
            const color = focused ? 'textAccent' : 'textSecondary';

            function selectTab(): void {
              const event = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (focused || event.defaultPrevented) return;
              triggerHaptic('selection');
              navigation.navigate(route.name, route.params);
            }

            return (
              <PressableScale
                key={route.key}
                accessibilityRole="tab"
                accessibilityLabel={count > 0 ? t('labelWithCount', { label, count }) : label}
                aria-selected={focused}
                onPress={selectTab}
                pressedScale={motion.pressedScale.icon}
                style={styles.tab}
              >
                <View>
                  {options?.tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
                  <CountBadge count={count} style={styles.count} />
                </View>
                <Text
                  variant={focused ? 'overline' : 'caption'}
                  color={color}
                  maxFontSizeMultiplier={1.3}
                  numberOfLines={1}
                >
                  {label}
                </Text>
              </PressableScale>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  // Without the fade, fragments of the scrolled content show beside and under the bar.
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    width: '100%',
    padding: spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
    ...shadows.elevation4,
  },
  row: { flexDirection: 'row' },
  indicator: { borderRadius: radii.pill, backgroundColor: colors.primaryMuted },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  count: { position: 'absolute', top: -5, right: -13 },
}));
