import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useTheme } from '@app/theme';
import { FieldError, Icon, IconButton, Notice, Text, triggerHaptic } from '@components/ui';
import { createMapRegion } from '@platform/mapRegion';
import { MapCircle, MapMarker } from '@platform/MapView';
import { usePlatform } from '@platform/PlatformContext';
import type { Coordinates, MapHandle, PositionFailure } from '@platform/types';

import { MapFrame } from './MapFrame';
import { MapPin } from './MapPin';
import { useSettingsAction } from './useSettingsAction';

const DEFAULT_VISIBLE_RADIUS_METERS = 250;
/** Keeps the radius circle clear of the hint and of the frame. */
const MAP_PADDING = { top: 52, right: 12, bottom: 12, left: 12 };
const CIRCLE_FILL_ALPHA = '1F';

interface PinPickerProps {
  value: Coordinates;
  onChange: (value: Coordinates) => void;
  radiusMeters?: number;
  /** Defaults to `value`, so that the circle follows the pin. */
  radiusCenter?: Coordinates;
  hint?: string;
  error?: string;
  height?: number;
}

export function PinPicker({
  value,
  onChange,
  radiusMeters,
  radiusCenter,
  hint,
  error,
  height = 300,
}: PinPickerProps) {
  const { t } = useTranslation('media');
  const { location } = usePlatform();
  const settingsAction = useSettingsAction();
  const { colors } = useTheme();
  const styles = useStyles();
  const mapRef = useRef<MapHandle>(null);
  const visiblePinRef = useRef(value);
  const [isLocating, setIsLocating] = useState(false);
  const [positionFailure, setPositionFailure] = useState<PositionFailure | null>(null);

  const visibleRadiusMeters = radiusMeters ?? DEFAULT_VISIBLE_RADIUS_METERS;
  const region = createMapRegion(value, visibleRadiusMeters);

  // A pin that the user placed is already in view, and moving the map under a finger disorients.
  const { lat, lng } = value;
  useEffect(() => {
    if (lat !== visiblePinRef.current.lat || lng !== visiblePinRef.current.lng) {
      visiblePinRef.current = { lat, lng };
      mapRef.current?.moveTo({ lat, lng });
    }
  }, [lat, lng]);

  const fitCircle = useEffectEvent(() => mapRef.current?.moveToRegion(region));
  useEffect(() => fitCircle(), [visibleRadiusMeters]);

  const placePin = (coordinates: Coordinates) => {
    visiblePinRef.current = coordinates;
    setPositionFailure(null);
    triggerHaptic('selection');
    onChange(coordinates);
  };

  const locateDevice = async () => {
    setIsLocating(true);
    const result = await location.getCurrentPosition();
    setIsLocating(false);
    if (result.status === 'success') {
      placePin(result.coordinates);
      mapRef.current?.moveTo(result.coordinates);
    } else {
      setPositionFailure(result.status);
    }
  };

  return (
    <View style={styles.picker}>
      {positionFailure && (
        <Notice
          tone="warning"
          message={t(`map.positionFailure.${positionFailure}`)}
          action={positionFailure === 'timeout' ? undefined : settingsAction}
        />
      )}
      <MapFrame
        ref={mapRef}
        height={height}
        initialRegion={region}
        padding={MAP_PADDING}
        accessibilityLabel={t('map.pickerLabel')}
        onPress={placePin}
        overlay={
          <>
            <View style={styles.hint}>
              <Icon icon={Pointer} size={16} color="textAccent" />
              <Text variant="caption" style={styles.hintText}>
                {hint ?? t('map.hint')}
              </Text>
            </View>
            <View style={styles.locateButton}>
              <IconButton
                icon={LocateFixed}
                label={t('map.locate')}
                variant="surface"
                disabled={isLocating}
                onPress={() => void locateDevice()}
              />
            </View>
          </>
        }
      >
        {radiusMeters !== undefined && (
          <MapCircle
            center={radiusCenter ?? value}
            radiusMeters={radiusMeters}
            strokeColor={colors.textAccent}
            fillColor={`${colors.textAccent}${CIRCLE_FILL_ALPHA}`}
          />
        )}
        <MapMarker coordinates={value} accessibilityLabel={t('map.pin')} onDragEnd={placePin}>
          <MapPin size={44} />
        </MapMarker>
      </MapFrame>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  picker: { gap: spacing.sm },
  hint: {
    ...shadows.elevation2,
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
  locateButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
