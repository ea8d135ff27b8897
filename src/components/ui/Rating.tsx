import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export const SCORES = [1, 2, 3, 4, 5] as const;

const FACES = ['😞', '😕', '🙂', '😋', '😍'];

export function RatingFace({ score, size = 14 }: { score: number; size?: number }) {
  return (
    <Text allowFontScaling={false} style={{ fontSize: size, lineHeight: Math.ceil(size * 1.3) }}>
      {FACES[Math.round(score) - 1]}
    </Text>
  );
}

interface RatingProps {
  average: number | null | undefined;
  count?: number;
}

export function Rating({ average, count }: RatingProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  if (!average || count === 0) {
    return (
      <View style={styles.row}>
        <Icon icon={Sparkles} size={13} color="textAccent" />
        <Text variant="label" color="textAccent">
          {t('rating.new')}
        </Text>
      </View>
    );
  }

  const averageText = average.toFixed(1);
  const label = count
    ? t('rating.summary', { average: averageText, count })
    : t('rating.average', { average: averageText });

  return (
    <View accessible accessibilityRole="image" accessibilityLabel={label} style={styles.row}>
      <RatingFace score={Number(averageText)} size={13} />
      <Text variant="label">{averageText}</Text>
      {count ? <Text variant="caption" color="textSecondary">{`(${count})`}</Text> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
