import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, motion, radii } from '@app/theme';

import { Card } from './Card';
import { useLoopingProgress } from './useLoopingProgress';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 14, radius = radii.sm, style }: SkeletonProps) {
  const styles = useStyles();
  const progress = useLoopingProgress(motion.durationMs.skeleton, { reverse: true });
  const animatedStyle = useAnimatedStyle(() => ({ opacity: 0.5 + progress.get() / 2 }));

  return (
    <Animated.View
      style={[styles.block, { width, height, borderRadius: radius }, style, animatedStyle]}
    />
  );
}

/** Announces the skeleton blocks inside it as one loading indicator. */
export function SkeletonGroup({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('loading')}
      style={[styles.group, style]}
      {...viewProps}
    />
  );
}

function RowSkeleton() {
  const styles = useStyles();

  return (
    <Card padding="small" style={styles.row}>
      <Skeleton width={72} height={72} radius={radii.thumbnail} />
      <View style={styles.lines}>
        <Skeleton width="75%" height={16} />
        <Skeleton width="50%" height={12} />
        <Skeleton width="30%" height={16} />
      </View>
    </Card>
  );
}

export function ListSkeleton({ count = 4 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={160} radius={radii.card} />
      <Skeleton width="60%" height={22} />
      <Skeleton width="85%" />
      <RowSkeleton />
      <RowSkeleton />
    </SkeletonGroup>
  );
}

/** A label and a field for each of `fieldHeights`. */
export function FormSkeleton({ fieldHeights }: { fieldHeights: number[] }) {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.form}>
      {fieldHeights.map((height, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="40%" />
          <Skeleton height={height} radius={radii.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  block: { backgroundColor: colors.border },
  group: { gap: spacing.md },
  form: { gap: spacing.gutter },
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
