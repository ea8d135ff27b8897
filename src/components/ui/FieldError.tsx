import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { createStyles } from '@app/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }) {
  const styles = useStyles();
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

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
}));
