import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ApiError } from '@api/ApiError';
import { useSessionStore } from '@app/store/sessionStore';
import { createStyles, MIN_TOUCH_SIZE } from '@app/theme';
import { Logo, Wordmark } from '@components/illustrations';
import { FadeInView, Notice, PressableScale, Text } from '@components/ui';

import { OnboardingLayout } from '../components/OnboardingLayout';
import { ProviderButton } from '../components/ProviderButton';
import { LEGAL_PAGES, useOpenLegalPage } from '../hooks/useOpenLegalPage';
import { useSignIn, type Provider } from '../hooks/useSignIn';

const PROVIDERS: Provider[] = ['Apple', 'Google'];
const COMPACT_HEIGHT = 660;

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { mutate: signIn, error, isIdle, isPending, variables: selectedProvider } = useSignIn();
  const endReason = useSessionStore(state => state.endReason);

  function describeError(): string | undefined {
    if (!error) return undefined;
    return error instanceof ApiError
      ? error.message
      : t('signIn.providerError', { provider: selectedProvider });
  }

  return (
    <OnboardingLayout
      hero={<Hero />}
      title={t('signIn.title')}
      message={t('signIn.message')}
      error={describeError()}
    >
      {isIdle && endReason === 'expired' && (
        <Notice tone="info" message={t('signIn.sessionExpired')} />
      )}
      {isIdle && endReason === 'deleted' && (
        <Notice tone="info" message={t('signIn.accountDeleted')} />
      )}
      <View style={styles.buttons}>
        {PROVIDERS.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            loading={isPending && provider === selectedProvider}
            disabled={isPending}
            onPress={() => signIn(provider)}
          />
        ))}
      </View>
      <LegalFooter />
    </OnboardingLayout>
  );
}

function Hero() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;
  return (
    <FadeInView style={styles.hero}>
      {!isCompact && <Logo size={height * 0.17} />}
      <Wordmark color="onPrimary" size={44} withLogo={isCompact} />
      <Text variant="title" color="onPrimary" align="center">
        {t('signIn.tagline')}
      </Text>
    </FadeInView>
  );
}

function LegalFooter() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const openLegalPage = useOpenLegalPage();
  return (
    <View>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('signIn.legal')}
      </Text>
      <View style={styles.links}>
        {LEGAL_PAGES.map(page => (
          <PressableScale
            key={page}
            accessibilityRole="link"
            accessibilityLabel={t(`signIn.links.${page}`)}
            onPress={() => openLegalPage(page)}
            style={styles.link}
          >
            <Text variant="label" color="textAccent" style={styles.linkText}>
              {t(`signIn.links.${page}`)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.xs },
  buttons: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
  linkText: { textDecorationLine: 'underline' },
}));
