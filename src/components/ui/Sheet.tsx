import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@app/theme';

import { MAX_TITLE_SCALE } from './AppBar';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Notice } from './Notice';
import { Text } from './Text';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';
import { useSheetMotion } from './useSheetMotion';

interface SheetPanelProps {
  onClose: () => void;
  title: string;
  overline?: string;
  /** Shown above the footer, where it is visible at any scroll position. */
  error?: string | null;
  footer?: ReactNode;
  children?: ReactNode;
}

interface SheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called once the sheet has left the screen, when a system picker can be presented. */
  onHidden?: () => void;
}

export function Sheet({ visible, onHidden, ...panelProps }: SheetProps) {
  const styles = useStyles();

  return (
    <ModalOverlay
      visible={visible}
      onDismiss={panelProps.onClose}
      onHidden={onHidden}
      style={styles.overlay}
    >
      <SheetPanel {...panelProps} />
    </ModalOverlay>
  );
}

function SheetPanel({ onClose, title, overline, error, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { dragGesture, animatedStyle } = useSheetMotion(() => onClose());
  const { scrollRef, contentRef, measureViewport } = useScrollToFocusedInput();

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.md },
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              {overline ? (
                <Text variant="overline" color="textAccent">
                  {overline}
                </Text>
              ) : null}
              <Text variant="heading2" numberOfLines={3} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
                {title}
              </Text>
            </View>
            <IconButton
              icon={X}
              label={t('actions.close')}
              onPress={onClose}
              style={styles.close}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={measureViewport}
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {footer ? (
        <View style={styles.footer}>
          {error ? <Notice tone="error" message={error} /> : null}
          {footer}
        </View>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, gap: spacing.xxs },
  close: { backgroundColor: colors.surfaceMuted },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
