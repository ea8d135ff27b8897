import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { Button, Card, IconTile, Text } from '@components/ui';
import { useSettingsAction } from '@components/useSettingsAction';

import { usePushPermissionStatus, useRequestPushPermission } from '../hooks/usePushPermission';
import type { PushPromptReason } from '../store/pushPromptStore';

interface PushPermissionPromptProps {
  reason: PushPromptReason | 'settings';
  onDismiss?: () => void;
}

export function PushPermissionPrompt({ reason, onDismiss }: PushPermissionPromptProps) {
  const { t } = useTranslation('notifications');
  const settingsAction = useSettingsAction();
  const status = usePushPermissionStatus();
  const request = useRequestPushPermission();

  if (status === undefined || status === 'granted') {
    return null;
  }
  const isDenied = status === 'denied';
  const enableAction = { label: t('permission.enable'), onPress: () => request.mutate() };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={isDenied ? BellOff : BellRing} tone="warning" size={44} />
        <View style={styles.texts}>
          <Text variant="heading4">
            {t(isDenied ? 'permission.deniedTitle' : `permission.${reason}.title`)}
          </Text>
          <Text color="textSecondary">
            {t(isDenied ? 'permission.deniedMessage' : `permission.${reason}.message`)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {onDismiss ? (
          <Button label={t('permission.dismiss')} variant="text" size="small" onPress={onDismiss} />
        ) : null}
        <Button
          {...(isDenied ? settingsAction : enableAction)}
          variant="secondary"
          size="small"
          loading={request.isPending}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
