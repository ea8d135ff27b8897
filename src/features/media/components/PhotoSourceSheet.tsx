import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet } from '@components/ui';

import type { PhotoSource } from '../hooks/usePhotoSource';
import { CameraModal } from './CameraModal';

export function PhotoSourceSheet({ source }: { source: PhotoSource }) {
  const { t } = useTranslation('media');

  return (
    <>
      <Sheet
        visible={source.step === 'sheet'}
        title={t('source.title')}
        onClose={source.closeSource}
        onHidden={source.openSelectedSource}
      >
        <ListGroup>
          <ListRow
            icon={Camera}
            title={t('source.camera')}
            subtitle={t('source.cameraHint')}
            onPress={source.selectCamera}
          />
          <ListRow
            icon={Images}
            title={t('source.library')}
            subtitle={t('source.libraryHint')}
            onPress={source.selectLibrary}
          />
        </ListGroup>
      </Sheet>
      <CameraModal
        visible={source.step === 'camera'}
        onConfirm={uri => source.acceptPhotos([uri])}
        onError={source.handleCameraError}
        onClose={source.closeSource}
      />
    </>
  );
}
