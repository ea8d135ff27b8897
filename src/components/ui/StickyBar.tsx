import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@app/theme';

export function StickyBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: bottom + spacing.md }, style]} {...viewProps} />
  );
}

const useStyles = createStyles(({ colors, isDark, shadows }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    // A shadow does not show on the dark background.
    borderTopWidth: isDark ? 1 : 0,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.bottomBar,
  },
}));
