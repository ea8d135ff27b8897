import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { createStyles } from '@app/theme';
import { Badge, GradientCard, Text, useNow } from '@components/ui';
import { formatCountdown } from '@utils/time';

import { STATUS_APPEARANCES } from '../cravingAppearance';

/** Owns the clock, so that a tick renders nothing else. */
export function CountdownCard({ createdAt, expiresAt }: Pick<Craving, 'createdAt' | 'expiresAt'>) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const remainingMs = Date.parse(expiresAt) - useNow(millisecondsInSecond);
  const lifetimeMs = Date.parse(expiresAt) - Date.parse(createdAt);
  const remainingPercent = Math.min(100, Math.max(0, (100 * remainingMs) / lifetimeMs));

  return (
    <GradientCard style={styles.card}>
      <View style={styles.row}>
        <View accessible accessibilityRole="timer">
          <Text variant="display3" color="onPrimary" style={styles.digits}>
            {formatCountdown(remainingMs)}
          </Text>
          <Text variant="caption" color="onPrimaryMuted">
            {t('detail.timeLeft')}
          </Text>
        </View>
        <View>
          <Badge tone="onBrand" icon={STATUS_APPEARANCES.open.icon} label={t('status.open')} />
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${remainingPercent}%` }]} />
      </View>
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.gutter,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  digits: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: radii.pill, backgroundColor: colors.onPrimaryOverlay },
  progress: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
