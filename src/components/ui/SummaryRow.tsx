import { View } from 'react-native';

import { createStyles } from '@app/theme';

import { Text } from './Text';

interface SummaryRowProps {
  label: string;
  value: string;
  emphasized?: boolean;
}

export function SummaryRow({ label, value, emphasized = false }: SummaryRowProps) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <Text
        variant={emphasized ? 'title' : 'body'}
        color={emphasized ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={emphasized ? 'price' : 'buttonSmall'} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
}));
