import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import { useIsOffline } from '@api/useIsOffline';
import { spacing } from '@app/theme';
import { Button, IconTile, Notice, Text, useToast } from '@components/ui';

import { useBlockUser } from '../hooks/useBlocks';

const EFFECTS = [
  { key: 'visibility', icon: EyeOff },
  { key: 'orders', icon: ReceiptText },
  { key: 'contact', icon: MessageCircleOff },
] as const;

export function BlockEffects() {
  const { t } = useTranslation('moderation');

  return (
    <>
      {EFFECTS.map(({ key, icon }) => (
        <View key={key} style={styles.effect}>
          <IconTile icon={icon} tone="neutral" />
          <Text style={styles.effectText}>{t(`block.${key}`)}</Text>
        </View>
      ))}
      <Text color="textSecondary">{t('block.undo')}</Text>
    </>
  );
}

interface BlockActionsProps {
  userId: string;
  userName?: string | null;
  onBlocked: () => void;
  onCancel: () => void;
}

export function BlockActions({ userId, userName, onBlocked, onCancel }: BlockActionsProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const showToast = useToast();
  const isOffline = useIsOffline();
  const block = useBlockUser();

  function handleSuccess(): void {
    showToast({
      tone: 'success',
      message: t('block.done', { name: userName || t('unnamedUser') }),
    });
    onBlocked();
  }

  return (
    <>
      {block.error && <Notice tone="error" message={getErrorMessage(block.error)} />}
      <View style={styles.actions}>
        <Button
          label={t('block.confirm')}
          variant="danger"
          loading={block.isPending}
          disabled={isOffline}
          onPress={() => block.mutate({ userId, name: userName }, { onSuccess: handleSuccess })}
        />
        <Button
          label={t('common:actions.cancel')}
          variant="text"
          size="medium"
          disabled={block.isPending}
          onPress={onCancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  effectText: { flex: 1 },
  actions: { gap: spacing.xs },
});
