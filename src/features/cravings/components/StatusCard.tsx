import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { Badge, GradientCard, Text, type IconComponent } from '@components/ui';

interface StatusCardProps {
  variant: 'brand' | 'neutral';
  icon: IconComponent;
  label: string;
  title: string;
  message: string;
}

export function StatusCard({ variant, icon, label, title, message }: StatusCardProps) {
  const styles = useStyles();

  return (
    <GradientCard variant={variant} style={styles.card}>
      <Badge tone="onBrand" icon={icon} label={label} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="heading1" color="onPrimary">
          {title}
        </Text>
        <Text color="onPrimaryMuted">{message}</Text>
      </View>
    </GradientCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.gutter },
  texts: { gap: spacing.xs },
}));
