import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { Card, Divider, SwitchRow } from '@components/ui';

type SwitchCardProps = ComponentProps<typeof SwitchRow> & {
  /** Displayed while the switch is on. */
  children?: ReactNode;
};

export function SwitchCard({ children, ...switchProps }: SwitchCardProps) {
  return (
    <Card padding="none">
      <View style={styles.content}>
        <SwitchRow {...switchProps} />
        {switchProps.value && children ? (
          <View style={styles.details}>
            <Divider />
            {children}
          </View>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  details: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
