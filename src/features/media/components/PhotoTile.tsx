import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE } from '@app/theme';
import { Icon, Photo, PressableScale } from '@components/ui';

import type { PhotoItem } from '../hooks/usePhotoUploads';
import { UploadOverlay } from './UploadOverlay';

const REMOVE_ICON_SIZE = 24;

interface PhotoTileProps {
  photo: PhotoItem;
  /** One-based. */
  position: number;
  onRemove: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({ photo, position, onRemove, style }: PhotoTileProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();

  return (
    <View style={[styles.tile, style]}>
      <Photo
        uri={photo.uri}
        accessibilityLabel={t('photo.label', { position })}
        style={StyleSheet.absoluteFill}
      />
      <UploadOverlay photo={photo} />
      <PressableScale
        accessibilityLabel={t('photo.remove', { position })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon icon={X} size={14} color="onPrimary" />
        </View>
      </PressableScale>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.field },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    width: REMOVE_ICON_SIZE,
    height: REMOVE_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
  },
}));
