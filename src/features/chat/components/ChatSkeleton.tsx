import { StyleSheet } from 'react-native';

import { radii, spacing } from '@app/theme';
import { Skeleton, SkeletonGroup, StickyBar } from '@components/ui';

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

export function ChatScreenSkeleton() {
  return (
    <>
      <ChatSkeleton />
      <StickyBar style={styles.composer}>
        <Skeleton width="auto" height={48} radius={radii.pill} style={styles.field} />
        <Skeleton width={48} height={48} radius={radii.pill} />
      </StickyBar>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.lg },
  own: { alignSelf: 'flex-end' },
  composer: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  field: { flex: 1 },
});
