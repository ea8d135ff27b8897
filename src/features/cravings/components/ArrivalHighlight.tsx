import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createStyles } from '@app/theme';
import { Badge, FadeInView } from '@components/ui';

/** Outlines the card that precedes it in the same parent. */
export function ArrivalHighlight() {
  const { t } = useTranslation('cravings');
  const styles = useStyles();

  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[StyleSheet.absoluteFill, styles.outline]}
    >
      <FadeInView index={4} style={styles.badge}>
        <Badge tone="accent" icon={BellRing} label={t('proposal.justArrived')} />
      </FadeInView>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  outline: {
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  badge: { position: 'absolute', top: -spacing.md, right: spacing.lg },
}));
