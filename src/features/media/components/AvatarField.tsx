import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { Avatar, Button } from '@components/ui';

import { usePhotoSource } from '../hooks/usePhotoSource';
import type { PhotoUploads } from '../hooks/usePhotoUploads';
import { PhotoNotices } from './PhotoNotices';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadOverlay } from './UploadOverlay';

const AVATAR_SIZE = 104;

interface AvatarFieldProps {
  /** Its initials are shown while there is no photo. */
  name: string;
  uploads: PhotoUploads;
}

export function AvatarField({ name, uploads }: AvatarFieldProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const source = usePhotoSource(uploads);
  const [photo] = uploads.photos;

  return (
    <View style={styles.field}>
      <View style={styles.avatar}>
        <Avatar name={name} uri={photo?.uri} size={AVATAR_SIZE} />
        {photo && <UploadOverlay photo={photo} />}
      </View>
      <View style={styles.actions}>
        <Button
          label={t(photo ? 'photo.change' : 'photo.add')}
          icon={Camera}
          variant="secondary"
          size="small"
          onPress={source.openSheet}
        />
        {photo && (
          <Button
            label={t('photo.removeAvatar')}
            variant="dangerText"
            size="small"
            onPress={() => uploads.removePhoto(photo.id)}
          />
        )}
      </View>
      <PhotoNotices uploads={uploads} issue={source.issue} />
      <PhotoSourceSheet source={source} />
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  field: { gap: spacing.md },
  avatar: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.pill },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
