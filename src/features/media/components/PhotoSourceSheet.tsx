import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet } from '@components/ui';

import type { PhotoSource } from '../hooks/usePhotoSource';
import { CameraModal } from './CameraModal';

export function PhotoSourceSheet({ source }: { source: PhotoSource }) {
  const { t } = useTranslation('media');

  return (
    <Sheet visible={source.step !== 'closed'} title={t('source.title')} onClose={source.closeSheet}>
      <ListGroup>
        <ListRow
          icon={Camera}
          title={t('source.camera')}
          subtitle={t('source.cameraHint')}
          onPress={() => void source.openCamera()}
        />
        <ListRow
          icon={Images}
          title={t('source.library')}
          subtitle={t('source.libraryHint')}
          onPress={() => void source.openLibrary()}
        />
      </ListGroup>
      {/* iOS presents a second modal only when it is nested in the first. */}
      {source.step === 'camera' && (
        <CameraModal
          onConfirm={uri => source.acceptPhotos([uri])}
          onError={source.handleCameraError}
          onClose={source.openSheet}
        />
      )}
    </Sheet>
  );
}
