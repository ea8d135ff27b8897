import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '@app/theme';

import { Card, Photo, PressableScale, Text } from './ui';

const PHOTO_SIZE = 72;

interface ActivityCardProps {
  photoUrl: string | null;
  /** Replaces the logo shown without a photo. */
  photoFallback?: ReactNode;
  title: string;
  subtitle: string;
  caption: string;
  badges: ReactNode;
  amount?: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** Buttons. They lie outside the pressable area, so that screen readers reach them. */
  children?: ReactNode;
}

/** The list card of an order or a craving. */
export function ActivityCard({
  photoUrl,
  photoFallback,
  title,
  subtitle,
  caption,
  badges,
  amount,
  accessibilityLabel,
  onPress,
  children,
}: ActivityCardProps) {
  const styles = useStyles();

  return (
    <Card padding="none">
      <PressableScale
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={styles.content}
      >
        <View style={styles.row}>
          <Photo uri={photoUrl} size={PHOTO_SIZE} radius={radii.field} fallback={photoFallback} />
          <View style={styles.texts}>
            <Text variant="title" numberOfLines={2}>
              {title}
            </Text>
            <Text color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
        </View>
        <View style={styles.row}>
          <View style={styles.badges}>{badges}</View>
          {amount ? <Text variant="price">{amount}</Text> : null}
        </View>
      </PressableScale>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
