import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { createStyles, useTheme, type ColorToken } from '@app/theme';

import { Logo } from './Logo';

interface WordmarkProps {
  /** Font size of the name. */
  size?: number;
  color?: ColorToken;
  withLogo?: boolean;
}

export function Wordmark({ size = 28, color = 'textAccent', withLogo = false }: WordmarkProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('appName')}
      style={[styles.row, { gap: size * 0.2 }]}
    >
      {withLogo && <Logo size={size * 1.25} />}
      <Text
        allowFontScaling={false}
        style={[
          styles.name,
          {
            color: colors[color],
            fontSize: size,
            lineHeight: size * 1.2,
            letterSpacing: size * -0.03,
          },
        ]}
      >
        {t('appName')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ typography }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { fontFamily: typography.display1.fontFamily },
}));
