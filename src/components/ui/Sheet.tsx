import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@app/theme';

import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

const ENTRY_OFFSET = 160;

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  overline?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ visible, onClose, title, overline, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  return (
    <ModalOverlay visible={visible} onDismiss={onClose} style={styles.overlay}>
      <FadeInView
        offset={ENTRY_OFFSET}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            {overline ? (
              <Text variant="overline" color="textAccent">
                {overline}
              </Text>
            ) : null}
            <Text variant="heading2">{title}</Text>
          </View>
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} style={styles.close} />
        </View>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </FadeInView>
    </ModalOverlay>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, gap: spacing.xxs },
  close: { backgroundColor: colors.surfaceMuted },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
