import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { radii } from '@app/theme';
import { Photo, PressableScale, Sheet } from '@components/ui';

import { CravingThumbnail } from './CravingThumbnail';

/** The thumbnail, which opens the uncropped photo. */
export function ReferencePhoto({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const [isOpen, setIsOpen] = useState(false);

  if (!craving.photoUrl) {
    return <CravingThumbnail craving={craving} />;
  }
  return (
    <>
      <PressableScale accessibilityLabel={t('photoLabel')} onPress={() => setIsOpen(true)}>
        <CravingThumbnail craving={craving} />
      </PressableScale>
      <Sheet visible={isOpen} title={t('photoLabel')} onClose={() => setIsOpen(false)}>
        <Photo
          uri={craving.photoUrl}
          radius={radii.card}
          contentFit="contain"
          accessibilityLabel={craving.text}
          style={styles.photo}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1 },
});
