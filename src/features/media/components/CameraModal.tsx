import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { artworkColors, createStyles, spacing } from '@app/theme';
import {
  Button,
  FadeInView,
  IconButton,
  PressableScale,
  QueuedModal,
  triggerHaptic,
} from '@components/ui';
import { usePlatform } from '@platform/PlatformContext';
import type { ViewfinderHandle } from '@platform/types';

const SHUTTER_SIZE = 76;

interface CameraContentProps {
  onConfirm: (uri: string) => void;
  onError: (error: unknown) => void;
  onClose: () => void;
}

export function CameraModal({
  visible,
  ...contentProps
}: CameraContentProps & { visible: boolean }) {
  return (
    // The camera can fail at once, and iOS cannot dismiss a modal that is still animating in.
    <QueuedModal visible={visible} animationType="none" onRequestClose={contentProps.onClose}>
      <CameraContent {...contentProps} />
    </QueuedModal>
  );
}

function CameraContent({ onConfirm, onError, onClose }: CameraContentProps) {
  const { t } = useTranslation(['media', 'common']);
  const { camera } = usePlatform();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [position, setPosition] = useState<'back' | 'front'>('back');
  const [canCapture, setCanCapture] = useState(false);
  const [photoUri, setPhotoUri] = useState<string>();

  const capturePhoto = async () => {
    setCanCapture(false);
    triggerHaptic('selection');
    try {
      setPhotoUri(await viewfinderRef.current?.capturePhoto());
      setCanCapture(true);
    } catch (error) {
      onError(error);
    }
  };

  const safePadding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <FadeInView offset={0} style={[styles.screen, safePadding]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.topBar}>
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          variant="overlay"
          onPress={onClose}
        />
        {!photoUri && (
          <IconButton
            icon={SwitchCamera}
            label={t('camera.flip')}
            variant="overlay"
            onPress={() => setPosition(position === 'back' ? 'front' : 'back')}
          />
        )}
      </View>

      <View style={styles.frame}>
        <camera.Viewfinder
          ref={viewfinderRef}
          position={position}
          onReady={() => setCanCapture(true)}
          onError={onError}
          style={[StyleSheet.absoluteFill, photoUri !== undefined && styles.hidden]}
        />
        {photoUri && (
          <Image
            source={{ uri: photoUri }}
            alt={t('camera.preview')}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>

      <View style={styles.bottomBar}>
        {photoUri ? (
          <>
            <Button
              label={t('camera.retake')}
              variant="onBrand"
              onPress={() => setPhotoUri(undefined)}
              style={styles.action}
            />
            <Button
              label={t('camera.confirm')}
              onPress={() => onConfirm(photoUri)}
              style={styles.action}
            />
          </>
        ) : (
          <PressableScale
            accessibilityLabel={t('camera.capture')}
            disabled={!canCapture}
            pressedScale={0.9}
            onPress={() => void capturePhoto()}
            style={[styles.shutter, !canCapture && styles.disabled]}
          >
            <View style={styles.shutterCore} />
          </PressableScale>
        )}
      </View>
    </FadeInView>
  );
}

const useStyles = createStyles(({ radii }) => ({
  screen: { flex: 1, gap: spacing.md, backgroundColor: artworkColors.ink },
  topBar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.md },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  hidden: { opacity: 0 },
  bottomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: SHUTTER_SIZE + spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  action: { flex: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: artworkColors.white,
  },
  shutterCore: { flex: 1, borderRadius: radii.pill, backgroundColor: artworkColors.white },
  disabled: { opacity: 0.45 },
}));
