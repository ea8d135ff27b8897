import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useIsOffline } from '@api/useIsOffline';
import { createStyles } from '@app/theme';
import { IconButton, useToast } from '@components/ui';
import { useSettingsAction } from '@components/useSettingsAction';
import { useLocateDevice } from '@features/location/hooks/useLocateDevice';

import { CravingButton } from './CravingButton';

interface MapActionsProps {
  /** The distance from the top of the screen to the top of the sheet. */
  sheetPosition: SharedValue<number>;
  /** The buttons stop at this position, and a higher sheet covers them. */
  minPosition: number;
  hasCravingButton: boolean;
  isCompact: boolean;
  onRecenter: () => void;
}

export function MapActions({
  sheetPosition,
  minPosition,
  hasCravingButton,
  isCompact,
  onRecenter,
}: MapActionsProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const settingsAction = useSettingsAction();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { mutate: locateDevice, isPending, failure, failureMessage } = useLocateDevice();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetPosition.get(), minPosition) }],
  }));

  const showFailure = useEffectEvent((message: string) => {
    const settingsLink = { actionLabel: settingsAction.label, onPress: settingsAction.onPress };
    showToast({ message, tone: 'info', ...(failure !== 'timeout' && settingsLink) });
  });
  useEffect(() => {
    if (failureMessage) showFailure(failureMessage);
  }, [failureMessage]);

  function recenterMap(): void {
    onRecenter();
    // Offline, a new area would replace the cached dishes with nothing.
    if (!isOffline) locateDevice();
  }

  return (
    <Animated.View style={[styles.actions, positionStyle]}>
      <IconButton
        icon={LocateFixed}
        label={t('locate')}
        variant="surface"
        disabled={isPending}
        onPress={recenterMap}
        style={styles.locate}
      />
      {hasCravingButton && (
        <View style={styles.craving}>
          <CravingButton size={isCompact ? 'small' : 'medium'} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  actions: {
    position: 'absolute',
    right: 0,
    bottom: '100%',
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    // The map provider's logo sits in the left corner and must stay visible.
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  locate: shadows.elevation3,
  // The disabled button is translucent, and the map must not show through its label.
  craving: { flexShrink: 1, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
