import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { Icon } from '@components/ui';

import type { PhotoItem } from '../hooks/usePhotoUploads';

/** The bar is never empty, so it shows activity while the photo is still being compressed. */
const MIN_PERCENT = 8;

export function UploadOverlay({ photo }: { photo: PhotoItem }) {
  const { t } = useTranslation('media');
  const styles = useStyles();

  if (photo.status === 'uploaded') {
    return null;
  }
  if (photo.status === 'failed') {
    return (
      <View style={styles.overlay}>
        <Icon icon={CloudOff} size={26} color="onPrimary" />
      </View>
    );
  }
  const percent = Math.round(photo.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${Math.max(MIN_PERCENT, percent)}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.photoOverlay,
  },
  track: { width: '64%', borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
