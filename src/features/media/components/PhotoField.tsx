import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { FieldError, Icon, IconTile, PressableScale, Text } from '@components/ui';

import { usePhotoSource } from '../hooks/usePhotoSource';
import type { PhotoUploads } from '../hooks/usePhotoUploads';
import { PhotoNotices } from './PhotoNotices';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';

const THUMBNAIL_SIZE = 88;
const EMPTY_TILE_HEIGHT = 120;

interface PhotoFieldProps {
  label: string;
  uploads: PhotoUploads;
  error?: string;
}

export function PhotoField({ label, uploads, error }: PhotoFieldProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const source = usePhotoSource(uploads);
  const { photos, maxCount } = uploads;
  const isEmpty = photos.length === 0;

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {maxCount > 1 && (
          <Text variant="caption" color="textSecondary">
            {t('photo.count', { count: photos.length, maxCount })}
          </Text>
        )}
      </View>

      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            position={index + 1}
            onRemove={() => uploads.removePhoto(photo.id)}
            style={maxCount === 1 ? styles.singlePhoto : styles.thumbnail}
          />
        ))}
        {photos.length < maxCount && (
          <PressableScale
            accessibilityLabel={t('photo.add')}
            onPress={source.openSheet}
            style={[
              styles.addTile,
              isEmpty ? styles.emptyTile : styles.compactTile,
              error !== undefined && styles.invalidTile,
            ]}
          >
            {isEmpty ? (
              <IconTile icon={Camera} tone="primary" shape="circle" />
            ) : (
              <Icon icon={Camera} size={22} color="textAccent" />
            )}
            <Text variant="label" color="textAccent" align="center">
              {t(isEmpty ? 'photo.add' : 'photo.addShort')}
            </Text>
            {isEmpty && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('photo.addHint')}
              </Text>
            )}
          </PressableScale>
        )}
      </View>

      <PhotoNotices uploads={uploads} issue={source.issue} />
      <FieldError message={error} />
      <PhotoSourceSheet source={source} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  singlePhoto: { width: '100%', aspectRatio: 16 / 9 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  emptyTile: { width: '100%', minHeight: EMPTY_TILE_HEIGHT },
  compactTile: { minWidth: THUMBNAIL_SIZE, minHeight: THUMBNAIL_SIZE },
  invalidTile: { borderColor: colors.error },
}));
