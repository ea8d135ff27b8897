import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { createStyles } from '@app/theme';
import { Text, useNow } from '@components/ui';
import { formatCountdown } from '@utils/time';

/** Owns the clock, so that a tick renders nothing else. */
export function Countdown({ createdAt, expiresAt }: Pick<Craving, 'createdAt' | 'expiresAt'>) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const remainingMs = Date.parse(expiresAt) - useNow(millisecondsInSecond);
  const lifetimeMs = Date.parse(expiresAt) - Date.parse(createdAt);
  const remainingPercent = Math.min(100, Math.max(0, (100 * remainingMs) / lifetimeMs));

  return (
    <View accessible accessibilityRole="timer" style={styles.countdown}>
      <View style={styles.row}>
        <Text variant="display2" color="onPrimary" style={styles.digits}>
          {formatCountdown(remainingMs)}
        </Text>
        <Text color="onPrimaryMuted">{t('detail.timeLeft')}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${remainingPercent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  countdown: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  digits: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: radii.pill, backgroundColor: colors.onPrimaryOverlay },
  progress: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
