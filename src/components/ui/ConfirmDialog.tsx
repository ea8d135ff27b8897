import type { ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles } from '@app/theme';

import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';
import { Notice } from './Notice';
import { Text } from './Text';
import { useScrollToError } from './useScrollToError';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { scrollRef, handleContentSizeChange } =
    useScrollToError<ComponentRef<typeof ScrollView>>(error);

  function dismissDialog(): void {
    if (!loading) onCancel();
  }

  return (
    <ModalOverlay visible={visible} onDismiss={dismissDialog} style={styles.overlay}>
      <View onAccessibilityEscape={dismissDialog} style={styles.dialog}>
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={handleContentSizeChange}
        >
          <Text variant="heading2" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
          {error ? <Notice tone="error" message={error} /> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              size="medium"
              loading={loading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="outline"
              size="medium"
              disabled={loading}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    ...shadows.elevation4,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
