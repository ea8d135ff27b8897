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

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    ...shadows.bottomBar,
  },
}));
