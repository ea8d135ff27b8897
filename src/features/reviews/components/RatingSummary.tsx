import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Schemas } from '@api/types';
import { createStyles } from '@app/theme';
import { Card, RatingFace, SCORES, Text } from '@components/ui';

const DESCENDING_SCORES = [...SCORES].reverse();

interface RatingSummaryProps {
  summary: Schemas['RatingSummary'];
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without a rating. */
export function RatingSummary({ summary, style }: RatingSummaryProps) {
  const styles = useStyles();
  const { t } = useTranslation(['reviews', 'common']);
  const { ratingAvg, ratingCount, scoreCounts } = summary;
  if (ratingAvg === null) return null;
  const average = ratingAvg.toFixed(1);

  return (
    <Card style={[styles.card, style]}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={t('common:rating.summary', { average, count: ratingCount })}
        style={styles.average}
      >
        <RatingFace score={Number(average)} size={28} />
        <Text variant="display2">{average}</Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('summary.count', { count: ratingCount })}
        </Text>
      </View>
      <View style={styles.histogram}>
        {DESCENDING_SCORES.map(score => {
          const count = scoreCounts[score - 1] ?? 0;
          return (
            <View
              key={score}
              accessible
              accessibilityRole="image"
              accessibilityLabel={t('summary.row', { score, count })}
              style={styles.row}
            >
              <RatingFace score={score} size={15} />
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(count / ratingCount) * 100}%` }]} />
              </View>
              <Text variant="caption" color="textSecondary" align="right" style={styles.count}>
                {count}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  average: { minWidth: 80, maxWidth: '40%', alignItems: 'center' },
  histogram: { flex: 1, gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  count: { minWidth: spacing.xl },
}));
