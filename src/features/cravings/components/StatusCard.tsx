import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@app/theme';
import { Badge, GradientCard, Text, type IconComponent } from '@components/ui';

interface StatusCardProps {
  variant: 'brand' | 'neutral';
  icon: IconComponent;
  label: string;
  children: ReactNode;
}

export function StatusCard({ variant, icon, label, children }: StatusCardProps) {
  const styles = useStyles();

  return (
    <GradientCard variant={variant} style={styles.card}>
      <Badge tone="onBrand" icon={icon} label={label} />
      {children}
    </GradientCard>
  );
}

export function StatusMessage({ title, message }: { title: string; message: string }) {
  const styles = useStyles();

  return (
    <View aria-live="polite" style={styles.texts}>
      <Text variant="heading1" color="onPrimary">
        {title}
      </Text>
      <Text color="onPrimaryMuted">{message}</Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.gutter },
  texts: { gap: spacing.xs },
}));
