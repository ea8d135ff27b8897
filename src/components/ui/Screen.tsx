import { useContext, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@app/theme';

import { Gradient } from './Gradient';
import { OfflineBanner, OfflineContext } from './OfflineBanner';
import { useBottomPadding } from './useBottomPadding';

export interface ScreenProps {
  children?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Scrolls children inside the gutters. Leave it off when a child is a list. */
  scroll?: boolean;
  edges?: readonly ('top' | 'bottom')[];
  contentStyle?: StyleProp<ViewStyle>;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export const scrollContentStyle = {
  flexGrow: 1,
  gap: spacing.lg,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xl,
} satisfies ViewStyle;

export function Screen({
  children,
  header,
  footer,
  scroll = false,
  edges = ['top'],
  contentStyle,
  refreshControl,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isOffline = useContext(OfflineContext);
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
  };

  return (
    <Gradient name="page" style={[styles.fill, safeAreaPadding]}>
      {header}
      {isOffline && header ? <OfflineBanner style={styles.banner} /> : null}
      {scroll ? (
        <ScrollView
          contentContainerStyle={[scrollContentStyle, !footer && { paddingBottom }, contentStyle]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer}
    </Gradient>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  banner: { marginBottom: spacing.sm },
}));
