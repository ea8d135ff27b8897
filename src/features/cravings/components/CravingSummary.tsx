import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { createStyles, radii } from '@app/theme';
import { Card, Photo, PressableScale, Sheet, Text } from '@components/ui';

import { useCravingLabels } from '../hooks/useCravingLabels';
import { CravingFacts } from './CravingFacts';
import { CravingThumbnail } from './CravingThumbnail';
import { CustomerLine } from './CustomerLine';
import { IconNote } from './IconNote';

export function CravingSummary({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const labels = useCravingLabels(craving);
  const thumbnail = <CravingThumbnail craving={craving} />;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {craving.photoUrl ? (
          <PressableScale accessibilityLabel={t('photoLabel')} onPress={() => setIsPhotoOpen(true)}>
            {thumbnail}
          </PressableScale>
        ) : (
          thumbnail
        )}
        <View style={styles.texts}>
          <Text variant="title">{labels.text}</Text>
          {craving.isOwn ? (
            <>
              <Text variant="label" color="textAccent">
                {labels.budget}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
              >{`${labels.wantedBy} · ${labels.fulfilment}`}</Text>
            </>
          ) : (
            <CustomerLine craving={craving} />
          )}
        </View>
      </View>
      {!craving.isOwn && <CravingFacts craving={craving} />}
      {craving.addressDetails ? <IconNote icon={MapPin} text={craving.addressDetails} /> : null}
      <Sheet visible={isPhotoOpen} title={t('photoLabel')} onClose={() => setIsPhotoOpen(false)}>
        <Photo
          uri={craving.photoUrl}
          radius={radii.card}
          accessibilityLabel={craving.text}
          style={styles.fullPhoto}
        />
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, alignSelf: 'center', gap: spacing.xxs },
  fullPhoto: { width: '100%', aspectRatio: 1 },
}));
