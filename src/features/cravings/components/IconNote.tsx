import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { Icon, Text, type IconComponent } from '@components/ui';

export function IconNote({ icon, text }: { icon: IconComponent; text: string }) {
  const styles = useStyles();

  return (
    <View style={styles.note}>
      <Icon icon={icon} size={16} color="textAccent" />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
