import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@app/theme';
import { FoodPattern, Wordmark } from '@components/illustrations';
import { BrandGradient, Notice, Text, useIsWindowShort, useScrollToError } from '@components/ui';

const STEPS = [1, 2];
const PANEL_OVERLAP = spacing.xxl;
/** Keeps a field's message and the button below it above the keyboard. */
const KEYBOARD_OFFSET = 140;

interface OnboardingLayoutProps {
  title: string;
  message: string;
  /** Replaces the wordmark, and fills the height that the panel leaves. */
  hero?: ReactNode;
  illustration?: ReactNode;
  step?: number;
  /** Shown between `fields` and `children`, and scrolled into view with `children`. */
  error?: string;
  fields?: ReactNode;
  children: ReactNode;
}

export function OnboardingLayout({
  title,
  message,
  hero,
  illustration,
  step,
  error,
  fields,
  children,
}: OnboardingLayoutProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isWindowShort = useIsWindowShort();
  const { scrollRef, handleContentSizeChange } =
    useScrollToError<KeyboardAwareScrollViewRef>(error);
  const minBandHeight = isWindowShort ? 0 : height * 0.18 + PANEL_OVERLAP;
  const align = hero || illustration ? 'center' : undefined;

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={handleContentSizeChange}
      style={styles.screen}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <BrandGradient
        style={[
          styles.band,
          Boolean(hero) && styles.grow,
          { minHeight: minBandHeight, paddingTop: insets.top + spacing.lg },
        ]}
      >
        <FoodPattern />
        {hero ?? <Wordmark color="onPrimary" withLogo />}
      </BrandGradient>
      <View
        style={[
          styles.panel,
          isWindowShort && styles.compactPanel,
          !hero && styles.grow,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {illustration && <View style={styles.illustration}>{illustration}</View>}
        <View style={styles.heading}>
          <Text variant="heading1" align={align}>
            {title}
          </Text>
          <Text variant="bodyLarge" color="textSecondary" align={align}>
            {message}
          </Text>
        </View>
        {fields}
        {error ? <Notice tone="error" message={error} /> : null}
        {children}
        {step !== undefined && <ProgressDots step={step} />}
      </View>
    </KeyboardAwareScrollView>
  );
}

function ProgressDots({ step }: { step: number }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('progress', { step, stepCount: STEPS.length })}
      style={styles.dots}
    >
      {STEPS.map(dotStep => (
        <View key={dotStep} style={[styles.dot, dotStep === step && styles.activeDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  grow: { flexGrow: 1 },
  band: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingBottom: PANEL_OVERLAP + spacing.lg,
  },
  panel: {
    gap: spacing.lg,
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  compactPanel: { gap: spacing.md, paddingTop: spacing.xl },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingBottom: spacing.sm,
  },
  dot: { width: 8, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  activeDot: { width: 32, backgroundColor: colors.primary },
}));
