import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;

  return (
    <View accessible accessibilityRole="alert" aria-live="polite" style={styles.row}>
      <Icon icon={CircleAlert} size={16} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
