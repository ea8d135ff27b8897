import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { IconTile, Text } from '@components/ui';

export function MapFallback() {
  const { t } = useTranslation('media');
  const styles = useStyles();

  return (
    <View style={styles.fallback}>
      <IconTile icon={MapIcon} />
      <Text variant="label" color="textSecondary" align="center">
        {t('map.unavailable')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));
