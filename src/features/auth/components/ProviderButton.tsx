import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { createStyles, motion, useTheme } from '@app/theme';
import { PressableScale, Text } from '@components/ui';

import type { Provider } from '../hooks/useSignIn';
import { AppleMark, GoogleMark, PROVIDER_COLORS } from '../illustrations/providerBrands';

interface ProviderButtonProps {
  provider: Provider;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, loading, disabled, onPress }: ProviderButtonProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const colors = PROVIDER_COLORS[provider][useTheme().isDark ? 'dark' : 'light'];
  const label = t('signIn.continueWith', { provider });
  const mark = provider === 'Apple' ? <AppleMark color={colors.text} /> : <GoogleMark />;

  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={onPress}
      pressedScale={motion.pressedScale.button}
      style={[styles.button, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      {loading ? <ActivityIndicator color={colors.text} /> : mark}
      <Text variant="button" style={[styles.label, { color: colors.text }]}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
}));
