import { StyleSheet } from 'react-native';

import { radii, spacing } from '@app/theme';
import { Skeleton, SkeletonGroup } from '@components/ui';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.container}>
      <Skeleton width="62%" height={44} radius={radii.field} />
      <Skeleton width="48%" height={44} radius={radii.field} style={styles.own} />
      <Skeleton width="72%" height={68} radius={radii.field} />
      <Skeleton width="36%" height={44} radius={radii.field} style={styles.own} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.lg },
  own: { alignSelf: 'flex-end' },
});
